import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCard, previewFile } from '../../../../../test/files/index.js';

const readPerson = async (content, options) => (await previewFile(content, options)).values[0];
const encodeBytes = (byteString) => Buffer.from(byteString, 'latin1');

for (const [description, content, expected = 'Zoë'] of [
  [
    'quoted-printable with a soft break',
    createCard('2.1', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=5A=6F=C3=', '=AB'),
  ],
  ['quoted-printable in Windows-1252', createCard('2.1', 'FN;QUOTED-PRINTABLE:Zo=EB')],
  [
    'a declared code page',
    encodeBytes(createCard('2.1', 'FN;CHARSET=Windows-1250:\xa3ukasz')),
    'Łukasz',
  ],
  ['a fold inside a character', encodeBytes(createCard('3.0', 'FN:Zo\xc3', ' \xab'))],
  ['UTF-16', Buffer.from(`\ufeff${createCard('3.0', 'FN:Zoë')}`, 'utf16le')],
  ['CR CR LF line ends', createCard('3.0', 'FN:Z', ' oë').replaceAll('\r', '\r\r')],
  ['name parts only', createCard('2.1', 'N:Lund;Zoë;Maria;Dr;'), 'Dr Zoë Maria Lund'],
  ['a company only', createCard('3.0', 'N:;;;;', 'FN:', 'ORG:Harbor\\, Vale;'), 'Harbor, Vale'],
]) {
  test(`reads the name of a card with ${description}`, async () => {
    assert.equal((await readPerson(content)).fullName, expected);
  });
}

for (const [version, lines] of [
  ['2.1', ['TEL;WORK;FAX:1', 'TEL;HOME:2', 'TEL;CELL:+03']],
  ['3.0', ['TEL;type=CELL:1', 'item1.TEL;type=pref;type=VOICE:+03']],
  ['4.0', ['TEL;VALUE=uri;TYPE="voice,cell":tel:1', 'TEL;VALUE=uri;PREF=1:tel:+03']],
]) {
  test(`takes the preferred or mobile number of vCard ${version}`, async () => {
    assert.equal((await readPerson(createCard(version, 'FN:Zoë', lines))).phone, '+03');
  });
}

test('keeps properties without a field in the notes', async () => {
  const card = createCard(
    '4.0',
    'FN:Zoë',
    'ADR;GEO="geo:1,2";LABEL="a;b;c";TYPE=home:;;1 Dock Rd;Milan;;;',
    'item1.URL:http\\://example.com',
    'item1.X-ABLabel:_$!<HomePage>!$_',
    'NOTE:Tea\\; no milk\\nLate',
    'REV:20270101T000000Z',
  );
  const expected =
    'Tea; no milk\nLate\nAddress (home): 1 Dock Rd, Milan\nWebsite (HomePage): http://example.com';
  assert.equal((await readPerson(card)).notes, expected);
});

test('puts a birthday in the custom field of that name', async () => {
  const fieldDefs = [{ id: 'birthday', name: 'Birthday', type: 'date' }];
  const { custom } = await readPerson(createCard('2.1', 'FN:Zoë', 'BDAY:20010304'), { fieldDefs });
  assert.deepEqual(custom, { birthday: '2001-03-04' });
});

test('reports nameless and truncated cards and reads the others', async () => {
  const content = `${createCard('2.1', 'EMAIL:a@example.com')}${createCard('3.0', 'FN:Zoë')}BEGIN:VCARD\r\nFN:An`;
  const { values, messages } = await previewFile(content);
  assert.equal(values.length, 1);
  assert.deepEqual(messages, [
    'error, Card 1: Has no name.',
    'error, Card 3: This card is cut off before its end.',
  ]);
});

test('says that photos are left out', async () => {
  const { values, messages } = await previewFile(
    createCard('2.1', 'PHOTO;ENCODING=BASE64;JPEG:/9j/', ' 4AA=', '', 'FN:Zoë'),
  );
  assert.equal(values[0].notes, '');
  assert.match(messages[0], /photos are not imported/);
});
