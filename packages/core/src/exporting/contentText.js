/** ical.js escapes LF only, so a bare CR in users' text would start a new content line. */
export function normalizeLineBreaks(text) {
  return text.replace(/\r\n?/g, '\n');
}
