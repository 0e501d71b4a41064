import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toEventFormValues } from '../events/index.js';
import { createPatch } from '../operations/index.js';
import { createParticipant, templateSchema, withDefaults } from '../records/index.js';
import { createAllDayInterval } from '../time/index.js';
import {
  applyTemplate,
  createTemplateFormSchema,
  createTemplateFromEvent,
  searchTemplates,
  toTemplateFormValues,
} from './index.js';

process.env.TZ = 'Europe/Rome';

const TEMPLATE = withDefaults('templates', {
  name: 'Studio day',
  title: 'E-commerce',
  location: 'Loft 2',
  typeId: 'shoot',
  defaultDurationMin: 90,
  notes: 'Clean hair',
  agencyNotes: 'Invoice monthly',
  custom: { rate: 250, deletedField: 'x' },
  defaultParticipants: [
    { personId: 'harbor', role: 'client', label: '' },
    { personId: 'amara', role: 'talent', label: 'Lead' },
    { personId: 'deleted', role: 'talent', label: '' },
  ],
});
const CONTEXT = {
  fieldDefs: [{ id: 'rate', name: 'Rate', type: 'number' }],
  isPersonDeleted: (personId) => personId === 'deleted',
};
const TIMES = { start: Date.parse('2027-06-10T14:00'), end: Date.parse('2027-06-10T15:00') };

const createEvent = (values = TIMES, template = TEMPLATE) =>
  applyTemplate(toEventFormValues(values), template, CONTEXT);

test('an event from a template has its values, without deleted people and fields', () => {
  assert.deepEqual(createEvent(), {
    title: 'E-commerce',
    typeId: 'shoot',
    start: TIMES.start,
    end: Date.parse('2027-06-10T15:30'),
    allDay: false,
    timeZone: null,
    location: 'Loft 2',
    status: 'confirmed',
    notes: 'Clean hair',
    agencyNotes: 'Invoice monthly',
    custom: { rate: 250 },
    participants: {
      harbor: createParticipant('client'),
      amara: createParticipant('talent', { label: 'Lead' }),
    },
  });
});

test('a template without a title gives its name', () => {
  assert.equal(createEvent(TIMES, { ...TEMPLATE, title: '' }).title, 'Studio day');
});

test('a template keeps a preselected talent on option', () => {
  const participants = { amara: createParticipant('talent', { booking: 'option' }) };
  assert.equal(createEvent({ ...TIMES, participants }).participants.amara.booking, 'option');
});

test('a template of whole days keeps an event all-day', () => {
  const template = { ...TEMPLATE, defaultDurationMin: 2 * 24 * 60 };
  const { start, end, allDay } = createEvent(createAllDayInterval('2027-03-27'), template);
  assert.deepEqual({ start, end, allDay }, createAllDayInterval('2027-03-27', '2027-03-28'));
});

test('a shorter template makes an all-day event timed', () => {
  const { end, allDay } = createEvent(createAllDayInterval('2027-06-10'));
  assert.deepEqual({ end, allDay }, { end: Date.parse('2027-06-10T10:30'), allDay: false });
});

test('a template saved from an event recreates that event', () => {
  const template = templateSchema.parse(createTemplateFromEvent(createEvent(), CONTEXT));
  assert.deepEqual(createEvent(TIMES, template), createEvent());
});

test('saving an untouched template form sends nothing', () => {
  const initialValues = toTemplateFormValues(TEMPLATE);
  const values = createTemplateFormSchema({ initialValues, ...CONTEXT }).parse(initialValues);
  assert.deepEqual(createPatch('templates', TEMPLATE, values), []);
});

test('templates are searched without case and accents, and sorted by name', () => {
  const templates = ['Défilé Paris', 'Casting', 'Autumn defile'].map((name) => ({
    ...TEMPLATE,
    name,
  }));
  assert.deepEqual(
    searchTemplates(templates, 'DEFILE').map(({ name }) => name),
    ['Autumn defile', 'Défilé Paris'],
  );
});
