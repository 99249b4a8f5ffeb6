import type { ReactNode } from 'react';
import type { Destination } from '@/core/destination';
import { ToChooseRow } from '@/src/components/requests/ToChooseRow';
import { useLeftToChoose } from '@/src/hooks/useRequests';

interface ToChooseCardProps {
  destination: Destination;
  namesAll?: boolean;
}

/** Leads back to all that is unanswered. With nothing unanswered it draws nothing. */
export function ToChooseCard({ destination, namesAll }: ToChooseCardProps): ReactNode {
  const { requests, show } = useLeftToChoose(destination);
  return <ToChooseRow requests={requests} namesAll={namesAll} onPress={show} />;
}
