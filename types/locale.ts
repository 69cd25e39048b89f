export interface Locale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 8601 weekday: 1 = Monday, 7 = Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}
