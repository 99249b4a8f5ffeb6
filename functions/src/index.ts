import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { REGION } from '@/core/calls';
import { accountExists as onAccountExists } from '@/functions/src/account/accountExists';
import { confirmCode as onConfirmCode } from '@/functions/src/account/confirmCode';
import { deleteAccount as onDeleteAccount } from '@/functions/src/account/deleteAccount';
import { finishDeletions as onFinishDeletions } from '@/functions/src/account/finishDeletions';
import { linkCustomer as onLinkCustomer } from '@/functions/src/account/linkCustomer';
import { requestCode as onRequestCode } from '@/functions/src/account/requestCode';
import { callable, signedIn } from '@/functions/src/callable';
import { copyCatalogue } from '@/functions/src/catalogue/copyCatalogue';
import { lookupBarcode as onLookupBarcode } from '@/functions/src/catalogue/lookupBarcode';
import { searchProducts as onSearchProducts } from '@/functions/src/catalogue/searchProducts';
import { connectRetailer } from '@/functions/src/connections';
import { handoff as onHandoff } from '@/functions/src/handoff/handoff';
import { syncLists as onSyncLists } from '@/functions/src/lists/syncLists';
import { getPromotions as onGetPromotions } from '@/functions/src/purchases/getPromotions';
import { getPurchases as onGetPurchases } from '@/functions/src/purchases/getPurchases';
import { syncPurchases as onSyncPurchases } from '@/functions/src/purchases/syncPurchases';
import { CATALOGUE_TIMEOUT_MS } from '@/functions/src/retailer/httpRetailer';
import { retailerApiKey, smtpUrl } from '@/functions/src/settings';

initializeApp();
setGlobalOptions({ region: REGION, memory: '512MiB', cpu: 1, timeoutSeconds: 30, concurrency: 40, maxInstances: 10 });

const holdsCatalogue = { memory: '2GiB' } as const;
const callsRetailer = { secrets: [retailerApiKey] };

export const requestCode = callable('requestCode', onRequestCode, { secrets: [smtpUrl] });
export const confirmCode = callable('confirmCode', onConfirmCode);
export const accountExists = callable('accountExists', onAccountExists);
export const linkCustomer = callable('linkCustomer', signedIn(onLinkCustomer), callsRetailer);
export const deleteAccount = callable('deleteAccount', signedIn(onDeleteAccount), { timeoutSeconds: 120 });

export const searchProducts = callable('searchProducts', onSearchProducts, holdsCatalogue);
export const lookupBarcode = callable('lookupBarcode', onLookupBarcode, holdsCatalogue);
export const getPurchases = callable('getPurchases', signedIn(onGetPurchases), { ...holdsCatalogue, ...callsRetailer });
export const getPromotions = callable('getPromotions', signedIn(onGetPromotions), {
  ...holdsCatalogue,
  ...callsRetailer,
});
export const syncPurchases = callable('syncPurchases', signedIn(onSyncPurchases), callsRetailer);
export const handoff = callable('handoff', signedIn(onHandoff), callsRetailer);
export const syncLists = callable('syncLists', signedIn(onSyncLists), holdsCatalogue);

export const refreshCatalogue = onSchedule(
  { schedule: '5 * * * *', timeoutSeconds: 540, concurrency: 1, maxInstances: 1, ...holdsCatalogue, ...callsRetailer },
  async () => {
    await copyCatalogue(getFirestore(), connectRetailer(CATALOGUE_TIMEOUT_MS));
  },
);

export const finishDeletions = onSchedule(
  { schedule: '35 3 * * *', timeoutSeconds: 1_800, concurrency: 1, maxInstances: 1, retryCount: 3 },
  () => onFinishDeletions(),
);
