import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Destination } from '@/core/destination';
import { nextAskedAt } from '@/core/requests/collection';
import type { Request } from '@/core/requests/schema';
import { isScan } from '@/core/requests/states';
import { useLatest } from '@/src/hooks/useLatest';
import { usePermission } from '@/src/hooks/usePermission';
import { useLeftToChoose } from '@/src/hooks/useRequests';
import { present } from '@/src/presenter';
import { showRequests } from '@/src/presenter/visit';
import { askPermission } from '@/src/services/access';
import { scan } from '@/src/services/requests/scans';
import { currentRequests, usePendingStore } from '@/src/stores/requests';
import { dismissToast } from '@/src/stores/toast';

/** A camera reports a code many times a second. It counts again only after this long out of view. */
const OUT_OF_VIEW_MS = 2_500;

interface Scanning {
  camera: 'asking' | 'allowed' | 'denied';
  openSettings: () => void;
  onCode: (code: string) => void;
  busy: boolean;
  /** The codes read since the scanner opened that added nothing, the latest first. */
  misses: Request[];
  searchByName: () => void;
}

const fromNow = (): number => nextAskedAt(currentRequests(), Date.now());

export function useScanner(destination: Destination): Scanning {
  const { access, openSettings } = usePermission('camera');
  const [hasAsked, setHasAsked] = useState(false);
  const [openedAt] = useState(fromNow);
  useFocusEffect(
    useCallback(() => {
      dismissToast();
      void askPermission('camera').finally(() => setHasAsked(true));
    }, []),
  );

  const lastSeen = useRef(new Map<string, number>());
  const onCode = useLatest((code: string) => {
    const now = performance.now();
    const isNew = now - (lastSeen.current.get(code) ?? -Infinity) > OUT_OF_VIEW_MS;
    lastSeen.current.set(code, now);
    // After a miss, the last product's "added" would seem to be about this one.
    if (isNew) void scan(code, destination).then((outcome) => (outcome ? present(outcome) : dismissToast()));
  });

  const withoutCamera = hasAsked ? 'denied' : 'asking';
  return {
    camera: access === 'granted' ? 'allowed' : withoutCamera,
    openSettings,
    onCode,
    busy: usePendingStore(({ ids }) => ids.length > 0),
    misses: useLeftToChoose(destination).requests.filter((request) => isScan(request) && request.askedAt >= openedAt),
    searchByName: () => showRequests({ destination, askedAt: fromNow() }, { box: { retrying: null } }),
  };
}
