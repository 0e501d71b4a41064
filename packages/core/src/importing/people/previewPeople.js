import { mapInChunks } from '../../chunking/index.js';
import { selectFieldDefs } from '../../customFields/index.js';
import { personSchema } from '../../records/index.js';
import { createError, createWarning, FILE_POSITION } from '../problems.js';
import { buildPerson } from './buildPerson.js';
import { createColumn, listColumns, listTargets } from './columns.js';
import { matchHeading } from './headings.js';
import { NAME_TARGETS } from './joinName.js';
import { parseCell, parseKind } from './parseCell.js';
import { createPersonMatcher } from './personMatcher.js';
import { createQuestion, isAnswer } from './questions.js';

const SHEET_COLUMN = { heading: 'Sheet', target: 'unmatched', rank: 0 };

/** `readRow(row)` returns `{ entries, kind }`: the entries for `buildPerson` and an optional kind. */
async function previewRows(rows, readRow, { people }, choices, signal) {
  const { answers = {}, kind: chosenKind = 'talent' } = choices;
  const matchPerson = await createPersonMatcher(people, signal);
  const questionsById = new Map();
  const preview = { newRecords: [], duplicates: [], problems: [] };

  function parseEntry(column, cell) {
    const result = parseCell(column, cell);
    if (!result.ambiguity) return result;
    const id = `${column.index}.${result.ambiguity}`;
    const answer = isAnswer(result.ambiguity, answers[id]) ? answers[id] : null;
    if (!questionsById.has(id)) {
      questionsById.set(id, { id, answer, ...createQuestion(result.ambiguity, column, cell) });
    }
    return answer ? parseCell(column, cell, answer) : { isKeptInNotes: true };
  }

  function addRow(row) {
    const { position } = row;
    const { entries, kind = chosenKind } = readRow(row);
    const { values, warnings } = buildPerson(entries, kind, parseEntry);
    const name = values.fullName || values.email || values.phone || '';
    const error = values.fullName
      ? personSchema.safeParse(values).error?.issues[0].message
      : 'Has no name';
    if (error) {
      preview.problems.push(createError(position, name, `${error}.`));
      return;
    }
    const { id, duplicateOf, warning } = matchPerson(values, position);
    if (duplicateOf) {
      preview.duplicates.push({ position, values, duplicateOf });
      return;
    }
    preview.newRecords.push({ position, id, values });
    for (const message of [...warnings, warning].filter(Boolean)) {
      preview.problems.push(createWarning(position, name, message));
    }
  }

  await mapInChunks(rows, addRow, signal);
  return { ...preview, questions: [...questionsById.values()] };
}

function listColumnProblems(columns, rows) {
  if (!columns.some(({ target }) => NAME_TARGETS.includes(target))) {
    return [createError(FILE_POSITION, '', 'No column is set to Name. Choose one under Columns.')];
  }
  return columns
    .filter(
      ({ target, index }) =>
        target === 'phone' && rows.some(({ cells }) => typeof cells[index] === 'number'),
    )
    .map(({ heading }) =>
      createWarning(
        { row: null, label: 'Column' },
        heading,
        'The spreadsheet holds some of these as numbers, so they may have lost a leading 0 or +.',
      ),
    );
}

export async function previewTable(table, agency, choices, signal) {
  const fieldDefs = selectFieldDefs(agency.fieldDefs.values(), 'person');
  const columns = listColumns(table, fieldDefs, choices.targets);
  const importedColumns = columns.filter(({ target }) => target !== 'ignored');

  function readRow({ cells, sheetName }) {
    const entries = importedColumns
      .filter(({ index, isFilled }) => isFilled(cells[index]))
      .map((column) => ({ column, cell: cells[column.index] }));
    if (sheetName) entries.push({ column: SHEET_COLUMN, cell: sheetName });
    return { entries, kind: parseKind(sheetName) };
  }

  const preview = await previewRows(table.rows, readRow, agency, choices, signal);
  const problems = [...listColumnProblems(columns, table.rows), ...preview.problems];
  return { ...preview, problems, columns, targets: listTargets(fieldDefs) };
}

export function previewCards({ cards }, agency, choices, signal) {
  const fieldDefs = selectFieldDefs(agency.fieldDefs.values(), 'person');
  const columnsByHeading = new Map();

  function getColumn(heading) {
    if (!columnsByHeading.has(heading)) {
      const { target } = matchHeading(heading, fieldDefs);
      const index = columnsByHeading.size;
      columnsByHeading.set(heading, createColumn({ index, heading, target, rank: 0 }, fieldDefs));
    }
    return columnsByHeading.get(heading);
  }

  const readCard = ({ fields }) => ({
    entries: fields.map(({ text, ...column }) => ({
      column: column.target ? column : getColumn(column.heading),
      cell: text,
    })),
  });
  return previewRows(cards, readCard, agency, choices, signal);
}
