import { z } from 'zod';
import { fieldDefSchema } from '../records/index.js';
import { foldText } from '../text/index.js';
import { getFieldDefLimitError, selectFieldDefs } from './fieldDefs.js';

export function toFieldFormValues(fieldDef) {
  const { target, name = '', type = 'text', options = [], visibleToTalent = false } = fieldDef;
  return { target, name, type, options: options.join('\n'), visibleToTalent };
}

function parseOptions(text) {
  const lines = text.split('\n').map((line) => line.trim());
  return [...new Set(lines.filter(Boolean))];
}

/** Converts the form's values to a definition. `editedFieldDef` is undefined for a new one. */
export function createFieldFormSchema(fieldDefs, editedFieldDef) {
  return z.looseObject({}).transform((inputs, context) => {
    const addIssue = (field, message) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const siblings = selectFieldDefs(fieldDefs, inputs.target).filter(
      ({ id }) => id !== editedFieldDef?.id,
    );
    const values = {
      ...inputs,
      name: inputs.name.trim(),
      options: inputs.type === 'select' ? parseOptions(inputs.options) : [],
      order: editedFieldDef?.order ?? (siblings.at(-1)?.order ?? 0) + 1,
    };

    const limitError = !editedFieldDef && getFieldDefLimitError(siblings, inputs.target);
    if (limitError) addIssue('name', limitError);
    if (siblings.some(({ name }) => foldText(name) === foldText(values.name))) {
      addIssue('name', 'There is already a field with this name');
    }
    for (const { path, message } of fieldDefSchema.safeParse(values).error?.issues ?? []) {
      addIssue(path[0], message);
    }
    return values;
  });
}
