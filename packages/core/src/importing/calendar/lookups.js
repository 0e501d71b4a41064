import { mapInChunks } from '../../chunking/index.js';
import { appendValue } from '../../collections/index.js';
import { foldText } from '../../text/index.js';

/** Resolves to `findPerson({ id, name, email })`, which returns a person only if one alone fits. */
export async function createPersonFinder(people, signal) {
  const peopleByEmail = new Map();
  const peopleByName = new Map();
  function addPerson(person) {
    if (person.deleted) return;
    if (person.email) appendValue(peopleByEmail, person.email.toLowerCase(), person);
    appendValue(peopleByName, foldText(person.fullName), person);
  }
  await mapInChunks(people.values(), addPerson, signal);

  return function findPerson({ id, name, email }) {
    if (people.has(id) && !people.get(id).deleted) return people.get(id);
    const address = email?.toLowerCase();
    const emailOwners = peopleByEmail.get(address) ?? [];
    if (emailOwners.length === 1) return emailOwners[0];
    // Only Callboard's own export, which has ids, lists people without an address.
    const namesakes = (peopleByName.get(foldText(name)) ?? []).filter((person) =>
      address ? person.email?.toLowerCase() === address : id !== undefined,
    );
    return namesakes.length === 1 ? namesakes[0] : undefined;
  };
}

const padWords = (text) =>
  ` ${foldText(text)
    .replace(/[\s!-/:-@[\]–—]+/g, ' ')
    .trim()} `;

/** Returns `findType(text)`, which gives the type that `text` names first: Fitting in "Fitting for show". */
export function createTypeFinder(eventTypes) {
  const paddedNames = eventTypes.map((eventType) => padWords(eventType.name));
  return function findType(text) {
    const paddedText = padWords(text);
    const [firstMatch] = eventTypes
      .map((eventType, index) => ({ eventType, offset: paddedText.indexOf(paddedNames[index]) }))
      .filter(({ offset }) => offset >= 0)
      .sort(
        (first, second) =>
          first.offset - second.offset ||
          second.eventType.name.length - first.eventType.name.length,
      );
    return firstMatch?.eventType;
  };
}
