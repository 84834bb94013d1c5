import escapeHtml from 'escape-html';
import palettes from '../constants/colors.json';
import { LOGO_PATH, LOGO_VIEW_BOX } from '../constants/logo';

const { light: colors, dark: headerColors } = palettes;

const STYLES = `
  @page { size: A4; margin: 32px 0; }
  @page :first { margin-top: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: ${colors.text}; font: 14px/20px -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  header { display: flex; align-items: center; padding: 28px 56px; background: ${colors.surfaceDark};
    color: ${headerColors.text}; border-bottom: 6px solid ${colors.primary}; }
  header strong { flex: 1; margin-left: 12px; font-size: 30px; letter-spacing: -1px; }
  header div { text-align: right; }
  header p { color: ${headerColors.textSecondary}; }
  h1 { font-size: 17px; line-height: 24px; }
  main, footer { margin: 24px 56px 0; overflow-wrap: anywhere; }
  .summary { display: flex; align-items: center; justify-content: space-between; padding: 22px 28px;
    border-radius: 20px; border: 1px solid ${colors.border}; }
  .amount { font-size: 36px; line-height: 44px; font-weight: 700; letter-spacing: -0.8px; }
  .caption { color: ${colors.textSecondary}; font-size: 16px; }
  .status { margin-left: 24px; padding: 8px 16px; border-radius: 18px; font-weight: 600;
    white-space: nowrap; }
  section { margin-top: 22px; break-inside: avoid; }
  h2 { margin-bottom: 2px; color: ${colors.positive}; font-size: 15px; }
  table { width: 100%; border-collapse: collapse; }
  tr { border-bottom: 1px solid ${colors.border}; }
  th { padding: 7px 24px 7px 0; color: ${colors.textSecondary}; font-weight: 400; text-align: left;
    width: 45%; }
  td { padding: 7px 0; font-weight: 600; text-align: right; }
  .listing { break-inside: auto; }
  .listing h2 { break-after: avoid; }
  .listing tr { break-inside: avoid; }
  .listing th, .listing td { width: auto; padding: 6px 0 6px 8px; font-size: 11px; line-height: 15px;
    font-weight: 400; text-align: right; overflow-wrap: normal; }
  .listing tr > :first-child { padding-left: 0; text-align: left; }
  footer { color: ${colors.textSecondary}; font-size: 12px; line-height: 18px; white-space: pre-line; }
`;

function renderRow({ label, value }) {
  return `<tr><th scope="row">${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`;
}

function renderSection({ title, rows }) {
  return `<section>
    <h2>${escapeHtml(title)}</h2>
    <table>${rows.map(renderRow).join('')}</table>
  </section>`;
}

function renderTable({ title, columns, rows }) {
  const renderCells = (tag, cells) =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  return `<section class="listing">
    <h2>${escapeHtml(title)}</h2>
    <table>
      <thead>${renderCells('th', columns)}</thead>
      <tbody>${rows.map((cells) => renderCells('td', cells)).join('')}</tbody>
    </table>
  </section>`;
}

function renderStatus({ label, tone }) {
  const style = `color: ${colors[tone]}; background: ${colors[`${tone}Background`]}`;
  return `<p class="status" style="${style}">${escapeHtml(label)}</p>`;
}

/**
 * Lays out a receipt or report as self-contained A4 pages, and escapes all of its text. A section
 * has `rows` of `{ label, value }`, and a table has `columns` and `rows` of cells.
 */
export function renderDocumentHtml(document, language) {
  const { title, reference, amount, caption, status, sections, tables = [], footer } = document;
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)} ${escapeHtml(reference)}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      <svg width="44" height="44" viewBox="${LOGO_VIEW_BOX}">
        <path fill="${colors.primary}" d="${LOGO_PATH}"/>
      </svg>
      <strong>boab</strong>
      <div><h1>${escapeHtml(title)}</h1><p>${escapeHtml(reference)}</p></div>
    </header>
    <main>
      <div class="summary">
        <div>
          <p class="amount">${escapeHtml(amount)}</p>
          <p class="caption">${escapeHtml(caption)}</p>
        </div>
        ${status ? renderStatus(status) : ''}
      </div>
      ${sections.map(renderSection).join('')}
      ${tables.map(renderTable).join('')}
    </main>
    <footer>${escapeHtml(footer)}</footer>
  </body>
</html>`;
}
