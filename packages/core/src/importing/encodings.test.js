import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import fc from 'fast-check';
import { createCalendar, createCard, previewFile } from '../../../../test/files/index.js';

// [encoding, name, the name's bytes]
const ENCODED_NAMES = [
  ['windows-1252', 'Zoë Šaara', '5a6feb208a61617261'],
  ['windows-1250', 'Łukasz Wiśniewski', 'a3756b61737a2057699c6e696577736b69'],
  ['iso-8859-2', 'Łukasz Wiśniewski', 'a3756b61737a205769b66e696577736b69'],
  ['windows-1251', 'Наталья Иванова', 'cde0f2e0ebfcff20c8e2e0edeee2e0'],
  ['windows-1253', 'Ελένη Παππά', 'c5ebddede720d0e1f0f0dc'],
  ['windows-1254', 'Çağla Yıldız', 'c761f06c612059fd6c64fd7a'],
  ['macintosh', 'Zoë Müller', '5a6f91204d9f6c6c6572'],
  ['shift_jis', '能登 ソラ', '945c936f20835c8389'],
  ['gb18030', '刘雯', 'c1f5f6a9'],
  ['big5', '許瑋甯', 'b35cdeb3daac'],
  ['euc-kr', '정호연', 'c1a4c8a3bfac'],
];
const LETTERS_BY_ENCODING = {
  'windows-1252': 'aéëñøåßšž',
  'windows-1250': 'aéëłśčřőšž',
  'iso-8859-2': 'aéëłśčřőšž',
  'windows-1254': 'aéçğışöü',
  'windows-1257': 'aéāčėįšūž',
  macintosh: 'aéëñøåß',
};

const encodeBytes = (byteString) => Buffer.from(byteString, 'latin1');
const parseHex = (hex) => Buffer.from(hex, 'hex').toString('latin1');
const formatQuotedPrintable = (hex) => hex.toUpperCase().replace(/../g, '=$&');
const listNames = ({ values }) => values.map(({ fullName, title }) => fullName ?? title);

const FILE_BUILDERS = {
  CSV: (hex) => `Name\n${parseHex(hex)}`,
  vCard: (hex) => createCard('3.0', `FN:${parseHex(hex)}`),
  'quoted-printable vCard': (hex) =>
    createCard('2.1', `FN;QUOTED-PRINTABLE:${formatQuotedPrintable(hex)}`),
  calendar: (hex) => createCalendar([`SUMMARY:${parseHex(hex)}`, 'DTSTART;VALUE=DATE:20270610']),
};

/** Answers as a user would: with the first option whose sample words all occur in `names`. */
async function previewWithSpelling(bytes, names) {
  const [{ options }] = (await previewFile(bytes)).questions;
  const words = names.flatMap((name) => name.split(' '));
  const { value: encoding } = options.find(({ sample }) =>
    sample.split(', ').every((word) => words.includes(word)),
  );
  return previewFile(bytes, { encoding });
}

for (const [encoding, name, hex] of ENCODED_NAMES) {
  for (const [format, buildFile] of Object.entries(FILE_BUILDERS)) {
    test(`reads a ${format} in ${encoding} once its spelling is chosen`, async () => {
      const preview = await previewWithSpelling(encodeBytes(buildFile(hex)), [name]);
      assert.deepEqual([listNames(preview), preview.questions], [[name], []]);
    });
  }

  test(`reads a vCard that declares ${encoding} without a question`, async () => {
    const card = createCard('2.1', `FN;CHARSET=${encoding}:${parseHex(hex)}`);
    const preview = await previewFile(encodeBytes(card));
    assert.deepEqual([listNames(preview), preview.questions], [[name], []]);
  });
}

for (const [description, content] of [
  ['ASCII', 'Name\nZoe'],
  ['UTF-8', 'Name\nZoë'],
  ['UTF-8 with a character across the sniffed length', `Name\n${'ë'.repeat(2000)}`],
  ['UTF-16', Buffer.from('\ufeffName\nZoë', 'utf16le')],
]) {
  test(`asks nothing about ${description}`, async () => {
    assert.deepEqual((await previewFile(content)).questions, []);
  });
}

test('reads each of several joined vCards in the charset that it declares', async () => {
  const cards = ENCODED_NAMES.map(([encoding, , hex]) =>
    createCard('2.1', `FN;CHARSET=${encoding}:${parseHex(hex)}`),
  );
  const expected = new Set(ENCODED_NAMES.map(([, name]) => name));
  assert.deepEqual(new Set(listNames(await previewFile(encodeBytes(cards.join(''))))), expected);
});

test('reads a GB18030 card whose bytes are also valid UTF-8', async () => {
  const cards = ['c1f5f6a9', 'd2b6c4aa'].map(FILE_BUILDERS.vCard);
  const preview = await previewFile(encodeBytes(cards.join('')), { encoding: 'gb18030' });
  assert.deepEqual(listNames(preview), ['刘雯', '叶莫']);
});

test('joins a line that is folded inside a Shift-JIS character', async () => {
  const card = createCard('3.0', 'FN:\x83\r\n \x5c\x83\x89');
  assert.deepEqual(listNames(await previewWithSpelling(encodeBytes(card), ['ソラ'])), ['ソラ']);
});

test('an option whose sample is spelled right reads the whole file right', async () => {
  const rosterArbitrary = fc
    .constantFrom(...Object.entries(LETTERS_BY_ENCODING))
    .chain(([encoding, letters]) =>
      fc.record({
        encoding: fc.constant(encoding),
        names: fc.uniqueArray(
          fc.constantFrom(...letters).map((letter) => `N${letter}n${letters.indexOf(letter)}`),
          { minLength: 2, maxLength: 7 },
        ),
      }),
    );
  const property = fc.asyncProperty(rosterArbitrary, async ({ encoding, names }) => {
    const bytes = createSinglebyteEncoder(encoding)(['Name', ...names].join('\n'));
    assert.deepEqual(listNames(await previewWithSpelling(bytes, names)), names);
  });
  await fc.assert(property, { seed: 1250, numRuns: 200 });
});
