import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { type Reason } from '@/core/refusal';
import { useLatest } from '@/src/hooks/useLatest';
import { usePermission } from '@/src/hooks/usePermission';
import { diagnose } from '@/src/logger';
import { askPermission } from '@/src/services/access';
import { call } from '@/src/services/backend';
import { addTo } from '@/src/services/destination';
import { showResults } from '@/src/services/search';
import { rememberProducts } from '@/src/stores/products';
import { dismissToast } from '@/src/stores/toast';
import type { Destination } from '@/src/types';

/** A camera reports a code many times a second. It counts again only after this long out of view. */
const OUT_OF_VIEW_MS = 2_500;

interface Scanning {
  camera: 'asking' | 'allowed' | 'denied';
  openSettings: () => void;
  onCode: (code: string) => void;
  busy: boolean;
  /** What went wrong with the last code. */
  miss: { code: string; reason: Reason | 'not-found'; retry: () => void } | null;
  searchByName: () => void;
}

async function addScanned(ean: string, destination: Destination): Promise<'added' | 'not-found'> {
  const { product } = await call('lookupBarcode', { ean });
  // The last product's "added" would seem to be about this one.
  dismissToast();
  if (!product) return 'not-found';
  rememberProducts([product]);
  addTo(destination, [{ product, quantity: 1 }], 'barcode');
  return 'added';
}

export function useScanner(destination: Destination): Scanning {
  const { access, openSettings } = usePermission('camera');
  const [hasAsked, setHasAsked] = useState(false);
  useFocusEffect(
    useCallback(() => {
      dismissToast();
      void askPermission('camera').finally(() => setHasAsked(true));
    }, []),
  );

  const lookup = useMutation({ mutationFn: (code: string) => addScanned(code, destination) });
  const lastSeen = useRef(new Map<string, number>());
  const onCode = useLatest((code: string) => {
    const now = performance.now();
    const isNew = now - (lastSeen.current.get(code) ?? -Infinity) > OUT_OF_VIEW_MS;
    lastSeen.current.set(code, now);
    if (isNew) lookup.mutate(code);
  });

  const code = lookup.variables;
  const reason = lookup.error ? diagnose(lookup.error) : lookup.data;
  const withoutCamera = hasAsked ? 'denied' : 'asking';
  return {
    camera: access === 'granted' ? 'allowed' : withoutCamera,
    openSettings,
    onCode,
    busy: lookup.isPending,
    miss: code && reason && reason !== 'added' ? { code, reason, retry: () => lookup.mutate(code) } : null,
    searchByName: () => {
      lookup.reset();
      showResults(destination, { sections: [], via: 'text' });
    },
  };
}
