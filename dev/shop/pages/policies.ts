import { html } from 'hono/html';
import { layout, type Markup } from '@/dev/shop/pages/layout';

const standIn = (title: string, setting: string): Markup =>
  layout(title, html`<p>A release opens the publisher's own page here, from the setting ${setting}.</p>`);

export const privacyPage = (): Markup => standIn('Privacy policy', 'PRIVACY_POLICY_URL');
export const deletionPage = (): Markup => standIn('Deleting an account', 'ACCOUNT_DELETION_URL');
