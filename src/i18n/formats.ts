import type { Language, Product } from '@/core/model';
import { fold } from '@/core/text';
import { t } from '@/src/i18n';

const NAMES_IN_A_TOAST = 3;

export interface Formats {
  money: (cents: number) => string;
  day: (day: string) => string;
}

function formatsFor(language: Language): Formats {
  const euros = new Intl.NumberFormat(language, { style: 'currency', currency: 'EUR' });
  const days = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: 'UTC' });
  return { money: (cents) => euros.format(cents / 100), day: (day) => days.format(new Date(day)) };
}

export const formats: Record<Language, Formats> = { 'pt-PT': formatsFor('pt-PT'), 'en-GB': formatsFor('en-GB') };

/** "2 × iogurtes", or just "iogurtes" for one. */
export function counted(quantity: number, name: string): string {
  return quantity > 1 ? `${quantity} × ${name}` : name;
}

export function briefly(names: readonly string[]): string {
  const first = names.slice(0, NAMES_IN_A_TOAST).join(', ');
  const count = names.length - NAMES_IN_A_TOAST;
  return count > 0 ? t('added.andMore', { names: first, count }) : first;
}

/** The size, after the brand if the name does not already hold it. */
export function brandAndSize({ name, brand, size }: Product): string {
  // Catalogues give loose goods a size of "0" or "1", which would read as a count.
  const measure = /[a-z]/i.test(size) && size.replace(/ /g, '\u00a0');
  return [!fold(name).includes(fold(brand)) && brand, measure].filter(Boolean).join(' · ');
}

export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
