import moment from 'moment';
import { getCustomValueError } from '../records/index.js';

/** Keeps the values that a new record may hold: those that match one of `fieldDefs`. */
export function pickValidCustomValues(fieldDefs, values) {
  return Object.fromEntries(
    fieldDefs
      .filter((fieldDef) => getCustomValueError(fieldDef, values[fieldDef.id]) === null)
      .map(({ id }) => [id, values[id]]),
  );
}

export function formatCustomValue(fieldDef, value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const isDate = fieldDef.type === 'date' && getCustomValueError(fieldDef, value) === null;
  return isDate ? moment.utc(value).format('D MMM YYYY') : String(value);
}

/** Lists `{ fieldDef, text }` for each of `fieldDefs` that has a value. */
export function listCustomValues(fieldDefs, values) {
  return fieldDefs
    .filter(({ id }) => Object.hasOwn(values, id) && values[id] !== '')
    .map((fieldDef) => ({ fieldDef, text: formatCustomValue(fieldDef, values[fieldDef.id]) }));
}
