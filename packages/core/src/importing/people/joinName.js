import { collapseWhitespace, foldText } from '../../text/index.js';

export const NAME_TARGETS = ['fullName', 'firstName', 'middleName', 'lastName', 'company'];

export function getNameWords(name) {
  return foldText(name)
    .split(/[\s,.]+/)
    .filter(Boolean);
}

export function containsName(name, part) {
  if (name === part) return true;
  const words = getNameWords(name);
  return getNameWords(part).every((word) => words.includes(word));
}

/** Returns the name for a row's name columns, or ''. */
export function joinName({ fullName = '', firstName = '', middleName = '', lastName = '' }) {
  if (!fullName) return collapseWhitespace(`${firstName} ${middleName} ${lastName}`);
  // Beside "Surname" alone, "Name" is the first name; beside "Vorname" alone, it is the last.
  const isPartial =
    Boolean(firstName) !== Boolean(lastName) && !containsName(fullName, firstName || lastName);
  if (!isPartial) return collapseWhitespace(fullName);
  return collapseWhitespace(`${firstName || fullName} ${middleName} ${lastName || fullName}`);
}
