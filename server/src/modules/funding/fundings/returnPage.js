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
  const language = request.acceptsLanguages(...Object.keys(TEXT_BY_LANGUAGE)) || 'en';
  const { title, message, action } = TEXT_BY_LANGUAGE[language];

  response.send(`<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="refresh" content="0; url=${APP_URL}">
  <title>${title}</title>
  <style>
    body { display: grid; place-items: center; min-height: 100dvh; margin: 0; background: #181e25;
      color: #f5f7f8; font: 16px/1.5 system-ui, sans-serif; text-align: center; }
    main { max-width: 340px; padding: 20px; }
    p { margin-bottom: 32px; color: #a0a9b4; }
    a { display: block; padding: 15px; border-radius: 27px; background: #7ddd7d; color: #181e25;
      font-weight: 600; text-decoration: none; }
  </style>
  <main>
    <h1>${title}</h1>
    <p>${message}</p>
    <a href="${APP_URL}">${action}</a>
  </main>
</html>`);
}
