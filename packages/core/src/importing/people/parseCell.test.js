import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewFile } from '../../../../../test/files/index.js';

const fieldDefs = [
  { id: 'born', name: 'Born', type: 'date' },
  { id: 'rate', name: 'Rate', type: 'number' },
  { id: 'visa', name: 'Visa', type: 'bool' },
  { id: 'city', name: 'City', type: 'select', options: ['Milan', 'Paris'] },
];

function previewColumn(heading, cells, answers) {
  const rows = cells.map((cell, index) => `Model ${index}\t${cell}`);
  return previewFile([`Name\t${heading}`, ...rows].join('\n'), { fieldDefs, choices: { answers } });
}

const listValues = ({ values }) =>
  values.flatMap(({ sizes, custom, phone, email }) =>
    [...Object.values(sizes), ...Object.values(custom), phone, email].filter(
      (value) => value !== null,
    ),
  );

for (const [heading, cells, expected] of [
  [
    'Height',
    ['178', '177,5 cm', '1.78', '1,78 m', `5'10"`, '5 ft 10.5', '１７８'],
    [178, 177.5, 178, 178, 177.8, 179.07, 178],
  ],
  ['Height', [`178 / 5'10"`, `178cm/5'10"`, `5'10" (178)`], [178, 178, 177.8]],
  ['Height', ['n/a', '-'], []],
  ['Waist', ['61', '32 in', '24½"'], [61, 81.28, 62.23]],
  ['Waist (in)', ['32', '24 1/2'], [81.28, 62.23]],
  ['waist_cm', ['48'], [48]],
  ['Measurements', ['82-61-89', '32/24/35 in'], [82, 61, 89, 81.28, 60.96, 88.9]],
  ['Shoes', ['39,5', 'EU 40'], [39.5, 40]],
  [
    'Born',
    ['2001-03-04', '2001/3/4', '04 Mar 2001', 'March 4th, 2001', '04-Mar-01', '36954', '20010304'],
    Array(7).fill('2001-03-04'),
  ],
  ['Born', ['03/04/2001', '24/12/99'], ['2001-04-03', '1999-12-24']],
  ['Born', ['03/04/2001', '12/24/1965 0:00'], ['2001-03-04', '1965-12-24']],
  ['Rate', ['250', '€1,250.50', '1 250,5'], [250, 1250.5, 1250.5]],
  ['Rate', ['1.250', '99,5'], [1250, 99.5]],
  ['Visa', ['Yes', 'FALSE', 'x'], [true, false, true]],
  ['Phone', ['\u202a+39 055 1\u202c', '0048 1'], ['+39 055 1', '0048 1']],
  [
    'Email',
    ['Zoë <zoe@example.com>', 'mailto:a@example.com'],
    ['zoe@example.com', 'a@example.com'],
  ],
]) {
  test(`reads ${heading} ${cells.join(' | ')} without asking`, async () => {
    const preview = await previewColumn(heading, cells);
    assert.deepEqual(listValues(preview), expected);
    assert.deepEqual([...preview.questions, ...preview.messages], []);
  });
}

for (const [heading, cells, answer, expected] of [
  ['Waist', ['32', '24', '61'], 'imperial', [81.28, 60.96, 61]],
  ['Waist', ['48', '50'], 'metric', [48, 50]],
  ['Height', ['5.9', '5.10'], 'feetAndInches', [175.26, 177.8]],
  ['Height', ['5.5'], 'decimalFeet', [167.64]],
  ['Shoe', ['6', 'UK 7.5', '39'], 'ukWomen', [39, 40.5, 39]],
  ['Born', ['03/04/2001', '05/06/2002'], 'dayFirst', ['2001-04-03', '2002-06-05']],
  ['Born', ['03/04/2001', '05/06/2002'], 'monthFirst', ['2001-03-04', '2002-05-06']],
  ['Rate', ['1.250', '2.500'], 'decimalComma', [1250, 2500]],
  ['Rate', ['1.250'], 'decimalPoint', [1.25]],
]) {
  test(`asks once about ${heading} ${cells.join(' | ')} and applies ${answer}`, async () => {
    const { questions } = await previewColumn(heading, cells);
    assert.equal(questions.length, 1);
    assert.deepEqual(
      listValues(await previewColumn(heading, cells, { [questions[0].id]: answer })),
      expected,
    );
  });
}

test('does not guess an unanswered value', async () => {
  const { values } = await previewColumn('Waist', ['32']);
  assert.deepEqual([values[0].sizes, values[0].notes], [{}, 'Waist: 32']);
});

for (const [heading, cell] of [
  ['Height', 'about 178'],
  ['Height', '1780'],
  ['Height', '#REF!'],
  ['Phone', '3.9055E+11'],
  ['Email', 'zoe lund@example.com'],
  ['Born', '30/02/2001'],
  ['Born', '03/04'],
  ['Rate', 'abc'],
  ['Visa', 'maybe'],
  ['City', 'Rome'],
]) {
  test(`reports ${heading} ${cell} and keeps it in the notes`, async () => {
    const preview = await previewColumn(heading, [cell]);
    assert.deepEqual(listValues(preview), []);
    assert.equal(preview.values[0].notes, `${heading}: ${cell}`);
    assert.match(preview.messages[0], /^warning, Row 2: .* Kept in the notes\.$/);
  });
}
