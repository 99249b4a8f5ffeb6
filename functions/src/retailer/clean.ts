import { decodeHTMLStrict } from 'entities';
import ipaddr from 'ipaddr.js';

/** Half an emoji, which Firestore refuses, and the marks that hide inside a word: soft hyphen, zero width, BOM. */
const UNSEEN = /[\p{Surrogate}\u00ad\u200b\ufeff]/gu;

/** Text as the retailer's website shows it: "P&atilde;o  de L&#243;\r" is "Pão de Ló". */
export function cleanText(text: string): string {
  // Twice, since text that passed through two systems has "&amp;atilde;". Strictly, so that "Sal&copos" stays.
  return decodeHTMLStrict(decodeHTMLStrict(text))
    .replace(UNSEEN, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .normalize();
}

/** The app's name for a SKU, which is safe as a key anywhere. A cart goes to the retailer in its own spelling. */
export function cleanSku(listed: string): string {
  const sku = listed
    .replace(UNSEEN, '')
    .replace(/[\p{Control}\u2028\u2029]/gu, '')
    .trim();
  return sku in Object.prototype ? `sku:${sku}` : sku;
}

function isLocal(host: string): boolean {
  return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.parse(host).range() !== 'unicast');
}

/**
 * An address that a phone will load, or '' for no picture. Release builds block `http:`, so it becomes `https:`,
 * except on a local network, where no server has a certificate.
 */
export function cleanPictureUrl(text: string): string {
  const address = text.replace(/^\/\//, 'https://');
  if (!/^https?:/i.test(address) || !URL.canParse(address)) return '';
  const url = new URL(address);
  if (!isLocal(url.hostname)) url.protocol = 'https:';
  return url.href;
}
