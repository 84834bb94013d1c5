import { getDecimals } from '../../../utils/currencies.js';

export const LOCALES = { en: 'en-AU', fr: 'fr-FR' };
const RATE_DIGITS = 8;

/**
 * The rows that a template can list: a label in each language, and an optional `format`. `isTotal`
 * shows the value large above the other rows, and `isLongText` below its label.
 */
const DETAILS = {
  reference: { en: 'Reference', fr: 'Référence' },
  time: { en: 'Date', fr: 'Date', format: formatTime },
  recipientName: { en: 'To', fr: 'Bénéficiaire' },
  providerName: { en: 'Paid through', fr: 'Versé par' },
  sendAud: { en: 'You sent', fr: 'Montant envoyé', format: formatAud },
  feeAud: { en: 'Fee, included', fr: 'Frais inclus', format: formatAud },
  rate: { en: 'Rate', fr: 'Taux', format: formatRate },
  payout: { en: 'Paid out', fr: 'Montant versé', format: formatMoney, isTotal: true },
  refundAud: { en: 'Refunded', fr: 'Montant remboursé', format: formatAud, isTotal: true },
  creditAud: {
    en: 'Added to your wallet',
    fr: 'Montant crédité',
    format: formatAud,
    isTotal: true,
  },
  caseNumber: { en: 'Case number', fr: 'Numéro de dossier' },
  dueAt: { en: 'Answer due by', fr: 'Réponse au plus tard le', format: formatTime },
  reply: { en: 'Our reply', fr: 'Notre réponse', isLongText: true },
  debitAud: {
    en: 'Taken from your wallet',
    fr: 'Montant débité',
    format: formatAud,
    isTotal: true,
  },
  owedAud: { en: 'Left to repay', fr: 'Reste à régler', format: formatAud },
  correctionAud: { en: 'Correction', fr: 'Correction', format: formatAud, isTotal: true },
  payerName: { en: 'From', fr: 'Émetteur' },
  bankAccount: { en: 'Bank account', fr: 'Compte bancaire' },
  reason: { en: 'Reason', fr: 'Motif', isLongText: true },
  deviceModel: { en: 'Device', fr: 'Appareil' },
};

/** Returns `{ label, value, isTotal, isLongText }` for each of `names` that has one of `values`. */
export function listDetailRows(names, values, language) {
  return names
    .filter((name) => values[name])
    .map((name) => {
      const { [language]: label, format = String, isTotal, isLongText } = DETAILS[name];
      return { label, value: format(values[name], LOCALES[language]), isTotal, isLongText };
    });
}

// Intl.NumberFormat reads a decimal string exactly.
export function formatMoney({ amount, currency }, locale) {
  const decimals = getDecimals(currency);
  const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  return addCurrencyCode(new Intl.NumberFormat(locale, options).format(amount), currency, locale);
}

function formatAud(amount, locale) {
  return formatMoney({ amount, currency: 'AUD' }, locale);
}

function formatRate({ amount, currency }, locale) {
  const rate = new Intl.NumberFormat(locale, { maximumSignificantDigits: RATE_DIGITS }).format(
    amount,
  );
  return `${addCurrencyCode('1', 'AUD', locale)} = ${addCurrencyCode(rate, currency, locale)}`;
}

function addCurrencyCode(number, currency, locale) {
  return locale === LOCALES.fr ? `${number}\u00A0${currency}` : `${currency}\u00A0${number}`;
}

function formatTime(time, locale) {
  const options = { dateStyle: 'medium', timeStyle: 'short', timeZone: 'Australia/Sydney' };
  return `${new Intl.DateTimeFormat(locale, options).format(new Date(time))} (Sydney)`;
}
