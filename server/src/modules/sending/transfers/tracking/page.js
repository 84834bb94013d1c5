import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { formatMoney } from '../../../core/emails/details.js';
import { LOGO_URL } from '../../../core/emails/html.js';
import { TEXT_BY_LANGUAGE } from './text.js';

const LANGUAGES = Object.keys(TEXT_BY_LANGUAGE);
const STYLES = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const CURRENT_STEP_INDEXES = { preparing: 0, sending: 1, collectable: 1, arrived: 3 };
const FINAL_STAGES = ['arrived', 'stopped'];

/** Sends the page of `tracking`, a result of `findTracking`. */
export function sendTrackingPage(request, response, tracking) {
  const language = request.query.lang ?? (request.acceptsLanguages(...LANGUAGES) || 'en');
  const text = TEXT_BY_LANGUAGE[language];
  const otherLanguage = LANGUAGES.find((code) => code !== language);

  response.status(tracking ? 200 : 404).send(`<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${text.title}</title>
  <link rel="icon" href="${LOGO_URL}">
  <style>${STYLES}</style>
  <header>
    <img src="${LOGO_URL}" alt="" width="32" height="32">
    <strong>Boab</strong>
    <a href="?lang=${otherLanguage}" lang="${otherLanguage}">${TEXT_BY_LANGUAGE[otherLanguage].languageName}</a>
  </header>
  <main>
    ${tracking ? renderTracking(tracking, language) : renderStatus(text.unknown)}
    <p class="note">${text.warning}</p>
  </main>
</html>`);
}

function renderTracking({ stage, senderName, recipientName, payout }, language) {
  const text = TEXT_BY_LANGUAGE[language];
  const names = { sender: senderName, recipient: recipientName };
  const insertNames = (template) =>
    template.replace(/\{(\w+)\}/g, (_match, party) => escapeHtml(names[party]));
  const status = { heading: text[stage].heading, message: insertNames(text[stage].message) };

  return `<section class="summary ${stage}">
      <p class="amount">${formatMoney(payout, language)}</p>
      <p>${insertNames(text.parties)}</p>
    </section>
    ${renderStatus(status, stage === 'stopped' ? '' : renderSteps(text.steps, stage))}
    ${FINAL_STAGES.includes(stage) ? '' : `<a class="button" href="">${text.refresh}</a>`}`;
}

function renderStatus({ heading, message }, stepsHtml = '') {
  return `<section><h1>${heading}</h1><p>${message}</p>${stepsHtml}</section>`;
}

function renderSteps(steps, stage) {
  const currentIndex = CURRENT_STEP_INDEXES[stage];
  const items = steps.map((step, index) => {
    if (index < currentIndex) return `<li class="completed">${step}</li>`;
    return index === currentIndex ? `<li aria-current="step">${step}</li>` : `<li>${step}</li>`;
  });
  return `<ol>${items.join('')}</ol>`;
}
