import { raw, toSVG } from 'bwip-js/node';
import { checkDigit } from '@/core/barcode';

export const withCheckDigit = (digits: string): string => `${digits}${checkDigit(digits)}`;

/** A valid code of no product. */
export const UNKNOWN_BARCODE = withCheckDigit('560000000001');

function symbol(code: string): { bcid: string; text: string } {
  if (code.length === 8) return { bcid: code.startsWith('0') ? 'upce' : 'ean8', text: code };
  return { bcid: code.length === 12 ? 'upca' : 'ean13', text: code };
}

export const barcodeSvg = (code: string): string => toSVG({ ...symbol(code), includetext: true, height: 16 });

/** The widths of a code's bars and spaces in turn, starting with a bar. */
export const barcodeStripes = (code: string): number[] =>
  raw(symbol(code)).flatMap((drawing) => ('sbs' in drawing ? drawing.sbs : []));
