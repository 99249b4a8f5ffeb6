import type { ReactNode } from 'react';
import { Text } from '@/src/components/ui/Text';

interface CaptionProps {
  children: string;
}

/** The small heading above a group. */
export function Caption({ children }: CaptionProps): ReactNode {
  return (
    <Text variant="labelMedium" tone="muted" role="heading">
      {children}
    </Text>
  );
}
