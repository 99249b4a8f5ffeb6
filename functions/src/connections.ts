import { getFirestore } from 'firebase-admin/firestore';
import { readSpellings } from '@/functions/src/catalogue/storedCatalogue';
import type { Mailer } from '@/functions/src/mail/mailer';
import { smtpMailer } from '@/functions/src/mail/smtpMailer';
import type { Retailer } from '@/functions/src/retailer/contract';
import { httpRetailer } from '@/functions/src/retailer/httpRetailer';
import { mailFrom, retailerApiKey, retailerUrl, smtpUrl } from '@/functions/src/settings';

/** Leaves room in the app's 15 s for a cold start and a slow phone, so that the shopper hears the real reason. */
const SHOPPER_TIMEOUT_MS = 8_000;

export function connectRetailer(timeoutMs = SHOPPER_TIMEOUT_MS): Retailer {
  return httpRetailer({
    url: retailerUrl.value(),
    apiKey: retailerApiKey.value(),
    timeoutMs,
    skuSpellings: () => readSpellings(getFirestore()),
  });
}

export function connectMailer(): Mailer {
  return smtpMailer({ url: smtpUrl.value(), from: mailFrom.value(), timeoutMs: SHOPPER_TIMEOUT_MS });
}
