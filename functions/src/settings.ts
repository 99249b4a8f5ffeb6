import { defineSecret, defineString } from 'firebase-functions/params';

export const retailerUrl = defineString('RETAILER_URL', { description: "The base address of the retailer's API" });
export const retailerApiKey = defineSecret('RETAILER_API_KEY');

export const mailFrom = defineString('MAIL_FROM', { description: 'The sender of sign-in codes, as Name <address>' });
export const smtpUrl = defineSecret('SMTP_URL');
