import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';

// Mail clients drop style sheets and modern layout, so this uses tables and inline styles.

const LOGO_URL = `data:image/png;base64,${readFileSync(new URL('logo.png', import.meta.url), 'base64')}`;
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
const TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const CAPTION = 'font-size:14px;line-height:21px;color:#5F6875';
const VALUE = 'font-size:15px;line-height:21px;word-break:break-word';
const CELL = 'padding:12px 0;border-bottom:1px solid #E3E5E8;vertical-align:top';
const PANEL =
  'margin:0 0 12px;padding:20px 12px;border-radius:16px;background:#E5F8E5;text-align:center';

export function renderHtml({ language, subject, message, code, rows, notes, footer }) {
  const totals = rows.filter(({ isTotal }) => isTotal);
  const otherRows = rows.filter(({ isTotal }) => !isTotal);

  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;background:#F2F2F2">
<table ${TABLE}><tr><td align="center" style="padding:20px 12px">
<table ${TABLE} style="max-width:520px;color:#181E25;text-align:left;${FONT}">
<tr><td style="padding:20px 24px;border-radius:20px 20px 0 0;background:#181E25">
<img src="${LOGO_URL}" alt="" width="32" height="32" style="vertical-align:middle">
<span style="padding-left:6px;font-size:22px;font-weight:700;color:#F5F7F8;vertical-align:middle">Boab</span>
</td></tr>
<tr><td style="padding:28px 24px;border-radius:0 0 20px 20px;background:#FFFFFF">
<h1 style="margin:0 0 8px;font-size:24px;line-height:30px">${escapeHtml(subject)}</h1>
<p style="margin:0 0 20px;font-size:16px;line-height:24px">${escapeHtml(message)}</p>
${code ? renderCode(code) : ''}${totals.map(renderTotal).join('')}
<table ${TABLE}>${otherRows.map(renderRow).join('')}</table>
${notes.map((note) => `<p style="margin:16px 0 0;${CAPTION}">${escapeHtml(note)}</p>`).join('')}
</td></tr>
<tr><td style="padding:16px 24px;font-size:12px;line-height:18px;color:#5F6875;text-align:center">
${escapeHtml(footer)}
</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

function renderCode(code) {
  return `<p style="${PANEL};font-size:32px;font-weight:700;letter-spacing:4px">${escapeHtml(code)}</p>`;
}

function renderTotal({ label, value }) {
  return `<p style="${PANEL}"><span style="${CAPTION}">${escapeHtml(label)}</span><br>
<span style="font-size:30px;line-height:40px;font-weight:700">${escapeHtml(value)}</span></p>`;
}

function renderRow({ label, value, isLongText }) {
  if (isLongText) {
    return `<tr><td colspan="2" style="${CELL}"><span style="${CAPTION}">${escapeHtml(label)}</span><br>
<span style="${VALUE}">${escapeHtml(value).replaceAll('\n', '<br>')}</span></td></tr>`;
  }
  return `<tr><td style="${CELL};padding-right:16px;white-space:nowrap;${CAPTION}">${escapeHtml(label)}</td>
<td align="right" style="${CELL};${VALUE};font-weight:600">${escapeHtml(value)}</td></tr>`;
}
