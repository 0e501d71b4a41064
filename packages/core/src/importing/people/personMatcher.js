import { mapInChunks } from '../../chunking/index.js';
import { findAvailableId, hashRecordId } from '../recordIds.js';
import { createIndexEntry, createPersonIndex } from './personIndex.js';

function getSimilarityWarning(index, entry) {
  const emailOwner = index.findByEmail(entry)?.person;
  if (emailOwner) return `Has the same e-mail as ${emailOwner.fullName}. Added as another person.`;
  if (!index.findByName(entry)) return undefined;
  return 'Someone here has this name, with other contact details. Added as another person.';
}

/**
 * Resolves to `matchPerson(values, position)`, to be called for each row in order. It returns
 * `{ duplicateOf }` with words for the user, or `{ id, warning }` for a new person.
 */
export async function createPersonMatcher(people, signal) {
  const agencyIndex = createPersonIndex();
  await mapInChunks(
    people.values(),
    (person) => person.deleted || agencyIndex.addEntry(createIndexEntry(person)),
    signal,
  );
  const fileIndex = createPersonIndex();
  const positionsById = new Map();
  // By name alone a person matches one row only, or a second Anna would be lost.
  const matchedIds = new Set();

  return function matchPerson(values, position) {
    const entry = { ...createIndexEntry(values), position };
    // A board can list two Annas with no contact details, so there every value tells rows apart.
    const hasContact = entry.keys.email || entry.keys.phone;
    const baseId = hashRecordId(JSON.stringify(hasContact ? Object.values(entry.keys) : values));
    const id = findAvailableId(baseId, (candidateId) => people.get(candidateId)?.deleted);
    const earlierPosition = positionsById.get(id) ?? fileIndex.findByContact(entry)?.position;
    if (earlierPosition) return { duplicateOf: `Same as ${earlierPosition.label}` };
    fileIndex.addEntry(entry);
    positionsById.set(id, position);

    const match =
      people.get(id) ??
      (agencyIndex.findByContact(entry) ?? agencyIndex.findCompatible(entry, matchedIds))?.person;
    if (match) {
      matchedIds.add(match.id);
      return { duplicateOf: `Matches ${match.fullName}, who stays unchanged` };
    }
    return { id, warning: getSimilarityWarning(agencyIndex, entry) };
  };
}
