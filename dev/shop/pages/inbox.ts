import { html } from 'hono/html';
import { card, layout, type Markup } from '@/dev/shop/pages/layout';
import type { Mail } from '@/dev/stack/inbox';

export function inboxPage(mails: Mail[]): Markup {
  const cards = mails.map(({ to, subject, text, receivedAt }) =>
    card(subject, `To ${to} at ${receivedAt.toLocaleTimeString('en-GB')}`, html`<pre>${text.trim()}</pre>`),
  );
  return layout('Inbox', cards.length > 0 ? cards : html`<p>No mail yet. Ask for a code in the app, then reload.</p>`);
}
