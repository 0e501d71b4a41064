/**
 * Yields the text of each vCard or iCalendar component called `name`, from its BEGIN line to its
 * END line. Yields null for a component that has no END line.
 */
export function* splitComponents(text, name) {
  const boundary = new RegExp(`^(BEGIN|END):${name}[ \\t]*$`, 'gim');
  let startIndex = null;
  for (const match of text.matchAll(boundary)) {
    const isBegin = match[1].toUpperCase() === 'BEGIN';
    if (startIndex !== null) {
      yield isBegin ? null : `BEGIN:${name}${text.slice(startIndex, match.index)}END:${name}`;
    }
    startIndex = isBegin ? match.index + match[0].length : null;
  }
  if (startIndex !== null) yield null;
}
