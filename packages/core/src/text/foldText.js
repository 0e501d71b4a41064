import removeAccents from 'remove-accents';

const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Letters such as ł and ø have no Unicode decomposition.
const EXTENDED_LATIN_LETTERS = /[\u00c0-\u024f]+/g;
const REPLACEMENTS = { ß: 'ss', ς: 'σ', ə: 'e', '‘': "'", '’': "'", ʼ: "'" };
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` without case and accents, for searching and comparing. */
export function foldText(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .replace(EXTENDED_LATIN_LETTERS, (letters) => removeAccents(letters));
}

export function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

export function collapseWhitespace(text) {
  return splitWords(text).join(' ');
}

/** Returns the folded words of a search query. A match must contain all of them. */
export function getSearchTerms(query) {
  return splitWords(foldText(query));
}

export function containsAllTerms(foldedText, terms) {
  return terms.every((term) => foldedText.includes(term));
}
