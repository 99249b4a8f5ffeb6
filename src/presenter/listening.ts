import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { t } from '@/src/i18n';
import type { MicrophoneClosed, NotHeard } from '@/src/services/listening';
import { showToast } from '@/src/stores/toast';

/** A page cannot open the browser's settings, so there it says where they are. */
export function showSettings(): void {
  openSettings().catch(() => showToast('problem', t('common.browserSettings')));
}

export const listeningPresenters = {
  'microphone-closed': (_: MicrophoneClosed): void => void impactAsync(ImpactFeedbackStyle.Heavy),
  'not-heard': ({ why }: NotHeard): void => {
    const offers = why === 'denied' ? [{ label: t('common.openSettings'), run: showSettings }] : [];
    showToast('problem', t(`voice.${why}`), offers);
  },
};
