import { foldText, getSearchTerms } from '../text/index.js';

const PHONE_QUERY = /^[\d\s()+.-]+$/;
const MIN_PHONE_DIGITS = 3;

/** Each word follows a space, so that the term 'men' does not find the tag 'Women'. */
function getKeywords(entry) {
  const { tags, email } = entry.person;
  entry.keywords ??= foldText(
    ` ${entry.name.replace(/['-]/g, '')} ${tags.join(' ')} ${email ?? ''}`,
  );
  return entry.keywords;
}

function getPhoneDigits(entry) {
  entry.phoneDigits ??= entry.person.phone?.replace(/\D/g, '') ?? '';
  return entry.phoneDigits;
}

function filterByPhone(entries, query) {
  // A national trunk prefix is absent from the international form of the same number.
  const digits = PHONE_QUERY.test(query) ? query.replace(/\D/g, '').replace(/^0+/, '') : '';
  if (digits.length < MIN_PHONE_DIGITS) return [];
  return entries.filter((entry) => getPhoneDigits(entry).includes(digits));
}

function filterByTerm(entries, term) {
  const wordStart = ` ${term}`;
  return entries.filter(
    (entry) => entry.name.includes(term) || getKeywords(entry).includes(wordStart),
  );
}

function filterByNameWordStart(entries, term) {
  const wordStart = ` ${term}`;
  return entries.filter(({ name }) => name.startsWith(term) || name.includes(wordStart));
}

/** Returns the entries that match `query`. Names in which each term starts a word come first. */
export function searchEntries(entries, query) {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return entries;
  const matches = terms.reduce(filterByTerm, entries);
  const bestMatches = terms.reduce(filterByNameWordStart, matches);
  return [...new Set(bestMatches.concat(matches, filterByPhone(entries, query)))];
}
