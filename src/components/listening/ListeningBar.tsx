import type { ReactNode } from 'react';
import { HeardWords } from '@/src/components/listening/HeardWords';
import { useListeningBar, useMicrophone } from '@/src/hooks/useMicrophone';
import type { Destination } from '@/src/types';

interface ListeningBarProps {
  destination: Destination;
}

/** Draws nothing while the microphone is closed. The microphone closes when the screen in front has no such bar. */
export function ListeningBar({ destination }: ListeningBarProps): ReactNode {
  const { toggle } = useMicrophone(destination);
  return useListeningBar(destination) && <HeardWords onStop={toggle} />;
}
