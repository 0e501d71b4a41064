const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src * data: blob:";

// Paper is white in both app themes, so documents have their own colours.
const BASE_STYLES = `
  :root { --ink: #111827; --muted: #4b5563; --line: #d1d5db; --tint: #f1f5f9; --brand: #1559c1; --alert: #c62828; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    color: var(--ink); font-size: 10.5pt; line-height: 1.4; overflow-wrap: anywhere;
    font-family: Inter, -apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif;
  }
  dt, th, .label { color: var(--muted); font-size: 7.5pt; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }
  .agency { color: var(--brand); font-size: 9pt; font-weight: 700; letter-spacing: 0.18em; text-transform: uppercase; }
`;

class SafeMarkup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof SafeMarkup) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every interpolated value except the result of another `markup`. */
export function markup(strings, ...values) {
  return new SafeMarkup(
    strings.map((text, index) => text + serializeValue(values[index])).join(''),
  );
}

/** Returns `{ title, orientation, marginPt, html }` for an A4 document. `styles` must not hold users' text. */
export function createDocument({ title, orientation, marginPt, styles, body }) {
  const { text } = markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
        <title>${title}</title>
        <style>@page { size: A4 ${orientation}; margin: ${marginPt}pt; }${new SafeMarkup(BASE_STYLES + styles)}</style>
      </head>
      <body>${body}</body>
    </html>`;
  return { title, orientation, marginPt, html: text };
}
