import fc from 'fast-check';
import { ACCESS_PROFILES } from './accessProfiles.js';

const profileArbitrary = fc.constantFrom('booker', ...Object.keys(ACCESS_PROFILES));

const STEP_WEIGHTS = {
  createEvent: 4,
  createPerson: 2,
  createBookOut: 2,
  editTitle: 8,
  editLocation: 3,
  moveEvent: 3,
  addParticipant: 3,
  removeParticipant: 2,
  labelParticipant: 2,
  editName: 3,
  editSize: 2,
  editBookOut: 1,
  replyToEvent: 3,
  deleteRecord: 3,
  restoreRecord: 2,
  retryRefused: 2,
  discardRefused: 1,
  loadOlderMonths: 1,
  goOffline: 4,
  goOnline: 3,
  restartApp: 3,
  killBetweenWrites: 3,
  loseAcknowledgement: 3,
  repeatDelivery: 2,
  delaySnapshots: 2,
  fillStorage: 1,
  freeStorage: 1,
  corruptShard: 1,
  setWrongClock: 1,
  changeGrants: 2,
  toggleAccount: 1,
  stayAwayForWeeks: 1,
};

// Indexes are taken modulo what exists when the step runs, so that every shrunk history is valid.
export const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  deviceIndex: fc.nat(59),
  recordIndex: fc.nat(11),
  variant: fc.nat(59),
  profile: profileArbitrary,
  pauseMs: fc.constantFrom(0, 5, 40, 300, 2000, 20_000),
});

export const historyArbitrary = fc.record({
  // The first device is always the owner's.
  profiles: fc.array(profileArbitrary, { minLength: 2, maxLength: 4 }),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' }),
  latenciesMs: fc.array(fc.constantFrom(1, 10, 50, 400), { minLength: 1, maxLength: 7 }),
  commitLagsMs: fc.array(fc.constantFrom(0, 0, 900, 60_000, 240_000), {
    minLength: 1,
    maxLength: 5,
  }),
});
