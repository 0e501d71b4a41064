import { createDocument, markup } from './html.js';

const PAGE_MARGIN_PT = 44;

const STYLES = `
  header { display: flex; align-items: baseline; justify-content: space-between; gap: 24pt; padding-bottom: 10pt; border-bottom: 2pt solid var(--ink); }
  header .label { flex: none; max-width: 45%; text-align: right; }
  h1 { margin: 22pt 0 16pt; font-size: 26pt; font-weight: 800; letter-spacing: -0.02em; line-height: 1.15; }
  h2 { margin-top: 24pt; padding-bottom: 5pt; border-bottom: 1pt solid var(--ink); font-size: 12pt; break-after: avoid; }
  .warning { display: inline-block; margin-top: 20pt; padding: 3pt 10pt; border: 1.5pt solid; color: var(--alert); font-weight: 800; letter-spacing: 0.12em; text-transform: uppercase; }
  .warning + h1 { margin-top: 10pt; }
  .summary { display: grid; grid-template-columns: 3fr 2fr; gap: 14pt 20pt; padding: 16pt; background: var(--tint); }
  .summary dd { font-size: 13pt; font-weight: 700; }
  .summary small { color: var(--muted); font-size: 9pt; font-weight: 400; white-space: nowrap; }
  .summary .location { grid-column: span 2; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  td { padding: 7pt 10pt 7pt 0; border-bottom: 0.5pt solid var(--line); vertical-align: top; }
  td:first-child { width: 40%; font-weight: 600; }
  td.muted { color: var(--muted); }
  td.call-time { width: 26%; padding-right: 0; font-variant-numeric: tabular-nums; font-weight: 600; text-align: right; white-space: pre-line; }
  .notes { padding-top: 8pt; white-space: pre-wrap; }
`;

function renderGroup({ heading, rows }) {
  const tableRows = rows.map(
    ({ name, label, phone, callTime }) => markup`
      <tr>
        <td>${name}</td>
        <td class="muted"><p>${label}</p><p>${phone}</p></td>
        <td class="call-time">${callTime}</td>
      </tr>`,
  );
  return markup`<h2>${heading}</h2><table>${tableRows}</table>`;
}

function renderDetails(details) {
  const tableRows = details.map(
    ({ label, text }) => markup`<tr><td>${label}</td><td>${text}</td></tr>`,
  );
  return markup`<h2>Details</h2><table>${tableRows}</table>`;
}

/** `sheet` comes from `buildCallSheet`. */
export function renderCallSheet({ agencyName, sheet }) {
  const { title, typeName, warning, date, time, zoneName, location, notes, details, groups } =
    sheet;
  return createDocument({
    title: `${title} - call sheet`,
    orientation: 'portrait',
    marginPt: PAGE_MARGIN_PT,
    styles: STYLES,
    body: markup`
      <header>
        <p class="agency">${agencyName}</p>
        <p class="label">Call sheet${typeName && ` · ${typeName}`}</p>
      </header>
      ${warning && markup`<p class="warning">${warning}</p>`}
      <h1 dir="auto">${title}</h1>
      <dl class="summary">
        <div><dt>Date</dt><dd>${date}</dd></div>
        <div><dt>Time</dt><dd>${time} <small>${zoneName}</small></dd></div>
        ${location && markup`<div class="location"><dt>Location</dt><dd>${location}</dd></div>`}
      </dl>
      ${groups.map(renderGroup)}
      ${details.length > 0 && renderDetails(details)}
      ${notes && markup`<h2>Notes</h2><p class="notes" dir="auto">${notes}</p>`}`,
  });
}
