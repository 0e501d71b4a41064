import { mapInChunks } from '../../chunking/index.js';
import { formatTags, HEADING_PARAMETER, PERSON_FIELD_PROPERTY } from '../../exporting/index.js';
import { formatCount } from '../../text/index.js';
import { splitComponents } from '../components.js';
import { checkRecordCount } from '../limits.js';
import { createError, createPosition, createWarning, FILE_POSITION } from '../problems.js';
import { parseCardProperties } from './cardProperties.js';

/** Properties about the card or its app, and the formatted copy of an address. */
const BOOKKEEPING_PROPERTY =
  /^(version|prodid|uid|rev|class|kind|profile|source|label|mailer|sort-string|clientpidmap|x-ab(label|adr|uid|showas)|x-(ms-ol|apple|image|addressing|shared-photo).*|vnd-.*)$/;
const HEADINGS = new Map([
  ['adr', 'Address'],
  ['bday', 'Birthday'],
  ['email', 'E-mail'],
  ['fn', 'Name'],
  ['impp', 'Messaging'],
  ['org', 'Company'],
  ['role', 'Job role'],
  ['tel', 'Phone'],
  ['title', 'Job title'],
  ['url', 'Website'],
  ['x-abdate', 'Date'],
  ['x-abrelatednames', 'Related person'],
  ['x-ms-imaddress', 'Messaging'],
  ['x-socialprofile', 'Social profile'],
]);
const UNINFORMATIVE_TYPE = /^(pref|voice|internet|quoted-printable|8bit|)$/;

function getHeading({ name, types, parameters }, labelsByGroup) {
  const words = name.replace(/^x-(ms-)?/, '').replaceAll('-', ' ');
  const heading = HEADINGS.get(name) ?? words.charAt(0).toUpperCase() + words.slice(1);
  const label =
    labelsByGroup.get(parameters.group) ??
    types.filter((type) => !UNINFORMATIVE_TYPE.test(type)).join(' ');
  return label ? `${heading} (${label})` : heading;
}

/** The preferred number or address comes first, then a mobile number. */
function getContactRank({ types, parameters }) {
  if (types.includes('pref') || parameters.pref === '1') return 0;
  return types.includes('cell') || types.includes('iphone') ? 1 : 2;
}

/** Lists `{ heading, text, target, rank }`. A field without a target is matched by its heading. */
function listFields(property, labelsByGroup) {
  const { name, parts, types, parameters } = property;
  const heading = getHeading(property, labelsByGroup);
  const text = parts.filter(Boolean).join(', ');
  const createField = (target, overrides) => ({ heading, text, target, rank: 0, ...overrides });
  switch (name) {
    case 'fn':
      return createField('fullName');
    case 'n': {
      const [family, given, additional, prefix, suffix] = parts;
      const names = [prefix, given, additional, family, suffix].filter(Boolean);
      return createField('fullName', {
        heading: 'Name',
        text: names.join(' ').replaceAll(',', ' '),
        rank: 1,
      });
    }
    case 'tel':
      if (types.includes('fax') || types.includes('pager')) return createField('unmatched');
      return createField('phone', { rank: getContactRank(property) });
    case 'email':
      return createField('email', { rank: getContactRank(property) });
    case 'org':
      return createField('company');
    case 'note':
      return createField('notes');
    case 'categories':
      return createField('tags', { text: formatTags(parts) });
    case 'url':
      // Apple and Google escape the colon, which the standard does not.
      return { heading, text: text.replaceAll('\\:', ':') };
    case PERSON_FIELD_PROPERTY:
      return { heading: parameters[HEADING_PARAMETER] ?? heading, text };
    default:
      return { heading, text };
  }
}

function readCard(cardText, decodeText) {
  const properties = parseCardProperties(cardText, decodeText);
  // Apple names a property with an X-ABLabel in the same group, such as _$!<HomePage>!$_.
  const labelsByGroup = new Map(
    properties
      .filter(({ name, parameters }) => name === 'x-ablabel' && parameters.group)
      .map(({ parameters, parts }) => [parameters.group, parts[0].replace(/^_\$!<|>!\$_$/g, '')]),
  );
  const fields = properties
    .filter(({ name }) => !BOOKKEEPING_PROPERTY.test(name))
    .flatMap((property) => listFields(property, labelsByGroup))
    .filter(({ text }) => text !== '');
  return { fields, hasPhoto: properties.some(({ name }) => name === 'photo') };
}

/** Resolves to the source for a file of vCards, whose lines end in LF. */
export async function readCards(text, decodeText) {
  const cardTexts = await mapInChunks(splitComponents(text, 'VCARD'), (cardText, index) => {
    checkRecordCount(index + 1);
    return cardText;
  });
  const cards = [];
  const problems = [];
  await mapInChunks(cardTexts, (cardText, index) => {
    const position = createPosition('Card', index + 1);
    if (cardText === null) {
      problems.push(createError(position, '', 'This card is cut off before its end.'));
      return;
    }
    try {
      cards.push({ position, ...readCard(cardText, decodeText) });
    } catch {
      problems.push(createError(position, '', 'This card is damaged or in an unknown encoding.'));
    }
  });
  const photoCount = cards.filter(({ hasPhoto }) => hasPhoto).length;
  if (photoCount > 0) {
    const message = `Contact photos are not imported (${formatCount(photoCount, 'photo')}).`;
    problems.push(createWarning(FILE_POSITION, '', message));
  }
  return { type: 'cards', collection: 'people', cards, problems };
}
