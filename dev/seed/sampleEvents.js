import { createParticipant, MINUTE_MS } from '@callboard/core/records';
import { getAllDayInterval, getLocalTime } from './relativeTime.js';

const SUBJECTS =
  'Bridal Denim Eyewear Footwear Fragrance Jewellery Knitwear Linen Outerwear Resort Skincare Sportswear Swimwear Tailoring'.split(
    ' ',
  );

const LOCATIONS = [
  'Studio 4, Dock Road',
  '12 Mill Lane',
  'Loft 2, Canal Works',
  'Old Tram Depot',
  'The Glasshouse, Park Row',
  'Daylight Studio, 8 Foundry Street',
];

// Ordered from most to least frequent.
const EVENT_PROFILES = [
  {
    typeId: 'shoot',
    nouns: ['lookbook', 'campaign', 'e-commerce', 'editorial'],
    hours: [3, 8],
    talentCount: [1, 2],
  },
  {
    typeId: 'casting',
    nouns: ['casting', 'go-see', 'callback'],
    hours: [1, 2],
    talentCount: [1, 5],
  },
  { typeId: 'fitting', nouns: ['fitting'], hours: [1, 2], talentCount: [1, 2] },
  { typeId: 'meeting', nouns: ['briefing', 'contract review'], hours: [1, 1], talentCount: [1, 1] },
  {
    typeId: 'show',
    nouns: ['show', 'showroom', 'presentation'],
    hours: [2, 5],
    talentCount: [3, 8],
  },
];

function generateInterval(random, { typeId, hours }, dayOffset) {
  if (typeId === 'show' && random.pickBoolean(0.3)) {
    return getAllDayInterval(dayOffset, random.pickInteger(1, 3));
  }
  const durationHours = random.pickInteger(...hours);
  const startHour = random.pickInteger(8, 19 - durationHours);
  const start = getLocalTime(dayOffset, `${startHour}:${random.pickItem(['00', '00', '30'])}`);
  return { start, end: start + durationHours * 60 * MINUTE_MS };
}

function generateStatus(random, dayOffset) {
  if (random.pickBoolean(0.04)) return 'cancelled';
  if (dayOffset < 0) return 'done';
  return random.pickBoolean(0.1) ? 'draft' : 'confirmed';
}

/** Returns the values of an event `dayOffset` days from today. Early `talentIds` are booked most. */
export function generateEvent(random, { dayOffset, talentIds, clientIds }) {
  const profile = random.pickSkewedItem(EVENT_PROFILES);
  const participants = { [random.pickSkewedItem(clientIds)]: createParticipant('client') };
  for (let count = random.pickInteger(...profile.talentCount); count > 0; count -= 1) {
    const isOption = dayOffset > 0 && profile.typeId === 'shoot' && random.pickBoolean(0.3);
    participants[random.pickSkewedItem(talentIds)] = createParticipant(
      'talent',
      isOption && { booking: 'option', optionOrder: random.pickInteger(1, 1000) },
    );
  }
  return {
    title: `${random.pickItem(SUBJECTS)} ${random.pickItem(profile.nouns)}`,
    typeId: profile.typeId,
    ...generateInterval(random, profile, dayOffset),
    location: random.pickItem(LOCATIONS),
    status: generateStatus(random, dayOffset),
    notes: random.pickBoolean(0.6)
      ? 'Arrive 15 minutes early, with clean hair and no make-up.'
      : '',
    agencyNotes: random.pickBoolean(0.4)
      ? 'Usage is one year, online only. Invoice after the job.'
      : '',
    participants,
  };
}
