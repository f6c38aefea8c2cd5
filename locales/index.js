import { enUS } from 'date-fns/locale/en-US';
import { ko as koKR } from 'date-fns/locale/ko';
import { I18n } from 'i18n-js';
import memoize from 'lodash/memoize';
import { formatDayAs } from '../utils/time';
import en from './en';
import ko from './ko';

const i18n = new I18n({ en, ko });
const DATE_LOCALES = { en: enUS, ko: koKR };

export const LANGUAGES = ['en', 'ko'];

/** A `t` for one language. A waiting shot keeps its own, whatever the screens have moved on to. */
export const translatorFor = memoize(
  (locale) => (key, values) => i18n.t(key, { ...values, locale }),
);

/** Writes out a day given as YYYY-MM-DD. */
export function formatDay(day, language) {
  const pattern = translatorFor(language)('common.dayPattern');
  return formatDayAs(day, pattern, { locale: DATE_LOCALES[language] });
}
