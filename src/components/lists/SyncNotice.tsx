import type { ReactNode } from 'react';
import { Notice } from '@/src/components/ui/Notice';
import { useSyncWarning } from '@/src/hooks/useLists';

interface SyncNoticeProps {
  listId?: string;
}

/** For a page's footer: above the rows, it would move them under a finger as it comes and goes. */
export function SyncNotice({ listId }: SyncNoticeProps): ReactNode {
  const warning = useSyncWarning(listId);
  return warning && <Notice icon="sync" {...warning} />;
}
