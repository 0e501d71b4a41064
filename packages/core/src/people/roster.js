import { foldText } from '../text/index.js';
import { searchEntries } from './rosterSearch.js';

// Above this many changes in a batch, one sort is cheaper than an insertion for each.
const MAX_INCREMENTAL_CHANGES = 200;

function createEntry(person) {
  const name = foldText(person.fullName).trim();
  // The id makes the key unique. The separator sorts before a space, so 'Ana' precedes 'Ana B'.
  return { sortKey: `${name}\u0001${person.id}`, name, person, keywords: null, phoneDigits: null };
}

function createSortedEntries(people) {
  const entriesBySortKey = new Map();
  for (const person of people) {
    if (person.deleted) continue;
    const entry = createEntry(person);
    entriesBySortKey.set(entry.sortKey, entry);
  }
  // Without a JIT, sorting strings natively is several times faster than calling a comparator.
  return [...entriesBySortKey.keys()].sort().map((sortKey) => entriesBySortKey.get(sortKey));
}

function findSortedIndex(entries, sortKey) {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (entries[middle].sortKey < sortKey) low = middle + 1;
    else high = middle;
  }
  return low;
}

function removePerson(entries, person) {
  const { sortKey } = createEntry(person);
  const index = findSortedIndex(entries, sortKey);
  if (entries[index]?.sortKey === sortKey) entries.splice(index, 1);
}

function upsertPerson(entries, person) {
  const entry = createEntry(person);
  const index = findSortedIndex(entries, entry.sortKey);
  entries.splice(index, entries[index]?.sortKey === entry.sortKey ? 1 : 0, entry);
}

function collectTags(entries) {
  const countsByTag = new Map();
  for (const { person } of entries) {
    for (const tag of person.tags) countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return [...countsByTag.keys()]
    .sort()
    .sort((first, second) => countsByTag.get(second) - countsByTag.get(first));
}

/**
 * Keeps the people who are not deleted sorted by name. `getPeople` returns an iterable of all
 * current records and is not called until the first query.
 */
export function createRoster(getPeople) {
  let entries = null;
  let tags = null;

  function getEntries() {
    entries ??= createSortedEntries(getPeople());
    return entries;
  }

  return {
    /** `changes` is `[{ previous, current }]`; either record can be absent. */
    applyChanges(changes) {
      tags = null;
      if (changes.length > MAX_INCREMENTAL_CHANGES) entries = null;
      if (!entries) return;
      for (const { previous, current } of changes) {
        if (previous) removePerson(entries, previous);
        if (current && !current.deleted) upsertPerson(entries, current);
      }
    },

    /** Returns the records of `kinds` (default: all) whose name, tags, e-mail or phone match `query`. */
    searchPeople({ query = '', kinds } = {}) {
      const candidates = kinds
        ? getEntries().filter(({ person }) => kinds.includes(person.kind))
        : getEntries();
      return searchEntries(candidates, query).map(({ person }) => person);
    },

    findPeopleByName(fullName) {
      const name = foldText(fullName).trim();
      const sortedEntries = getEntries();
      // The keys of this name sort before those of any longer name that starts with it.
      const startIndex = findSortedIndex(sortedEntries, name);
      const endIndex = findSortedIndex(sortedEntries, `${name} `);
      return sortedEntries.slice(startIndex, endIndex).map(({ person }) => person);
    },

    /** Returns the tags in use, most frequent first. */
    getTags() {
      tags ??= collectTags(getEntries());
      return tags;
    },
  };
}
