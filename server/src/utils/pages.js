import escapeHtml from 'escape-html';
import { LANGUAGES } from './languages.js';

const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };

const STYLES = `
  body { margin: 0; background: #181e25; color: #f5f7f8; font: 16px/1.5 Inter, system-ui, sans-serif; }
  header, main { max-width: 560px; margin: 0 auto; padding: 20px; overflow-wrap: anywhere; }
  header { color: #7ddd7d; font-size: 26px; font-weight: 700; }
  h1 { margin: 0 0 20px; font-size: 28px; line-height: 1.2; }
  h2 { margin: 0 0 4px; font-size: 16px; }
  p { margin: 0 0 20px; color: #a0a9b4; }
  a { color: #7ddd7d; }
  section { margin-bottom: 12px; padding: 20px; border-radius: 20px; background: #232b34; }
  section p:last-child { margin: 0; }
  .button { display: block; margin-top: 24px; padding: 15px; border-radius: 27px; background: #7ddd7d;
    color: #181e25; font-weight: 600; text-align: center; text-decoration: none; }
  .caption { margin: 12px 0 0; font-size: 14px; text-align: center; }
  .caption a { display: inline-block; padding: 12px; }`;

/** Returns the `language` query parameter if it is supported, or else the browser's language. */
export function getPageLanguage(request) {
  const { language } = request.query;
  return LANGUAGES.includes(language) ? language : request.acceptsLanguages(...LANGUAGES) || 'en';
}

/** Sends a public page. `title` is text; `body` and `head` are HTML that the caller has escaped. */
export function sendPage(response, { language, title, body, head = '' }) {
  response.send(`<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${head}
  <title>${escapeHtml(title)}</title>
  <style>${STYLES}</style>
  <header>boab</header>
  <main>
    <h1>${escapeHtml(title)}</h1>
    ${body}
  </main>
</html>`);
}

/** Renders a card for each entry of `textsByHeading`. */
export function renderSections(textsByHeading) {
  return Object.entries(textsByHeading)
    .map(
      ([heading, text]) =>
        `<section><h2>${escapeHtml(heading)}</h2><p>${escapeHtml(text)}</p></section>`,
    )
    .join('');
}

/** Renders a link to the same page in the other language. */
export function renderLanguageLink(currentLanguage) {
  const language = LANGUAGES.find((code) => code !== currentLanguage);
  return `<p class="caption"><a lang="${language}" href="?language=${language}">${LANGUAGE_NAMES[language]}</a></p>`;
}
