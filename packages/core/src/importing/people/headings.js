import { CUSTOM_HEADING_SUFFIX, isBuiltInHeading } from '../../exporting/index.js';
import { foldText } from '../../text/index.js';
import { NAME_TARGETS } from './joinName.js';

const MAX_HEADING_LENGTH = 80;
const UNIT = '(size)?(in)?(cms?|centimet(re|er)s|mm|m|in|ins|inch(es)?|ft|feet|ftin|eur?|uk|us)?';
const NUMBER_SUFFIX = '(number|no|nr|nummer)?\\d?(value)?';

/**
 * Patterns over headings without case, accents, spaces and punctuation. Where several columns have
 * one target, a row takes its value from the column whose pattern comes first.
 */
const HEADING_RULES = [
  [
    'fullName',
    '(full|display|complete)?names?|nome?|nombre|naam|namn|navn|nomcomplet|nombrecompleto|nomecompleto|nomee?cognome|name(and)?surname|first(and)?lastname|имя|фио|姓名|氏名|名前|이름',
  ],
  [
    'fullName',
    '(model|talent|artist|contact|person|staff)s?(full)?name|model|talent|artist|person',
  ],
  ['fullName', 'contactperson|models|talents'],
  ['firstName', '(first|given|fore|christian|f)names?|first|prenom|vorname|voornaam|fornamn|imie'],
  ['middleName', '(middle|additional)names?|middle|weiterevornamen'],
  [
    'lastName',
    '(last|family|sur|second|l)names?|last|nomdefamille|nachname|familienname|cognome|apellidos?|sobrenome|achternaam|efternamn|nazwisko',
  ],
  [
    'company',
    '(company|organi[sz]ation\\d?|business|brand|clients?)(name)?|firma|societe|azienda|empresa',
  ],
  ['kind', 'kind|(person|contact)?type|category|role|tipo|typ'],
  [
    'phone',
    `(mobile?|cell(ular)?|mob)(phone|telefon)?${NUMBER_SUFFIX}|handy|portable|cellulare|movil|celular`,
  ],
  [
    'phone',
    `(primary|main|contact)?(phone|tel|telephone|telefon[oe]?|telefoon)${NUMBER_SUFFIX}|contact(number|no)`,
  ],
  ['phone', `(business|work|home|other|office|companymain)(phone|tel)${NUMBER_SUFFIX}|whatsapp`],
  [
    'email',
    '(primary|contact|work|home|personal)?e?mail\\d?(address|adresse|value)?|adressee?mail|courriel|correo(electronico)?',
  ],
  ['tags', 'tags?|boards?|divisions?|labels|groups?|groupmembership|categories'],
  ['height_cm', `(height|ht|altezza|altura|estatura|hauteur|(korper)?grosse|lengte|wzrost)${UNIT}`],
  ['bust_cm', `(bust|bustchest|seno|busto|poitrine|oberweite)${UNIT}`],
  ['chest_cm', `(chest|chestbust|torace|pecho|brust)${UNIT}`],
  ['waist_cm', `(waist|vita|cintura|tourdetaille)${UNIT}`],
  ['hips_cm', `(hips?|fianchi|caderas?|hanches|hufte)${UNIT}`],
  ['collar_cm', `(collar|neck)${UNIT}`],
  ['inseam_cm', `(inseam|insideleg)${UNIT}`],
  ['measurements', `(measurements|bwh|bustwaisthips?|misure|medidas|mensurations)${UNIT}`],
  [
    'shoe_eu',
    `(eu|uk|us)?(shoes?|scarpe|zapatos?|calzado|pointure|chaussures|schuhe?(grosse)?)${UNIT}`,
  ],
  ['dress', `(dress|taglia|talla|konfektion(sgrosse)?)${UNIT}`],
  ['suit', `(suit|jacket)${UNIT}`],
  ['hair', 'hair(colou?r)?|capelli|cheveux|haare|haarfarbe|pelo|cabello'],
  ['eyes', 'eyes?(colou?r)?|occhi|yeux|augen(farbe)?|ojos'],
  ['notes', 'notes?|comments?|remarks?|notas|notizen|bemerkungen|commentaires?'],
  // Google and Outlook describe each phone number and address in a column of its own.
  ['ignored', '(e?mail|phone|address|website)\\d?(label|type|displayname)'],
].map(([target, source], rank) => ({ target, rank, pattern: new RegExp(`^(${source})$`) }));

const UNMATCHED = { target: 'unmatched', rank: HEADING_RULES.length };

const getHeadingKey = (heading) =>
  foldText(heading)
    .normalize('NFC')
    .replace(/[\s!-/:-@[-`{-~]/g, '');
const removeBrackets = (heading) => heading.replace(/\(.*\)|\[.*\]/g, '');

/** Returns `{ target, rank }`, or undefined. */
export function matchBuiltInHeading(heading) {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  const findRule = (key) => HEADING_RULES.find(({ pattern }) => pattern.test(key));
  // "Phone (mobile)" is a phone number, but "Phone (mother)" is someone else's.
  const unqualified = heading.replace(/[([](mobile|cell|work|home|optional|required)[)\]]/i, '');
  return findRule(getHeadingKey(unqualified));
}

export function isNameHeading(heading) {
  return NAME_TARGETS.includes(matchBuiltInHeading(heading)?.target);
}

export const getCustomTarget = (fieldDef) => `custom.${fieldDef.id}`;

/** Returns `{ target, rank }`. A custom field wins over a synonym of a built-in field. */
export function matchHeading(heading, fieldDefs) {
  const builtInMatch = matchBuiltInHeading(heading);
  if (isBuiltInHeading(heading)) return builtInMatch;
  const findFieldDef = (name, getKey) =>
    getKey(name) && fieldDefs.find((fieldDef) => getKey(fieldDef.name) === getKey(name));
  const fieldDef =
    findFieldDef(heading, foldText) ||
    findFieldDef(heading.replace(CUSTOM_HEADING_SUFFIX, ''), getHeadingKey) ||
    (!builtInMatch && findFieldDef(removeBrackets(heading), getHeadingKey));
  return fieldDef ? { target: getCustomTarget(fieldDef), rank: 0 } : (builtInMatch ?? UNMATCHED);
}
