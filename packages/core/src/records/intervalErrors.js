import { DAY_MS } from './constants.js';

/** Returns the message for the `end` field, or null if the interval is valid. */
export function getIntervalError({ start, end, allDay }, maxDays = Infinity) {
  if (end <= start) return 'End must be after the start';
  if (end - start > maxDays * DAY_MS) return `An event can last at most ${maxDays} days`;
  if (allDay && (start % DAY_MS !== 0 || end % DAY_MS !== 0))
    return 'All-day dates must be whole days';
  return null;
}
