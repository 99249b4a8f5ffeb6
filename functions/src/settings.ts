import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const retailerUrl = defineString('RETAILER_URL', { description: "The base address of the retailer's API" });
export const retailerApiKey = defineSecret('RETAILER_API_KEY');
export const catalogueCheckSeconds = defineInt('CATALOGUE_CHECK_SECONDS', {
  default: 60,
  description: 'How long an instance uses its catalogue before it looks for a newer copy',
});

export const mailFrom = defineString('MAIL_FROM', { description: 'The sender of sign-in codes, as Name <address>' });
export const smtpUrl = defineSecret('SMTP_URL');
