import escapeHtml from 'escape-html';
import { getPageLanguage, renderLanguageLink, sendPage } from '../../../../utils/pages.js';
import { formatMoney, LOCALES } from '../../../core/emails/details.js';
import { TEXT_BY_LANGUAGE } from './text.js';

const CURRENT_STEP_INDEXES = { preparing: 0, sending: 1, collectable: 1, arrived: 3 };
const FINAL_STAGES = ['arrived', 'stopped'];

const HEAD = `<meta name="robots" content="noindex">
  <style>
    .amount { margin: 0; color: #7ddd7d; font-size: 34px; font-weight: 700; line-height: 1.3; }
    .stopped .amount { color: #a0a9b4; text-decoration: line-through; }
    ol { margin: 0; padding: 0; list-style: none; }
    li { position: relative; padding: 10px 0 10px 38px; color: #a0a9b4; }
    li::before { content: ''; position: absolute; top: 10px; left: 0; box-sizing: border-box;
      width: 24px; height: 24px; border: 2px solid #5f6875; border-radius: 50%; color: #181e25;
      font-size: 13px; line-height: 20px; text-align: center; }
    li + li::after { content: ''; position: absolute; top: -7px; left: 11px; height: 14px;
      border-left: 2px solid #5f6875; }
    li.completed, li[aria-current] { color: inherit; font-weight: 600; }
    li.completed::before { content: '✓'; border-color: #7ddd7d; background: #7ddd7d; }
    li[aria-current]::before { border: 7px solid #7ddd7d; }
  </style>`;

/** Sends the page of `tracking`, a result of `findTracking`. */
export function sendTrackingPage(request, response, tracking) {
  const language = getPageLanguage(request);
  const text = TEXT_BY_LANGUAGE[language];
  const content = tracking ? renderTracking(tracking, language) : `<p>${text.unknown.message}</p>`;

  sendPage(response.status(tracking ? 200 : 404), {
    language,
    title: text[tracking?.stage ?? 'unknown'].heading,
    head: HEAD,
    body: `${content}<p class="caption">${text.warning}</p>${renderLanguageLink(language)}`,
  });
}

function renderTracking({ stage, senderName, recipientName, payout }, language) {
  const text = TEXT_BY_LANGUAGE[language];
  const names = { sender: senderName, recipient: recipientName };
  const insertNames = (template) =>
    template.replace(/\{(\w+)\}/g, (_match, party) => escapeHtml(names[party]));

  return `<p>${insertNames(text[stage].message)}</p>
    <section class="${stage}">
      <p class="amount">${formatMoney(payout, LOCALES[language])}</p>
      <p>${insertNames(text.parties)}</p>
    </section>
    ${stage === 'stopped' ? '' : renderSteps(text.steps, stage)}
    ${FINAL_STAGES.includes(stage) ? '' : `<a class="button" href="">${text.refresh}</a>`}`;
}

function renderSteps(steps, stage) {
  const currentIndex = CURRENT_STEP_INDEXES[stage];
  const items = steps.map((step, index) => {
    if (index < currentIndex) return `<li class="completed">${step}</li>`;
    return index === currentIndex ? `<li aria-current="step">${step}</li>` : `<li>${step}</li>`;
  });
  return `<section><ol>${items.join('')}</ol></section>`;
}
