import { createParticipant } from '@callboard/core/records';
import moment from 'moment';
import { getAllDayInterval, getLocalTime } from '../seed/relativeTime.js';
import { generateEvent } from '../seed/sampleEvents.js';
import { CLIENT_IDS, TALENTS } from './people.js';

const TALENT = createParticipant('talent');
const CLIENT = createParticipant('client');
const PHOTOGRAPHER = createParticipant('other', { label: 'Photographer' });
const MAKE_UP_ARTIST = createParticipant('other', { label: 'Hair and make-up' });

const createOption = (optionOrder) =>
  createParticipant('talent', { booking: 'option', optionOrder });
const createSlot = (offsetMin) =>
  createParticipant('talent', { slot: { offsetMin, durationMin: 20 } });

function getInterval(dayOffset, startTime, endTime) {
  return { start: getLocalTime(dayOffset, startTime), end: getLocalTime(dayOffset, endTime) };
}

/** The next few days, written to show a conflict, rival options, call times and a job abroad. */
export function createFeaturedEvents() {
  return {
    lookbook: {
      title: 'Spring lookbook',
      typeId: 'shoot',
      ...getInterval(0, '10:00', '13:00'),
      location: 'Studio 4, Dock Road',
      notes: 'Natural make-up, clean hair. Use the side entrance.',
      agencyNotes: 'The client may add a second day. Rate agreed by e-mail.',
      custom: { rate: 1800, usage: 'All media', wardrobe: 'Nude underwear and black heels' },
      participants: { amara: TALENT, mei: TALENT, halden: CLIENT, elias: PHOTOGRAPHER },
    },
    denim: {
      title: 'Denim campaign',
      typeId: 'casting',
      ...getInterval(0, '12:30', '13:30'),
      location: '12 Mill Lane',
      participants: { amara: TALENT, jonas: TALENT, indigo: CLIENT },
    },
    couture: {
      title: 'Couture fitting',
      typeId: 'fitting',
      ...getInterval(0, '16:00', '17:00'),
      location: 'Atelier Brume',
      status: 'draft',
      participants: { zoe: TALENT, brume: CLIENT },
    },
    runway: {
      title: 'Autumn runway',
      typeId: 'show',
      ...getAllDayInterval(1, 2),
      location: 'Old Tram Depot',
      notes: 'Rehearsal on the first day, two shows on the second.',
      participants: { mei: TALENT, zoe: TALENT, jonas: TALENT, imani: TALENT, brume: CLIENT },
    },
    knitwear: {
      title: 'Knitwear e-commerce',
      typeId: 'shoot',
      ...getInterval(1, '09:00', '17:00'),
      location: 'Loft 2, Canal Works',
      custom: { rate: 1200, usage: 'Online' },
      participants: { sofia: TALENT, halden: CLIENT },
    },
    resort: {
      title: 'Resort editorial',
      typeId: 'shoot',
      ...getInterval(1, '10:00', '18:00'),
      location: 'The Glasshouse, Park Row',
      participants: { noor: createOption(1), priya: createOption(1), meridian: CLIENT },
    },
    sport: {
      title: 'Sport catalogue',
      typeId: 'shoot',
      ...getInterval(1, '11:00', '17:00'),
      location: 'Riverside Track',
      participants: { noor: createOption(2), kwame: TALENT, fjell: CLIENT },
    },
    beauty: {
      title: 'Beauty campaign',
      typeId: 'shoot',
      ...getInterval(2, '09:00', '16:00'),
      location: 'Daylight Studio, 8 Foundry Street',
      custom: { rate: 3500, usage: 'All media' },
      participants: { amara: TALENT, chiara: TALENT, lumen: CLIENT, rosa: MAKE_UP_ARTIST },
    },
    bridal: {
      title: 'Bridal fitting',
      typeId: 'fitting',
      ...getInterval(2, '15:00', '16:30'),
      location: 'Atelier Brume',
      participants: { chiara: TALENT },
    },
    watch: {
      title: 'Watch advert',
      typeId: 'shoot',
      ...getInterval(3, '11:00', '15:00'),
      status: 'cancelled',
      participants: { tomas: TALENT },
    },
    newFaces: {
      title: 'New faces go-see',
      typeId: 'casting',
      ...getInterval(3, '14:00', '15:00'),
      location: '12 Mill Lane',
      participants: { yuki: createSlot(0), freya: createSlot(20), lukasz: createSlot(40) },
    },
    newYork: {
      title: 'Cover story in New York',
      typeId: 'shoot',
      ...getInterval(4, '15:00', '22:00'),
      timeZone: 'America/New_York',
      location: 'Pier Studios, Brooklyn',
      participants: { amara: TALENT, meridian: CLIENT },
    },
  };
}

/** Fills the weekdays around the featured events. Returns the values by event id. */
export function generateBackgroundEvents(random) {
  const people = { talentIds: TALENTS.map(({ id }) => id), clientIds: CLIENT_IDS };
  const events = {};
  for (let dayOffset = -60; dayOffset <= 45; dayOffset += 1) {
    const isFeaturedDay = dayOffset >= -2 && dayOffset <= 4;
    if (isFeaturedDay || moment().add(dayOffset, 'days').isoWeekday() > 5) continue;
    for (let index = random.pickInteger(0, 2); index > 0; index -= 1) {
      events[`day${dayOffset}-${index}`] = generateEvent(random, { dayOffset, ...people });
    }
  }
  return events;
}

export function createBookOuts() {
  return [
    { personId: 'sofia', ...getAllDayInterval(0), note: 'Travelling' },
    { personId: 'alvaro', ...getInterval(1, '09:00', '12:00'), note: 'Dentist' },
    { personId: 'amara', ...getAllDayInterval(9, 3), note: 'Family wedding' },
    { personId: 'margit', ...getAllDayInterval(2, 21), note: 'Working in Tokyo' },
  ];
}
