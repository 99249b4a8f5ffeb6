import type { Mailer } from './mail/mailer';
import { smtpMailer } from './mail/smtpMailer';
import type { Retailer } from './retailer/contract';
import { httpRetailer } from './retailer/httpRetailer';
import { mailFrom, retailerApiKey, retailerUrl, smtpUrl } from './settings';

/** Leaves room in the app's 15 s for a cold start and a slow phone, so that the shopper hears the real reason. */
const SHOPPER_PATIENCE_MS = 8_000;

export function connectRetailer(patienceMs = SHOPPER_PATIENCE_MS): Retailer {
  return httpRetailer({ url: retailerUrl.value(), apiKey: retailerApiKey.value(), patienceMs });
}

export function connectMailer(): Mailer {
  return smtpMailer({ url: smtpUrl.value(), from: mailFrom.value(), patienceMs: SHOPPER_PATIENCE_MS });
}
