// eslint-disable-next-line no-control-regex
const CONTROL_CODES = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f]/g;
// Zero-width spaces, and the direction marks that iOS puts around phone numbers.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;
const MAX_QUOTED_LENGTH = 40;

/** Contacts from iOS can end their lines with CR CR LF. */
export function normalizeLineEndings(text) {
  return text.replace(/\r\r?\n|\r/g, '\n');
}

export function cleanText(text) {
  if (PRINTABLE_ASCII.test(text)) return text.trim();
  return text
    .replace(CONTROL_CODES, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Shortens `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function quoteText(text) {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}
