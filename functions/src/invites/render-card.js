import escapeHtml from 'escape-html'

// Mail clients drop style sheets, so every style is inline.
const MONOSPACE = 'font-family:\'Geist Mono\',ui-monospace,Menlo,Consolas,monospace'
const styles = {
  body: 'margin:0;padding:32px 16px;background:#F7F5F0;color:#221F1B;font:15px/1.5 Geist,system-ui,sans-serif',
  card: 'max-width:400px;margin:0 auto;padding:24px 16px;background:#FFFEFB;border:1px solid #D9D2C5;overflow-wrap:anywhere',
  brand: `margin:0 0 24px;${MONOSPACE};font-size:13px;font-weight:600;letter-spacing:2px;color:#C8341A`,
  heading: `margin:0 0 8px;${MONOSPACE};font-size:24px;line-height:1.25`,
  action: `display:block;margin:24px 0;padding:14px;background:#C8341A;color:#FFFFFF;${MONOSPACE};font-weight:600;text-align:center;text-decoration:none`,
  note: 'margin:8px 0;font-size:13px;color:#6A645C',
  code: `margin:8px 0 16px;padding:12px 4px;background:#EEE8DD;${MONOSPACE};font-size:12px;text-align:center;-webkit-user-select:all;user-select:all`
}

function renderParagraph (style, text) {
  return `<p style="${style}">${escapeHtml(text)}</p>`
}

/** Returns the HTML document that the invite mail and the landing page share. Every value is escaped. */
export function renderCard ({ heading, message, action, code, footer }) {
  const parts = [
    renderParagraph(styles.brand, 'ROOMTONE'),
    `<h1 style="${styles.heading}">${escapeHtml(heading)}</h1>`,
    renderParagraph('margin:0', message),
    action && `<a style="${styles.action}" href="${escapeHtml(action.url)}">${escapeHtml(action.label)}</a>`,
    code && renderParagraph(styles.note, code.hint) + renderParagraph(styles.code, code.value),
    footer && renderParagraph(styles.note, footer)
  ]
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)} · Roomtone</title>
</head>
<body style="${styles.body}">
<main style="display:block;${styles.card}">
${parts.filter(Boolean).join('\n')}
</main>
</body>
</html>
`
}
