import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { REGION } from '@/core/calls';
import { accountExists as onAccountExists } from './account/accountExists';
import { confirmCode as onConfirmCode } from './account/confirmCode';
import { deleteAccount as onDeleteAccount } from './account/deleteAccount';
import { linkCustomer as onLinkCustomer } from './account/linkCustomer';
import { requestCode as onRequestCode } from './account/requestCode';
import { callable, signedIn } from './callable';
import { copyCatalogue } from './catalogue/copyCatalogue';
import { lookupBarcode as onLookupBarcode } from './catalogue/lookupBarcode';
import { searchProducts as onSearchProducts } from './catalogue/searchProducts';
import { connectRetailer } from './connections';
import { handoff as onHandoff } from './handoff/handoff';
import { syncLists as onSyncLists } from './lists/syncLists';
import { getPromotions as onGetPromotions } from './purchases/getPromotions';
import { getPurchases as onGetPurchases } from './purchases/getPurchases';
import { CATALOGUE_PATIENCE_MS } from './retailer/httpRetailer';
import { retailerApiKey, smtpUrl } from './settings';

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
export const handoff = callable('handoff', signedIn(onHandoff), callsRetailer);
export const syncLists = callable('syncLists', signedIn(onSyncLists), holdsCatalogue);

export const refreshCatalogue = onSchedule(
  { schedule: '5 * * * *', timeoutSeconds: 540, concurrency: 1, maxInstances: 1, ...holdsCatalogue, ...callsRetailer },
  async () => {
    await copyCatalogue(getFirestore(), connectRetailer(CATALOGUE_PATIENCE_MS));
  },
);
