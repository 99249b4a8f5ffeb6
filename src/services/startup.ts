import type { FirebaseConnection } from '@/src/firebase';
import { deviceLanguage, i18n } from '@/src/i18n';
import { eraseDeletedAccounts, heedRefusal, type AccountDeleted } from '@/src/services/account';
import { attachBackend } from '@/src/services/backend';
import { prepareBarcodeReader } from '@/src/services/barcodeReader';
import type { Changed } from '@/src/services/change';
import { watchConnection } from '@/src/services/connection';
import { syncAfterEdits, syncLists } from '@/src/services/listSync';
import { loadOwner, saveWhatIsUnsaved } from '@/src/services/ownership';
import { RESUME_EVERY_MS, resumeDue } from '@/src/services/requests/resume';
import { useSessionStore } from '@/src/stores/session';

/** Reads what the device holds. It waits for no server, so the app opens offline too. */
export async function restoreSavedData(): Promise<void> {
  (await useSessionStore.load('device'))();
  const { shopper, language } = useSessionStore.getState();
  await i18n.changeLanguage(language ?? deviceLanguage);
  (await loadOwner(shopper))();
}

/** Starts the work that goes on behind the screens. Returns a function that stops it. */
export function startServices(
  firebase: FirebaseConnection,
  onOutcome: (outcome: Changed | AccountDeleted | null) => void,
): () => void {
  const resumeRequests = async (): Promise<void> => (await resumeDue()).forEach(onOutcome);
  function catchUp(): void {
    void saveWhatIsUnsaved();
    void resumeRequests();
    void syncLists();
    void eraseDeletedAccounts();
  }

  const timer = setInterval(resumeRequests, RESUME_EVERY_MS);
  prepareBarcodeReader();
  const stops = [
    attachBackend(firebase, (reason) => void heedRefusal(reason).then(onOutcome)),
    watchConnection(catchUp),
    syncAfterEdits(),
    () => clearInterval(timer),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}
