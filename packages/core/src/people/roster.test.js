import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PERSON_KINDS, withDefaults } from '../records/index.js';
import { createRoster } from './index.js';

function createPerson(fullName, values) {
  return withDefaults('people', { id: fullName, fullName, deleted: false, ...values });
}

const PEOPLE = [
  createPerson('Søren Holm', { tags: ['Men'], phone: '+44 7700 900123' }),
  createPerson('Łukasz Nowak', { kind: 'staff', email: 'desk@example.com' }),
  createPerson('Álvaro Ruiz', { tags: ['Men', 'New faces'] }),
  createPerson('Diana O’Brien', { tags: ['Women'] }),
  createPerson('Zoë Anand', { kind: 'client' }),
  createPerson('Anabel Deleted', { deleted: true, tags: ['Archive'] }),
];

function searchNames(filter) {
  return createRoster(() => PEOPLE)
    .searchPeople(filter)
    .map(({ fullName }) => fullName);
}

for (const [query, expectedNames] of [
  ['alvaro', ['Álvaro Ruiz']],
  ['lukasz', ['Łukasz Nowak']],
  ['soren', ['Søren Holm']],
  ['  HOLM sø ', ['Søren Holm']],
  ["o'brien", ['Diana O’Brien']],
  ['obrien', ['Diana O’Brien']],
  ['men', ['Álvaro Ruiz', 'Søren Holm']],
  ['desk@', ['Łukasz Nowak']],
  ['07700 900', ['Søren Holm']],
  ['.*', []],
]) {
  test(`searches for "${query}"`, () => assert.deepEqual(searchNames({ query }), expectedNames));
}

test('ranks a match at the start of a word before a match inside one', () => {
  assert.deepEqual(searchNames({ query: 'ana' }), ['Zoë Anand', 'Diana O’Brien']);
});

test('ranks by every term of the query', () => {
  const [abbott, berg] = ['Anna Abbott', 'Anna Berg'].map((name) => createPerson(name));
  assert.deepEqual(createRoster(() => [abbott, berg]).searchPeople({ query: 'anna b' }), [
    berg,
    abbott,
  ]);
});

test('filters by kind', () => {
  assert.deepEqual(searchNames({ kinds: ['staff', 'client'] }), ['Łukasz Nowak', 'Zoë Anand']);
});

test('lists the tags in use, most frequent first', () => {
  assert.deepEqual(createRoster(() => PEOPLE).getTags(), ['Men', 'New faces', 'Women']);
});

test('finds namesakes but not longer names', () => {
  const people = ['Ana', 'ÁNA', 'Ana B', 'Anabel'].map((name) => createPerson(name));
  assert.deepEqual(createRoster(() => people).findPeopleByName('ana '), people.slice(0, 2));
});

test('does not read the records before the first query', (context) => {
  const getPeople = context.mock.fn(() => PEOPLE);
  createRoster(getPeople).applyChanges([{ current: PEOPLE[0] }]);
  assert.equal(getPeople.mock.callCount(), 0);
});

test('stays in collation order through any sequence of changes', () => {
  const collator = new Intl.Collator('en', { sensitivity: 'base' });
  const valuesArbitrary = fc.record({
    fullName: fc.constantFrom('Ana', 'ana', 'Ána B', 'Anabel', 'Łucja', 'Lucy', 'Øyvind', 'Zoë'),
    kind: fc.constantFrom(...PERSON_KINDS),
    deleted: fc.boolean(),
  });
  const changeArbitrary = fc.tuple(fc.constantFrom(...'abcdef'), fc.option(valuesArbitrary));
  fc.assert(
    fc.property(fc.array(changeArbitrary, { maxLength: 40, size: 'max' }), (changes) => {
      const records = new Map();
      const roster = createRoster(() => records.values());
      for (const [id, values] of changes) {
        const previous = records.get(id);
        if (values) records.set(id, createPerson(values.fullName, { ...values, id }));
        else records.delete(id);
        roster.applyChanges([{ previous, current: records.get(id) }]);

        const expected = [...records.values()]
          .filter(({ deleted }) => !deleted)
          .sort(
            (first, second) =>
              collator.compare(first.fullName, second.fullName) ||
              collator.compare(first.id, second.id),
          );
        assert.deepEqual(roster.searchPeople(), expected);
      }
    }),
    { seed: 1 },
  );
});

test('includes a bulk import that arrives after the first query', () => {
  const people = [];
  const roster = createRoster(() => people);
  roster.searchPeople();
  people.push(...Array.from({ length: 500 }, (_, index) => createPerson(`Person ${index}`)));
  roster.applyChanges(people.map((current) => ({ current })));
  assert.equal(roster.searchPeople().length, 500);
});
