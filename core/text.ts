const withoutAccents = (text: string): string => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

const LAST_ASCII = 127;
/** Each character of Latin-1 without its accent. It has all that Portuguese needs, and is far quicker than `normalize`. */
const UNACCENTED = withoutAccents(String.fromCharCode(...Array(256).keys()));

/** Lower case and no accents, so that "Pão" and "pao" compare equal. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  let folded = '';
  for (let at = 0; at < lower.length; at++) {
    const code = lower.charCodeAt(at);
    if (code >= UNACCENTED.length) return withoutAccents(lower);
    if (code > LAST_ASCII) folded += lower.slice(folded.length, at) + UNACCENTED.charAt(code);
  }
  return folded + lower.slice(folded.length);
}

/** Not `localeCompare`: every phone and the server must agree. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
