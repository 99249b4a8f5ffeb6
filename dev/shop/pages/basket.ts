import { html } from 'hono/html';
import { lisbonDay } from '@/core/day';
import type { Choice } from '@/core/model';
import { costOf } from '@/core/money';
import { card, layout, type Markup } from '@/dev/shop/pages/layout';
import { basketOf, type Customer } from '@/dev/shop/shop';

const euros = new Intl.NumberFormat('pt-PT', { style: 'currency', currency: 'EUR' });
const priceOf = (lines: Choice[]): string => euros.format(costOf(lines, lisbonDay()).due / 100);

const row = (line: Choice): Markup =>
  html`<tr>
    <td>${line.product.name} <small>${line.product.size}</small></td>
    <td class="number">${line.quantity}×</td>
    <td class="number">${priceOf([line])}</td>
  </tr>`;

function contents(customer: Customer): Markup {
  const lines = basketOf(customer);
  if (lines.length === 0) return html`<p>Empty. Say “Pagar” in the app to send a cart here.</p>`;
  return html`<table>
      <tbody>
        ${lines.map(row)}
      </tbody>
      <tfoot>
        <tr>
          <th colspan="2">Total</th>
          <th class="number">${priceOf(lines)}</th>
        </tr>
      </tfoot>
    </table>
    <form method="post" action="/checkout/${customer.id}"><button>Check out</button></form>`;
}

export function basketPage(customers: Customer[]): Markup {
  return layout(
    'Basket',
    customers.map((customer) => card(customer.email, `Past orders: ${customer.orders.length}`, contents(customer))),
  );
}
