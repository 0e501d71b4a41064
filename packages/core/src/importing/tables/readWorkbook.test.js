import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorkbook, previewFile } from '../../../../../test/files/index.js';
import { readNumberFormats } from './numberFormats.js';

const SHARED_STRINGS = [
  '<si><t/></si>',
  '<si><r><t xml:space="preserve">黒田 </t></r><r><rPr><b/></rPr><t>芽衣</t></r><rPh><t>クロダ</t></rPh></si>',
  '<si><t>a_x000D_\nb &amp; &#128105;&#x1F527;</t></si>',
].join('');

for (const [description, xml, expected] of [
  ['rich text without its phonetic guide', '<c t="s"><v>1</v></c>', '黒田 芽衣'],
  ['escaped characters', '<c t="s"><v>2</v></c>', 'a\nb & 👩🔧'],
  ['the result of a formula', '<c t="str"><f>A1</f><v>text</v></c>', 'text'],
  ['a number without floating-point noise', '<c><v>1.7800000000000002</v></c>', '1.78'],
  ['the zero that a phone format adds', '<c s="2"><v>7700900123</v></c>', '07700 900123'],
  ['a percentage', '<c s="3"><v>0.175</v></c>', '17.5%'],
  ['a date with a time', '<c s="1"><v>36954.4375</v></c>', '2001-03-04 10:30'],
  ['a boolean with a namespace prefix', '<x:c r="B2" t="b"><x:v>1</x:v></x:c>', 'Yes'],
]) {
  test(`reads ${description}`, async () => {
    const workbook = createWorkbook(
      {
        Roster: [
          ['Name', 'Notes'],
          ['Zoë', { xml }],
        ],
      },
      SHARED_STRINGS,
    );
    assert.equal((await previewFile(workbook)).values[0].notes, expected);
  });
}

test('reads dates of the 1904 system', async () => {
  const styles = Buffer.from('<styleSheet><cellXfs><xf numFmtId="14"/></cellXfs></styleSheet>');
  const convertNumber = await readNumberFormats(styles, true);
  assert.equal(convertNumber(35_492, 0), '2001-03-04');
});

test('reads characters and entities across XML chunks', async () => {
  const rows = Array.from({ length: 500 }, (_, index) => [`Model ${index}`, '黒&'.repeat(200)]);
  const { values } = await previewFile(createWorkbook({ Roster: [['Name', 'Notes'], ...rows] }));
  assert.deepEqual(
    values.map(({ fullName, notes }) => [fullName, notes]),
    rows,
  );
});

test('reports a hidden sheet instead of adding it', async () => {
  const workbook = createWorkbook({
    Hidden: [['Name'], ['Former model']],
    Roster: [['Name'], ['Zoë']],
  });
  const { values, messages } = await previewFile(workbook);
  assert.equal(values.length, 1);
  assert.deepEqual(messages, ['warning, Sheet: Left out, because it is hidden.']);
});
