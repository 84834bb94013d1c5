import { readFileSync } from 'node:fs';

const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');

/** Wraps the HTML `content` of a fake provider's page. */
export function renderPage({ title, badge, content }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main>
      <p class="badge">${badge}</p>
      ${content}
    </main>
  </body>
</html>`;
}
