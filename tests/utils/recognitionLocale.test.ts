import { selectRecognitionLocale } from '@/utils/recognitionLocale';

const SUPPORTED_LOCALES = ['de-AT', 'de-DE', 'en-AU', 'en-GB', 'en-US', 'ja-JP', 'zh-CN', 'zh-TW'];

it.each([
  ['en-GB', 'en-GB'],
  ['en-NL', 'en-US'],
  ['de-FR', 'de-DE'],
  ['ja-US', 'ja-JP'],
  ['zh-Hant-TW', 'zh-TW'],
  ['cy-GB', 'cy-GB'],
])('maps %s to %s', (languageTag, expectedLocale) => {
  expect(selectRecognitionLocale(languageTag, SUPPORTED_LOCALES)).toBe(expectedLocale);
});
