import { countDaysBetween, formatDayAndMonth, getDayRange } from '../time/index.js';
import { getEventConflicts, getWorstSeverity } from './conflicts.js';
import { getSlotInterval } from './entries.js';
import { getOptionRank, isOnOption } from './options.js';

/** Returns what a card or block shows beyond the record, for `personId` or, if null, for everyone. */
export function getEventOverview(index, event, personId) {
  const conflicts = getEventConflicts(index, event, personId);
  return {
    participantIds: index.getSortedParticipantIds(event),
    severity: getWorstSeverity(conflicts),
    isOption: isOnOption(event, personId),
    optionRank: getOptionRank(index, event, personId),
    hasSlot: getSlotInterval(event, personId) !== null,
  };
}

/** Returns the lines of a card's time column: the part on `dayKey`, or without one, the start date. */
export function getCardTimes(interval, dayKey, { formatTime }) {
  const { start, end, allDay } = interval;
  const { firstDay, lastDay } = getDayRange(interval);
  const dayCount = countDaysBetween(firstDay, lastDay) + 1;
  const dateLines = dayKey ? [] : [formatDayAndMonth(firstDay)];
  const startText = allDay ? 'All day' : formatTime(start);

  if (dayCount === 1) return [...dateLines, startText, ...(allDay ? [] : [formatTime(end)])];
  if (!dayKey) return [...dateLines, startText, `${dayCount} days`];
  const position = `${countDaysBetween(firstDay, dayKey) + 1} of ${dayCount}`;
  if (dayKey === firstDay) return [startText, position];
  if (dayKey === lastDay && !allDay) return ['Until', formatTime(end), position];
  return ['All day', position];
}
