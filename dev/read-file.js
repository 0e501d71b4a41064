import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import {
  ENCODING_LABELS,
  ImportError,
  previewImport,
  readImportFile,
} from '@callboard/core/importing';
import { DEFAULT_EVENT_TYPES, withDefaults } from '@callboard/core/records';

const USAGE = `Usage: node dev/read-file.js FILE [--field NAME:TYPE[:OPTION,...]]... [--answer ID=VALUE]...
Prints what the import preview would hold for a new agency.
  --field   adds a custom field for people, such as Born:date
  --answer  answers a question; a first run lists their ids and values under "problems"`;

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

function parseFieldOption(option, order) {
  const [name, type = 'text', optionList] = option.split(':');
  const options = optionList?.split(',') ?? [];
  return withDefaults('fieldDefs', {
    id: `field${order + 1}`,
    target: 'person',
    name,
    type,
    options,
    order,
  });
}

function formatEvent({ start, end, ...values }) {
  return { ...values, start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

function formatProblem({ severity, position, name, message }) {
  return { severity, row: position.row, position: position.label, name, message };
}

function formatQuestion({ id, heading, prompt, options }) {
  const answers = options.map(({ value, sample }) =>
    sample ? `${id}=${value} (${sample})` : `${id}=${value}`,
  );
  const message = `${heading}: ${prompt} Pass --answer with one of ${answers.join(', ')}.`;
  const position = id === 'encoding' ? 'File' : 'Column';
  return { severity: 'question', row: null, position, name: heading, message };
}

function formatPreview({ collection, newRecords, duplicates, problems, questions }) {
  const records = newRecords.map(({ values }) => values);
  return {
    people: collection === 'people' ? records : [],
    events: collection === 'events' ? records.map(formatEvent) : [],
    problems: [
      ...questions.filter(({ answer }) => answer === null).map(formatQuestion),
      ...problems.map(formatProblem),
      ...duplicates.map(({ position, values, duplicateOf }) =>
        formatProblem({
          severity: 'duplicate',
          position,
          name: values.fullName ?? values.title,
          message: duplicateOf,
        }),
      ),
    ],
  };
}

async function printPreview(path, options) {
  const answers = Object.fromEntries(options.answer.map((answer) => answer.split('=')));
  const { encoding } = answers;
  if (encoding !== undefined && !Object.hasOwn(ENCODING_LABELS, encoding)) {
    throw new ImportError(
      `Unknown encoding "${encoding}". Use one of ${Object.keys(ENCODING_LABELS).join(', ')}.`,
    );
  }
  const { size } = await stat(path);
  const source = await readImportFile({ size, readBytes: () => readFile(path), encoding });
  const agency = {
    people: new Map(),
    events: new Map(),
    eventTypes: indexById(DEFAULT_EVENT_TYPES),
    fieldDefs: indexById(options.field.map(parseFieldOption)),
  };
  const preview = await previewImport(source, agency, { answers });
  console.log(JSON.stringify(formatPreview(preview), null, 2));
}

try {
  const listOption = { type: 'string', multiple: true, default: [] };
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { field: listOption, answer: listOption },
  });
  if (positionals.length !== 1) throw new ImportError(USAGE);
  await printPreview(positionals[0], values);
} catch (error) {
  // Node's errors for a missing file or an unknown option have a `code`.
  if (!(error instanceof ImportError) && !error.code) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
