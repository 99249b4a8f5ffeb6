import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import type { Destination } from '@/core/destination';
import { usePermission } from '@/src/hooks/usePermission';
import { present } from '@/src/presenter';
import { finishListening, leaveListening, openMicrophone } from '@/src/services/listening';
import { useListeningStore } from '@/src/stores/listening';
import { dismissToast } from '@/src/stores/toast';

/** The bar comes only once the keyboard has slid away. */
const KEYBOARD_MS = 1_000;

let barInSight: Destination | undefined;
let barCheck: ReturnType<typeof setTimeout> | undefined;

function requireBarAfter(milliseconds: number): void {
  clearTimeout(barCheck);
  barCheck = setTimeout(() => leaveListening(barInSight), milliseconds);
}

interface Microphone {
  /** `busy` is closed, with its last phrase still running. */
  state: 'ready' | 'listening' | 'busy' | 'denied';
  toggle: () => void;
}

export function useIsListening(): boolean {
  return useListeningStore(({ isOpen }) => isOpen);
}

export function useMicrophone(destination: Destination): Microphone {
  const { access } = usePermission('microphone');
  const isListening = useIsListening();
  const isBusy = useListeningStore(({ running }) => running > 0);
  if (isListening) return { state: 'listening', toggle: finishListening };

  const resting = access === 'denied' ? 'denied' : 'ready';
  return {
    state: isBusy ? 'busy' : resting,
    toggle: () => {
      Keyboard.dismiss();
      dismissToast();
      openMicrophone(destination, present);
      requireBarAfter(KEYBOARD_MS);
    },
  };
}

/** For the listening bar, without which the microphone does not stay open. Says whether to draw it. */
export function useListeningBar(destination: Destination): boolean {
  const isFocused = useIsFocused();
  const isListening = useIsListening();
  useEffect(() => {
    if (!isFocused) return;
    barInSight = destination;
    return () => {
      barInSight = undefined;
      // The next screen's bar takes over within the same drawing.
      requireBarAfter(0);
    };
  }, [isFocused, destination]);
  return isFocused && isListening;
}

interface Heard {
  words: string;
  status: 'listening' | 'searching' | 'overheard';
  /** Whether the words are still being said. */
  isLive: boolean;
}

export function useHeard(): Heard {
  const { words, stage, running } = useListeningStore();
  if (stage === 'hearing') return { words, status: 'listening', isLive: true };
  if (stage === 'overheard') return { words, status: 'overheard', isLive: false };
  return { words, status: running > 0 ? 'searching' : 'listening', isLive: false };
}

/** For whatever covers the listening bar. */
export function useClosedMicrophone(): void {
  useEffect(() => leaveListening(), []);
}
