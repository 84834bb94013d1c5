import { getPageLanguage, sendPage } from '../../../utils/pages.js';

export const RETURN_PAGE_PATH = '/checkout-return';

const APP_URL = 'boab://checkout-return';
const TEXT_BY_LANGUAGE = {
  en: {
    title: 'Back to Boab',
    message: 'The app shows the result of your payment. You can close this page.',
    action: 'Open Boab',
  },
  fr: {
    title: 'Retour à Boab',
    message: 'L’application affiche le résultat de votre paiement. Vous pouvez fermer cette page.',
    action: 'Ouvrir Boab',
  },
};

/** Sends the page that reopens the app. Its link serves browsers that block the redirect. */
export function sendReturnPage(request, response) {
  const language = getPageLanguage(request);
  const { title, message, action } = TEXT_BY_LANGUAGE[language];

  sendPage(response, {
    language,
    title,
    head: `<meta http-equiv="refresh" content="0; url=${APP_URL}">`,
    body: `<p>${message}</p><a class="button" href="${APP_URL}">${action}</a>`,
  });
}
