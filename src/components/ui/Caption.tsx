import type { ReactNode } from 'react';
import { Words } from './Words';

interface CaptionProps {
  children: string;
}

/** The small heading above a group. */
export function Caption({ children }: CaptionProps): ReactNode {
  return (
    <Words variant="labelMedium" tone="muted" role="heading">
      {children}
    </Words>
  );
}
