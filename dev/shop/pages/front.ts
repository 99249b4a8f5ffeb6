import { html } from 'hono/html';
import { LOGINS } from '@/dev/sample/logins';
import { card, layout, type Markup } from '@/dev/shop/pages/layout';
import type { Shop } from '@/dev/shop/shop';

export function frontPage({ products }: Shop): Markup {
  const logins = Object.values(LOGINS).map(({ email, about }) => html`<p>${email}<small>${about}</small></p>`);
  return layout('Stand-in shop', [
    html`<p>This plays the retailer and the mail server while you develop. It sells ${products.length} products.</p>`,
    card('Test logins', 'Each code arrives in the inbox.', html`${logins}`),
    html`<small>Pictures: Fluent Emoji by Microsoft, under the MIT licence.</small>`,
  ]);
}
