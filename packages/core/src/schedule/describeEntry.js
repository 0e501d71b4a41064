import { EVENT_STATUS_LABELS } from '../records/index.js';
import { joinDetails } from '../text/index.js';
import { getDayRange } from '../time/index.js';
import { getBookingConflicts, getEventConflicts, getWorstSeverity } from './conflicts.js';
import { getParticipantInterval } from './entries.js';
import { formatOption, getOptionRank, isOnOption } from './options.js';

const CONFLICT_LABELS = { error: 'Conflict', warning: 'Option conflict' };

function describeBookOut(index, booking) {
  return {
    title: joinDetails([index.getPersonName(booking.personId), 'Unavailable']),
    interval: booking.bookOut,
    status: null,
    isOption: false,
    optionRank: null,
    stateLabels: [],
    severity: getWorstSeverity(getBookingConflicts(index, booking)),
  };
}

function describeEvent(index, { event, personId }) {
  const optionRank = getOptionRank(index, event, personId);
  const isOption = isOnOption(event, personId);
  return {
    title: event.title,
    interval: getParticipantInterval(event, personId),
    status: event.status,
    isOption,
    optionRank,
    stateLabels: [
      event.status !== 'confirmed' && EVENT_STATUS_LABELS[event.status],
      isOption && formatOption(optionRank),
    ].filter(Boolean),
    severity: getWorstSeverity(getEventConflicts(index, event, personId)),
  };
}

/** Returns the text and state of a block. `accessibleName` has in words what its style conveys. */
export function describeEntry(index, entry, { formatTimeRange, formatInterval }) {
  const describe = entry.bookOut ? describeBookOut : describeEvent;
  const { interval, ...description } = describe(index, entry);
  const { firstDay, lastDay } = getDayRange(interval);
  const timeText = firstDay === lastDay ? formatTimeRange(interval) : formatInterval(interval);
  const { title, stateLabels, severity } = description;
  const accessibleName = [title, timeText, ...stateLabels, CONFLICT_LABELS[severity]]
    .filter(Boolean)
    .join(', ');
  return { ...description, firstDay, timeText, accessibleName };
}
