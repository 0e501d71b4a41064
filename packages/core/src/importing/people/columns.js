import { emailSchema } from '../../records/index.js';
import { SIZE_DEFINITIONS } from '../../sizes/index.js';
import { getCustomTarget, matchHeading } from './headings.js';
import { inferFormat, parseKind } from './parseCell.js';

const SAMPLE_SIZE = 50;

const BUILT_IN_TARGETS = [
  { value: 'fullName', label: 'Name' },
  { value: 'firstName', label: 'First name' },
  { value: 'middleName', label: 'Middle name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'company', label: 'Company' },
  { value: 'kind', label: 'Kind' },
  { value: 'phone', label: 'Phone' },
  { value: 'email', label: 'E-mail' },
  { value: 'tags', label: 'Tags' },
  ...SIZE_DEFINITIONS.map(({ key, label }) => ({ value: key, label })),
  { value: 'measurements', label: 'Bust-waist-hips' },
  { value: 'notes', label: 'Notes' },
];
const FALLBACK_TARGETS = [
  { value: 'unmatched', label: 'Add to notes' },
  { value: 'ignored', label: 'Leave out' },
];

/** What Outlook writes, by heading, for a value that was never set. */
const OUTLOOK_DEFAULTS = new Map([
  ['Anniversary', /^0[/.]0[/.]00$/],
  ['Birthday', /^0[/.]0[/.]00$/],
  ['Gender', /^Unspecified$/],
  ['Priority', /^Normal$/],
  ['Private', /^False$/i],
  ['Sensitivity', /^Normal$/],
]);

/** Lists `{ value, label }` for everything that a column can be imported as. */
export function listTargets(fieldDefs) {
  const customTargets = fieldDefs.map((fieldDef) => ({
    value: getCustomTarget(fieldDef),
    label: fieldDef.name,
  }));
  return [...FALLBACK_TARGETS, ...BUILT_IN_TARGETS, ...customTargets];
}

/** Returns the column that `parseCell` takes. `values` are the column's filled cells. */
export function createColumn({ values = [], ...column }, fieldDefs) {
  const fieldDef = fieldDefs.find((candidate) => getCustomTarget(candidate) === column.target);
  return { ...column, fieldDef, format: inferFormat({ ...column, fieldDef }, values) };
}

const CONTENT_CHECKS = {
  email: (text) => emailSchema.safeParse(text).success,
  phone: (text) => /^(\+|0)[\d\s()-]{8,}$/.test(text) && !/^\d\d-\d\d-\d{4}$/.test(text),
  kind: (text) => parseKind(text) !== undefined,
  fullName: (text) => !/[\d@]/.test(text),
};

function holdsTarget({ values }, target) {
  const sample = values.slice(0, SAMPLE_SIZE);
  return sample.filter((value) => CONTENT_CHECKS[target](String(value))).length > sample.length / 2;
}

/** Corrects the targets that headings alone get wrong. Mutates `columns`. */
function refineTargets(columns) {
  const hasKnownHeading = columns.some(({ target }) => target !== 'unmatched');
  for (const column of columns) {
    // "Type" and "Category" often hold "Editorial" or "Curve" instead of a kind of person.
    const isDoubtful = column.target === 'kind' && !/^kind$/i.test(column.heading);
    if (isDoubtful && !holdsTarget(column, 'kind')) column.target = 'unmatched';
  }
  // Beside known headings, an unknown one such as "Agent" holds someone else's details.
  if (hasKnownHeading) return;
  for (const target of Object.keys(CONTENT_CHECKS)) {
    const match = columns.find(
      (column) => column.target === 'unmatched' && holdsTarget(column, target),
    );
    if (match) match.target = target;
  }
}

/** Lists the columns of a table that hold values. `chosenTargets` overrides targets by index. */
export function listColumns({ headings, rows }, fieldDefs, chosenTargets = {}) {
  const isOutlookExport = headings.includes('Sensitivity');
  const columns = headings
    .map((heading, index) => {
      const defaultPattern = isOutlookExport ? OUTLOOK_DEFAULTS.get(heading) : undefined;
      const isFilled = (value = '') => value !== '' && !defaultPattern?.test(value);
      const values = rows.map(({ cells }) => cells[index]).filter(isFilled);
      const { target, rank } = matchHeading(heading, fieldDefs);
      return { index, heading, target, rank, isFilled, values, example: String(values[0]) };
    })
    .filter(({ values }) => values.length > 0);
  refineTargets(columns);
  return columns.map((column) => {
    const chosenTarget = chosenTargets[column.index];
    const choice = chosenTarget && { target: chosenTarget, rank: -1 };
    return createColumn({ ...column, ...choice }, fieldDefs);
  });
}
