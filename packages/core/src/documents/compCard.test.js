import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withDefaults } from '../records/index.js';
import { buildCompCard, renderCompCards } from './index.js';

const amara = withDefaults('people', {
  fullName: 'Amara Okafor',
  phone: 'PRIVATE phone',
  email: 'PRIVATE@example.com',
  notes: 'PRIVATE notes',
  tags: ['PRIVATE tag'],
  custom: { rate: 'PRIVATE rate' },
  sizes: { height_cm: 178 },
  photoKeys: ['1', '2', '3', '4', '5', '6'],
  coverPhotoKey: '6',
});
const ALL_PHOTO_URLS = new Map(amara.photoKeys.map((key) => [key, `photo-${key}`]));

function renderPeople(people, { agencyName = 'North', urlsByPhotoKey = ALL_PHOTO_URLS } = {}) {
  const cards = people.map((person) => buildCompCard(person, 'metric'));
  return renderCompCards({ agencyName, cards, urlsByPhotoKey }).html;
}

const listImageSources = (html) =>
  [...html.matchAll(/<img src="(.*?)"/g)].map(([, source]) => source);

test('a package carries no contact details, notes, tags or custom values', () => {
  assert.doesNotMatch(renderPeople([amara, amara]), /PRIVATE/);
});

test('a card shows lengths in both units', () => {
  assert.match(renderPeople([amara]), /178 cm <small>5&#39;10&quot;/);
});

test('a card shows the cover and the next four photos', () => {
  assert.deepEqual(listImageSources(renderPeople([amara])), [
    'photo-6',
    'photo-1',
    'photo-2',
    'photo-3',
    'photo-4',
  ]);
});

test('a photo that did not load is left out', () => {
  const html = renderPeople([amara], { urlsByPhotoKey: new Map([['2', 'photo-2']]) });
  assert.deepEqual(listImageSources(html), ['photo-2']);
});

test('a package has an overview page for every ten cards', () => {
  const pageCounts = [1, 2, 10, 11].map(
    (cardCount) => renderPeople(Array(cardCount).fill(amara)).match(/<section/g).length,
  );
  assert.deepEqual(pageCounts, [1, 3, 11, 13]);
});

test('markup in names, sizes and URLs stays text', () => {
  const text = '"><em>A & B</em>';
  const person = { ...amara, fullName: text, sizes: { hair: text } };
  const html = renderPeople([person, person], {
    agencyName: text,
    urlsByPhotoKey: new Map([['6', text]]),
  });
  assert.doesNotMatch(html, /<em>/);
  assert.match(html, /&quot;&gt;&lt;em&gt;A &amp; B/);
});
