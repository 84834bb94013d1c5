import escapeHtml from 'escape-html';
import { Router } from 'express';

export const INBOX_PATH = '/dev/emails';
const LISTED_MESSAGE_COUNT = 100;

/** Serves a page that shows `messages`, newest first. */
export function createInboxRouter(messages) {
  const router = Router();
  router.get(`${INBOX_PATH}{/:index}`, ({ params }, response) => {
    response.send(renderInbox(messages, Number(params.index ?? messages.length - 1)));
  });
  return router;
}

function renderInbox(messages, openIndex) {
  const links = messages.map(
    ({ to, subject }, index) =>
      `<a href="${INBOX_PATH}/${index}" aria-current="${index === openIndex}">
        <b>${escapeHtml(subject)}</b><br>${escapeHtml(to)}</a>`,
  );

  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Boab dev emails</title>
  <style>
    body { display: flex; height: 100dvh; margin: 0; background: #f2f2f2; font: 14px/1.5 system-ui, sans-serif; }
    nav { width: 320px; max-width: 40vw; overflow: auto; background: #181e25; overflow-wrap: anywhere; }
    nav a { display: block; padding: 12px 20px; color: #f5f7f8; text-decoration: none; }
    nav a[aria-current="true"] { background: #7ddd7d; color: #181e25; }
    main { display: flex; flex: 1; flex-direction: column; }
    iframe { flex: 1; border: 0; }
    @media (max-width: 640px) {
      body { flex-direction: column; }
      nav { width: auto; max-width: none; max-height: 35dvh; }
    }
    details, p { padding: 12px 20px; }
    pre { white-space: pre-wrap; }
  </style>
  <nav>
    <a href="${INBOX_PATH}"><b>Refresh</b></a>
    ${links.slice(-LISTED_MESSAGE_COUNT).reverse().join('')}
  </nav>
  <main>${renderMessage(messages[openIndex])}</main>
</html>`;
}

function renderMessage(message) {
  if (!message) return '<p>No email has been sent since the server started.</p>';
  return `<iframe title="HTML part" sandbox srcdoc="${escapeHtml(message.html)}"></iframe>
    <details><summary>Text part</summary><pre>${escapeHtml(message.text)}</pre></details>`;
}
