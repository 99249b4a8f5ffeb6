import type { ReactNode } from 'react';
import type { Destination } from '@/core/destination';
import { HeardWords } from '@/src/components/listening/HeardWords';
import { useListeningBar, useMicrophone } from '@/src/hooks/useMicrophone';

interface ListeningBarProps {
  destination: Destination;
}

/** Draws nothing while the microphone is closed. The microphone closes when the screen in front has no such bar. */
export function ListeningBar({ destination }: ListeningBarProps): ReactNode {
  const { toggle } = useMicrophone(destination);
  return useListeningBar(destination) && <HeardWords onStop={toggle} />;
}
