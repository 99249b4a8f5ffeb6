const lisbon = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Lisbon',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** The shop's calendar day at that instant, as YYYY-MM-DD. */
export function lisbonDay(instant: Date = new Date()): string {
  return lisbon.format(instant).split('/').reverse().join('-');
}
