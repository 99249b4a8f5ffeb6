import { lisbonDay } from '@/core/day';
import { DAY_MS } from '@/core/durations';
import type { Language, Product } from '@/core/model';
import { fold } from '@/core/text';
import { t } from '@/src/i18n';

const NAMES_IN_A_TOAST = 3;
/** Further back than this, a month's name alone could be of either year. */
const ELEVEN_MONTHS_MS = 335 * DAY_MS;
const LARGER_UNITS = { g: 'kg', ml: 'L' };

export interface Formats {
  money: (cents: number) => string;
  /** "3 de maio", with its year if that is not this one. */
  day: (day: string, today?: string) => string;
  /** The month of a past day, with its year if that was long ago. */
  month: (day: string) => string;
  /** "750 g", "1,5 kg", "2 L". */
  measure: (amount: number, unit: 'g' | 'ml') => string;
}

function formatsFor(language: Language): Formats {
  const euros = new Intl.NumberFormat(language, { style: 'currency', currency: 'EUR' });
  const numbers = new Intl.NumberFormat(language);

  function dates(parts: Intl.DateTimeFormatOptions): (day: string, hasYear: boolean) => string {
    const short = new Intl.DateTimeFormat(language, { ...parts, timeZone: 'UTC' });
    const long = new Intl.DateTimeFormat(language, { ...parts, year: 'numeric', timeZone: 'UTC' });
    return (day, hasYear) => (hasYear ? long : short).format(new Date(day));
  }
  const days = dates({ day: 'numeric', month: 'long' });
  const months = dates({ month: 'long' });

  return {
    money: (cents) => euros.format(cents / 100),
    day: (day, today = lisbonDay()) => days(day, day.slice(0, 4) !== today.slice(0, 4)),
    month: (day) => months(day, Date.now() - Date.parse(day) > ELEVEN_MONTHS_MS),
    measure: (amount, unit) =>
      amount < 1000
        ? `${numbers.format(amount)}\u00a0${unit}`
        : `${numbers.format(amount / 1000)}\u00a0${LARGER_UNITS[unit]}`,
  };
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
