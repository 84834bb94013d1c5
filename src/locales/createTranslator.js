// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from '../constants/languages';
import { createNumberFormatters } from '../utils/numberFormatters';
import * as en from './en';
import * as fr from './fr';

export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
    // A key is missing only when it is built from a type or status that a newer server has added.
    parseMissingKeyHandler: (_key, defaultValue) => defaultValue ?? i18n.t('common.unknownValue'),
    // React renders strings as text; code that builds HTML escapes it there.
    interpolation: { escapeValue: false },
  });

  // These format a decimal string from the server, as in "{{minimumAud, aud}}".
  const { formatter } = i18n.services;
  formatter.addCached('aud', (code) => createNumberFormatters(code).formatAud);
  formatter.addCached('decimal', (code) => createNumberFormatters(code).formatNumber);
  formatter.add('payout', (value, code, { payoutCurrency }) =>
    createNumberFormatters(code).formatAmount(value, payoutCurrency),
  );
  return i18n;
}
