import { termsOf } from '@/core/command/parse';

/** A term as "quantity text", with a "%" if it is for promotions only. */
export const written = ({ quantity, text, promoOnly }) => `${quantity} ${text}${promoOnly ? ' %' : ''}`;

export const read = (raw) => termsOf(raw).map(written);

/** The rows of a table whose lines are "command => first | second". */
export const casesOf = (table) =>
  table
    .trim()
    .split(/\n\s*/)
    .map((line) => line.split(/ => | \| /))
    .map(([command, ...results]) => [command, results]);

/** A term whose quantity is 1 needs none in such a table. */
export const brief = (terms) => terms.map((term) => term.replace(/^1 /, ''));
