import { z } from 'zod';
import { createCustomInputSchema } from '../customFields/index.js';
import { personSchema } from '../records/index.js';
import { formatSizeInputs, parseSizeInputs } from '../sizes/index.js';
import { collapseWhitespace } from '../text/index.js';
import { addTags } from './tags.js';

const { kind, fullName, phone, email, tags, notes } = personSchema.shape;

const optionalTextSchema = z.string().transform((text) => text.trim() || null);

const sizeInputsSchema = z.any().transform(({ inputs, units, exactSizes }, context) => {
  const { sizes, errors } = parseSizeInputs(inputs, units, exactSizes);
  for (const [key, message] of Object.entries(errors)) {
    context.addIssue({ code: 'custom', path: ['inputs', key], message });
  }
  return sizes;
});

export function getPersonFormValues(person, units) {
  return {
    kind: person.kind,
    fullName: person.fullName,
    phone: person.phone ?? '',
    email: person.email ?? '',
    sizes: { units, inputs: formatSizeInputs(person.sizes, units), exactSizes: person.sizes },
    tags: { selected: person.tags, input: '' },
    notes: person.notes,
    custom: person.custom,
  };
}

/** Converts form values to record values. `person` is the record that the form started from. */
export function createPersonFormSchema({ person, fieldDefs, knownTags }) {
  return z.object({
    kind,
    fullName: z.string().transform(collapseWhitespace).pipe(fullName),
    phone: optionalTextSchema.pipe(phone),
    email: optionalTextSchema.pipe(email),
    sizes: sizeInputsSchema,
    // A tag that is typed but not yet added is saved too.
    tags: z
      .any()
      .transform(({ selected, input }) => addTags(selected, input, knownTags))
      .pipe(tags),
    notes,
    custom: createCustomInputSchema(fieldDefs, person.custom),
  });
}
