import { generatePhoneNumber, generateSizes } from '../seed/samplePeople.js';

export const LOGINS = [
  { personId: 'ingrid', role: 'admin', fullName: 'Ingrid Holm', email: 'admin@northstudio.test' },
  { personId: 'ben', role: 'staff', fullName: 'Ben Carter', email: 'booker@northstudio.test' },
  { personId: 'amara', role: 'talent', fullName: 'Amara Okafor', email: 'talent@northstudio.test' },
];

export const TALENTS = [
  ['amara', 'Amara Okafor', ['Women'], 'deep', 'Black', 'curly'],
  ['mei', 'Mei Kobayashi', ['Women'], 'light', 'Black', 'bob'],
  ['jonas', 'Jonas Richter', ['Men'], 'fair', 'Blonde', 'short'],
  ['noor', 'Noor Al-Amin', ['Women'], 'tan', 'Dark brown', 'long'],
  ['sofia', 'Sofia Nyberg', ['Women'], 'fair', 'Blonde', 'long'],
  ['tomas', 'Tomás Barros', ['Men'], 'tan', 'Dark brown', 'short'],
  ['zoe', 'Zoë Laurent', ['Women'], 'fair', 'Auburn', 'bun'],
  ['yuki', 'Yuki Hayashi', ['Women', 'New faces'], 'light', 'Black', 'long'],
  ['kwame', 'Kwame Mensah', ['Men'], 'deep', 'Black', 'cropped'],
  ['priya', 'Priya Raman', ['Women'], 'brown', 'Black', 'bun'],
  ['alvaro', 'Álvaro Ruiz', ['Men'], 'light', 'Brown', 'curly'],
  ['freya', 'Freya Doyle', ['Women', 'New faces'], 'fair', 'Auburn', 'long'],
  ['lukasz', 'Łukasz Wójcik', ['Men', 'New faces'], 'fair', 'Brown', 'cropped'],
  ['imani', 'Imani Njoroge', ['Women'], 'deep', 'Black', 'bun'],
  ['soren', 'Søren Dahl', ['Men'], 'fair', 'Silver', 'short'],
  ['chiara', 'Chiara Bellini', ['Women'], 'light', 'Brown', 'bob'],
  ['luana', 'Luana Ferreira', ['Women', 'New faces'], 'brown', 'Dark brown', 'curly'],
  ['margit', 'Margit Sandberg', ['Women'], 'fair', 'Silver', 'bob'],
].map(([id, fullName, tags, skinTone, hairColor, hairStyle]) => ({
  id,
  fullName,
  tags,
  skinTone,
  hairColor,
  hairStyle,
}));

const CONTACTS = [
  ['halden', 'client', 'Halden & Vale', 'Ask for Hanna in production. Pays in 30 days.'],
  ['brume', 'client', 'Atelier Brume', 'Fittings are on the second floor. Ring twice.'],
  ['indigo', 'client', 'Indigo Mill Denim', 'Casts new faces every season.'],
  ['lumen', 'client', 'Lumen Beauty', 'Needs close-up digitals before confirming.'],
  ['meridian', 'client', 'Meridian Magazine', ''],
  ['fjell', 'client', 'Fjell Sport', ''],
  ['elias', 'other', 'Elias Brandt', 'Photographer. Happy to test with new faces.'],
  ['rosa', 'other', 'Rosa Marín', 'Hair and make-up.'],
];

export const CLIENT_IDS = CONTACTS.filter(([, kind]) => kind === 'client').map(([id]) => id);

const TALENT_NOTES = {
  amara: 'Prefers morning calls. Passport is due for renewal in the autumn.',
  jonas: 'Has a driving licence. Will not cut his hair.',
  yuki: 'At university on Tuesdays.',
};

/** Returns the values of the talents and contacts, by person id. */
export function createPeople(random) {
  const createContactDetails = (id) => ({
    phone: generatePhoneNumber(random),
    email: `${id}@example.com`,
  });
  const talents = TALENTS.map(({ id, fullName, tags, hairColor }) => [
    id,
    {
      kind: 'talent',
      fullName,
      ...createContactDetails(id),
      tags,
      sizes: {
        ...generateSizes(random, tags[0]),
        hair: hairColor,
        ...(hairColor === 'Black' && { eyes: 'Brown' }),
      },
      notes: TALENT_NOTES[id] ?? '',
      custom: {
        base: random.pickSkewedItem(['London', 'Paris', 'Milan']),
        drives: random.pickBoolean(0.5),
      },
    },
  ]);
  const contacts = CONTACTS.map(([id, kind, fullName, notes]) => [
    id,
    { kind, fullName, ...createContactDetails(id), notes },
  ]);
  return Object.fromEntries([...talents, ...contacts]);
}
