import { listDetailRows } from './details.js';
import { renderHtml } from './html.js';

const SHARED_TEXTS = {
  en: {
    labelSeparator: ': ',
    unconfirmed:
      'The details are in the app. Confirm your email address there to get them by email too.',
    securityFooter: 'This email is about the security of your Boab account, so it is always sent.',
    optionalFooter: 'You can turn these emails off in the Boab app, under Settings.',
    warning: 'Boab staff will never ask for your password or a code.',
  },
  fr: {
    labelSeparator: '\u00A0: ',
    unconfirmed:
      'Les détails sont dans l’application. Confirmez-y votre adresse pour les recevoir aussi par e-mail.',
    securityFooter: 'Cet e-mail concerne la sécurité de votre compte Boab. Il est toujours envoyé.',
    optionalFooter: 'Vous pouvez désactiver ces e-mails dans les réglages de l’application Boab.',
    warning: 'L’équipe Boab ne vous demandera jamais votre mot de passe ni un code.',
  },
};

/**
 * Returns `{ subject, text, html }`. Personal data can enter only through `details`, which an
 * address gets only if `isConfirmed`.
 */
export function renderEmail(template, { language, isConfirmed, details = {}, code, backupCode }) {
  const { subject, message, advice, backupCodeLabel } = template[language];
  const texts = SHARED_TEXTS[language];
  const rows = listDetailRows(template.details ?? [], details, language);
  const isWithheld = rows.length > 0 && !isConfirmed;

  const content = {
    language,
    subject,
    message,
    code,
    rows: isWithheld ? [] : rows,
    notes: [
      isWithheld && texts.unconfirmed,
      advice,
      backupCode && `${backupCodeLabel}${texts.labelSeparator}${backupCode}`,
    ].filter(Boolean),
    footer: `${template.isSecurity ? texts.securityFooter : texts.optionalFooter} ${texts.warning}`,
  };
  return { subject, text: renderText(content), html: renderHtml(content) };
}

function renderText({ language, message, code, rows, notes, footer }) {
  const { labelSeparator } = SHARED_TEXTS[language];
  const table = rows.map(({ label, value }) => label + labelSeparator + value).join('\n');
  return [message, code, table, ...notes, footer].filter(Boolean).join('\n\n');
}
