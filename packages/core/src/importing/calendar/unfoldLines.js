/** Also drops trailing spaces, which ical.js would read as a part of a rule or a name. */
export function unfoldLines(componentText) {
  const lines = componentText.replace(/\n[ \t]/g, '').split('\n');
  return lines.map((line) => line.trimEnd()).join('\n');
}
