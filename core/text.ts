/** Lower case and no accents, so that "Pão" and "pao" compare equal. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Not `localeCompare`: every phone and the server must agree. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
