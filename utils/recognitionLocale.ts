/**
 * Selects the recognizer locale nearest to `languageTag`. Devices report tags that no recognizer
 * lists, such as `en-NL` and `zh-Hans-CN`. Returns `languageTag` when its language is not listed.
 */
export function selectRecognitionLocale(languageTag: string, supportedLocales: string[]): string {
  const [language = '', ...subtags] = languageTag.split('-');
  const region = subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  const preferredLocales = [
    languageTag,
    `${language}-${region}`,
    `${language}-${language.toUpperCase()}`,
    `${language}-US`,
  ];
  return (
    preferredLocales.find((locale) => supportedLocales.includes(locale)) ??
    supportedLocales.find((locale) => locale.startsWith(`${language}-`)) ??
    languageTag
  );
}
