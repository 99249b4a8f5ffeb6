import type { FirebaseConnection } from '../firebase';
import { deviceLanguage, i18n } from '../i18n';
import { useSessionStore } from '../stores/session';
import { endSignIn, eraseDeletedAccounts } from './account';
import { attachBackend } from './backend';
import { prepareBarcodeReader } from './barcodeReader';
import { watchConnection } from './connection';
import { syncAfterEdits, syncLists } from './listSync';
import { loadOwner, saveWhatIsUnsaved } from './ownership';
import { releaseAudioAfterListening } from './speech';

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

/** Starts the work that goes on behind the screens. Returns its undoing. */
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
