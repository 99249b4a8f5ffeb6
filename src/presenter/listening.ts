import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { t } from '@/src/i18n';
import type { MicrophoneClosed } from '@/src/services/listening';
import { openSettings } from '@/src/services/permissions';
import { showToast } from '@/src/stores/toast';

/** A page cannot open the browser's settings, so there it says where they are. */
export function showSettings(): void {
  openSettings().catch(() => showToast('problem', t('common.browserSettings')));
}

export const listeningPresenters = {
  'microphone-closed': ({ problem }: MicrophoneClosed): void => {
    void impactAsync(ImpactFeedbackStyle.Heavy);
    const offers = problem === 'denied' ? [{ label: t('common.openSettings'), run: showSettings }] : [];
    if (problem) showToast('problem', t(`voice.${problem}`), offers);
  },
};
