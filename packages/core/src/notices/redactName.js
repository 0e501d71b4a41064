import { splitWords } from '../text/index.js';

const REDACTED_NAME = '[erased]';
// Other scripts, such as Chinese and Japanese, put no space between a name and the next word.
const WORD_CHARACTER = '[\\p{Lu}\\p{Ll}]';

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Replaces each occurrence of `fullName` in `text` that is not part of a longer word. */
export function redactName(text, fullName) {
  const namePattern = splitWords(fullName).map(escapeRegExp).join('\\s+');
  if (!namePattern) return text;
  const pattern = new RegExp(`(?<!${WORD_CHARACTER})${namePattern}(?!${WORD_CHARACTER})`, 'giu');
  return text.replace(pattern, REDACTED_NAME);
}
