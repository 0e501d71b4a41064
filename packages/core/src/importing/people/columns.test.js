import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewFile } from '../../../../../test/files/index.js';

/** Returns a CSV with all of `headings` and one row, which has `cellsByHeading`. */
function createCsv(headings, cellsByHeading) {
  const cells = headings.split(',').map((heading) => `"${cellsByHeading[heading] ?? ''}"`);
  return `${headings}\r\n${cells.join(',')}\r\n`;
}

async function readContact(content, options) {
  const { values } = await previewFile(content, options);
  const { fullName, phone, email, tags, notes } = values[0];
  return { fullName, phone, email, tags, notes };
}

test('reads the columns of Google Contacts', async () => {
  const csv = createCsv(
    'First Name,Middle Name,Last Name,Phonetic First Name,Phonetic Middle Name,Phonetic Last Name,Name Prefix,Name Suffix,Nickname,File As,Organization Name,Organization Title,Organization Department,Birthday,Notes,Photo,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
    {
      'First Name': 'Zoë',
      'Middle Name': 'Maria',
      'Last Name': 'Lund',
      'Organization Name': 'North',
      Labels: 'Women ::: New faces ::: * myContacts',
      'E-mail 1 - Label': '* Home',
      'E-mail 1 - Value': 'zoe@example.com ::: z@example.org',
      'Phone 1 - Label': 'Mobile',
      'Phone 1 - Value': '+39 055 123456',
      'Phone 2 - Value': '055 1',
    },
  );
  assert.deepEqual(await readContact(csv), {
    fullName: 'Zoë Maria Lund',
    phone: '+39 055 123456',
    email: 'zoe@example.com',
    tags: ['Women', 'New faces'],
    notes:
      'Organization Name: North\nE-mail 1 - Value: zoe@example.com ::: z@example.org\nPhone 2 - Value: 055 1',
  });
});

test('reads the older columns of Google Contacts', async () => {
  const csv = createCsv(
    'Name,Given Name,Additional Name,Family Name,Yomi Name,Name Prefix,Initials,Nickname,Short Name,Maiden Name,Birthday,Gender,Sensitivity,Priority,Notes,Group Membership,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Organization 1 - Name',
    {
      Name: 'Zoë Lund',
      'Given Name': 'Zoë',
      'Family Name': 'Lund',
      'Group Membership': '* My Contacts ::: * Starred',
      'E-mail 1 - Type': '* ',
      'E-mail 1 - Value': 'zoe@example.com',
      'Phone 1 - Type': 'Mobile',
      'Phone 1 - Value': '0551',
    },
  );
  assert.deepEqual(await readContact(csv), {
    fullName: 'Zoë Lund',
    phone: '0551',
    email: 'zoe@example.com',
    tags: [],
    notes: '',
  });
});

test('reads the columns of Outlook without its default values', async () => {
  const csv = createCsv(
    "Title,First Name,Middle Name,Last Name,Suffix,Company,Department,Job Title,Business Street,Assistant's Phone,Business Fax,Business Phone,Business Phone 2,Company Main Phone,Home Phone,Mobile Phone,Pager,Primary Phone,Anniversary,Assistant's Name,Birthday,Categories,E-mail Address,E-mail Type,E-mail Display Name,E-mail 2 Address,Gender,Manager's Name,Notes,Priority,Private,Sensitivity,Web Page",
    {
      'First Name': 'Zoë',
      'Last Name': 'Lund',
      'Business Fax': '011',
      'Business Phone': '022',
      'Mobile Phone': '033',
      Anniversary: '0/0/00',
      Birthday: '0/0/00',
      Categories: 'Women;Curve',
      'E-mail Address': 'zoe@example.com',
      'E-mail Type': 'SMTP',
      'E-mail Display Name': 'Zoë Lund (zoe@example.com)',
      Gender: 'Unspecified',
      Notes: 'Likes tea',
      Priority: 'Normal',
      Private: 'False',
      Sensitivity: 'Normal',
    },
  );
  assert.deepEqual(await readContact(csv), {
    fullName: 'Zoë Lund',
    phone: '033',
    email: 'zoe@example.com',
    tags: ['Women', 'Curve'],
    notes: 'Likes tea\nBusiness Fax: 011\nBusiness Phone: 022',
  });
});

for (const csv of [
  'Last name,First name\nLund,Zoë',
  'first_name,lastName\nZoë,Lund',
  'Name,Surname\nZoë,Lund',
  'Name,Surname\nZoë Lund,Lund',
  'Nom;Prénom\nLund;Zoë',
  'Client,First name,Last name\nHarbor,Zoë,Lund',
  'Model,Agent\nZoë Lund,Alex',
]) {
  test(`joins the name in ${JSON.stringify(csv)}`, async () => {
    assert.equal((await readContact(csv)).fullName, 'Zoë Lund');
  });
}

test('adds a company without a contact name as a client', async () => {
  const { values } = await previewFile('First Name,Company\n,Harbor & Vale');
  assert.deepEqual([values[0].fullName, values[0].kind], ['Harbor & Vale', 'client']);
});

test('keeps an unknown column in the notes', async () => {
  const { phone, notes } = await readContact('Name,Phone (mother),Notes\nZoë,0551,Likes tea');
  assert.deepEqual([phone, notes], [null, 'Likes tea\nPhone (mother): 0551']);
});

test('applies corrected columns', async () => {
  const choices = { targets: { 1: 'phone', 2: 'ignored' } };
  const { phone, notes } = await readContact('Name,Reach on,Row id\nZoë,0551,17', { choices });
  assert.deepEqual([phone, notes], ['0551', '']);
});

test('prefers a custom field to a synonym of a built-in field', async () => {
  const fieldDefs = [{ id: 'board', name: 'Board', type: 'select', options: ['Women'] }];
  const { values } = await previewFile('Name,BOARD\nZoë,women', { fieldDefs });
  assert.deepEqual([values[0].custom, values[0].tags], [{ board: 'Women' }, []]);
});

test('says when no column holds names', async () => {
  const { messages } = await previewFile('Phone,Height\n0551,178');
  assert.match(messages[0], /error, File: No column is set to Name/);
});
