declare const setProcessTimeZone: (timeZone: string) => void;

/** UTC-8, UTC+5:45 and UTC+13 in January, and a zone whose daylight saving skips midnight. */
export const TIME_ZONES = [
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'America/Santiago',
];

/** Applies until the end of the test. The default is Europe/London. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
