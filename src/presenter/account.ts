import { t } from '@/src/i18n';
import type { AccountDeleted } from '@/src/services/account';
import { showToast } from '@/src/stores/toast';

export const accountPresenters = {
  'account-deleted': ({ kind }: AccountDeleted): void => showToast('done', t(`reason.${kind}`)),
};
