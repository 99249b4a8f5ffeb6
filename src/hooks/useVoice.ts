import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLatest } from '@/src/hooks/useLatest';
import { usePermission } from '@/src/hooks/usePermission';
import { askPermission, notePermission } from '@/src/services/access';
import { canRecogniseSpeech, listen, type Heard, type Listening } from '@/src/services/speech';
import { dismissToast } from '@/src/stores/toast';

export interface Voice {
  state: 'ready' | 'listening' | 'denied';
  /** What has been heard so far. */
  words: string;
  toggle: () => void;
}

export function useVoice(onHeard: (heard: NonNullable<Heard>) => void): Voice {
  const { access } = usePermission('microphone');
  const [words, setWords] = useState<string | null>(null);
  const listening = useRef<Listening | 'asking' | null>(null);
  const report = useLatest(onHeard);

  useFocusEffect(
    useCallback(
      () => () => {
        if (listening.current !== 'asking') listening.current?.cancel();
        listening.current = null;
      },
      [],
    ),
  );

  async function hear(): Promise<Heard> {
    if (!canRecogniseSpeech()) return { problem: 'unavailable' };
    listening.current = 'asking';
    if ((await askPermission('microphone')) !== 'granted') return { problem: 'denied' };
    // The shopper may have left the screen while the system was asking.
    if (listening.current !== 'asking') return null;
    listening.current = listen(setWords);
    return listening.current.heard;
  }

  async function toggle(): Promise<void> {
    if (listening.current === 'asking') return;
    if (listening.current) return listening.current.finish();
    Keyboard.dismiss();
    dismissToast();
    setWords('');
    const heard = await hear().catch((): Heard => ({ problem: 'failed' }));
    listening.current = null;
    setWords(null);
    if (!heard) return;
    if ('problem' in heard && heard.problem === 'denied') notePermission('microphone', 'denied');
    report(heard);
  }

  const resting = access === 'denied' ? 'denied' : 'ready';
  return { state: words === null ? resting : 'listening', words: words ?? '', toggle: () => void toggle() };
}
