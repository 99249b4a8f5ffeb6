import type { FirebaseConnection } from '@/src/firebase';
import { deviceLanguage, i18n } from '@/src/i18n';
import { endSignIn, eraseDeletedAccounts } from '@/src/services/account';
import { attachBackend } from '@/src/services/backend';
import { prepareBarcodeReader } from '@/src/services/barcodeReader';
import { watchConnection } from '@/src/services/connection';
import { syncAfterEdits, syncLists } from '@/src/services/listSync';
import { loadOwner, saveWhatIsUnsaved } from '@/src/services/ownership';
import { releaseAudioAfterListening } from '@/src/services/speech';
import { useSessionStore } from '@/src/stores/session';

/** Reads what the device holds. It waits for no server, so the app opens offline too. */
export async function restoreSavedData(): Promise<void> {
  (await useSessionStore.load('device'))();
  const { shopper, language } = useSessionStore.getState();
  await i18n.changeLanguage(language ?? deviceLanguage);
  (await loadOwner(shopper))();
}

function catchUp(): void {
  void saveWhatIsUnsaved();
  void syncLists();
  void eraseDeletedAccounts();
}

/** Starts the work that goes on behind the screens. Returns a function that stops it. */
export function startServices(firebase: FirebaseConnection): () => void {
  prepareBarcodeReader();
  const stops = [
    attachBackend(firebase, (why) => void endSignIn(why)),
    watchConnection(catchUp),
    syncAfterEdits(),
    releaseAudioAfterListening(),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}
