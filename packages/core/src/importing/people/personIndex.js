import { appendValue } from '../../collections/index.js';
import { containsName, getNameWords } from './joinName.js';

// The last digits are the same with and without a country code or trunk prefix.
const COMPARED_DIGIT_COUNT = 8;
// Bounds the work per row where a whole roster shares the agency's address.
const MAX_COMPARED_COUNT = 20;

function getKeys({ fullName, email, phone }) {
  return {
    name: getNameWords(fullName).sort().join(' '),
    email: email?.toLowerCase() ?? '',
    phone: phone?.replace(/\D/g, '').slice(-COMPARED_DIGIT_COUNT) ?? '',
  };
}

/** Returns `{ person, keys }`, the entry that a person index stores and looks up. */
export function createIndexEntry(person) {
  return { person, keys: getKeys(person) };
}

/** Finds people by name and contact details, in constant time per lookup. */
export function createPersonIndex() {
  const entriesByName = new Map();
  const entriesByEmail = new Map();
  const entriesByContact = new Map();
  const listContactKeys = ({ name, email, phone }) =>
    [email, phone].filter(Boolean).map((contact) => `${name}\n${contact}`);
  const listCandidates = (multimap, key) => multimap.get(key)?.slice(0, MAX_COMPARED_COUNT) ?? [];

  return {
    addEntry(entry) {
      appendValue(entriesByName, entry.keys.name, entry);
      if (entry.keys.email) appendValue(entriesByEmail, entry.keys.email, entry);
      listContactKeys(entry.keys).forEach((key) => entriesByContact.set(key, entry));
    },

    /** The same e-mail or phone is not enough, since siblings share a parent's. */
    findByContact({ person, keys }) {
      return (
        listContactKeys(keys)
          .map((key) => entriesByContact.get(key))
          .find(Boolean) ??
        listCandidates(entriesByEmail, keys.email).find(
          ({ person: { fullName } }) =>
            containsName(fullName, person.fullName) || containsName(person.fullName, fullName),
        )
      );
    },

    /** Finds a namesake whose e-mail and phone, where both have one, do not differ. */
    findCompatible({ keys }, excludedIds) {
      return listCandidates(entriesByName, keys.name).find(
        (other) =>
          !excludedIds.has(other.person.id) &&
          ['email', 'phone'].every(
            (key) => !keys[key] || !other.keys[key] || keys[key] === other.keys[key],
          ),
      );
    },

    findByName: ({ keys }) => entriesByName.get(keys.name)?.[0],
    findByEmail: ({ keys }) => entriesByEmail.get(keys.email)?.[0],
  };
}
