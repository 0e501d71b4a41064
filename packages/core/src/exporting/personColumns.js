import { selectFieldDefs } from '../customFields/index.js';
import { PERSON_KIND_LABELS } from '../records/index.js';
import { isLengthSize, SIZE_DEFINITIONS } from '../sizes/index.js';
import { foldText } from '../text/index.js';
import { CUSTOM_HEADING_SUFFIX } from './extensions.js';

const quoteTag = (tag) => (/[,;|"]|:::/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag);

export function formatTags(tags) {
  return tags.map(quoteTag).join(', ');
}

/** `hasCardProperty` marks the columns that vCard has a standard property for. */
const CONTACT_COLUMNS = [
  { heading: 'Name', hasCardProperty: true, getText: (person) => person.fullName },
  { heading: 'Kind', getText: (person) => PERSON_KIND_LABELS[person.kind] },
  { heading: 'Phone', hasCardProperty: true, getText: (person) => person.phone ?? '' },
  { heading: 'E-mail', hasCardProperty: true, getText: (person) => person.email ?? '' },
  {
    heading: 'Tags',
    hasCardProperty: true,
    getText: (person) => formatTags(person.tags),
  },
];
const SIZE_COLUMNS = SIZE_DEFINITIONS.map(({ key, label }) => ({
  heading: isLengthSize(key) ? `${label} (cm)` : label,
  getText: (person) => String(person.sizes[key] ?? ''),
}));
const NOTES_COLUMN = { heading: 'Notes', hasCardProperty: true, getText: (person) => person.notes };

const BUILT_IN_HEADINGS = new Set(
  [...CONTACT_COLUMNS, ...SIZE_COLUMNS, NOTES_COLUMN].map(({ heading }) => foldText(heading)),
);

export function isBuiltInHeading(heading) {
  return BUILT_IN_HEADINGS.has(foldText(heading));
}

function formatCustomCell(value = '') {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  // A fourth decimal keeps 1.234 from being read as a thousand and more.
  return typeof value === 'number' ? String(value).replace(/\.\d{3}$/, '$&0') : value;
}

/** Lists `{ heading, getText, hasCardProperty }` for each exported value of a person. */
export function listPersonColumns({ fieldDefs, includePrivate }) {
  const customColumns = selectFieldDefs(fieldDefs, 'person')
    .filter((fieldDef) => includePrivate || fieldDef.visibleToTalent)
    .map(({ id, name }) => ({
      heading: isBuiltInHeading(name) ? name + CUSTOM_HEADING_SUFFIX : name,
      getText: (person) => formatCustomCell(person.custom[id]),
    }));
  const columns = [...CONTACT_COLUMNS, ...SIZE_COLUMNS, ...customColumns];
  return includePrivate ? [...columns, NOTES_COLUMN] : columns;
}
