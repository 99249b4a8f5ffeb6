import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line } from '@/core/cart';
import { HandoffRow } from '@/src/components/handoff/HandoffRow';
import { useRejection } from '@/src/hooks/useCart';

interface UnsentRowProps {
  line: Line;
}

/** A line that the retailer rejected, or that was added after the send. */
export function UnsentRow({ line }: UnsentRowProps): ReactNode {
  const { t } = useTranslation();
  const rejection = useRejection(line.sku);
  if (!rejection) return <HandoffRow line={line} problem={t('handoff.notSentYet')} />;
  return <HandoffRow line={line} problem={t(`handoff.rejection.${rejection}`)} />;
}
