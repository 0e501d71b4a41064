import { z } from 'zod';
import { templateSchema } from '../records/index.js';
import { formatCount, parseDecimal } from '../text/index.js';
import { MINUTES_PER_DAY } from '../time/index.js';

const MINUTES_PER_HOUR = 60;
const MAX_INPUT_LENGTH = 40;

const AMOUNT = '(\\d+(?:[.,]\\d+)?)';
const DURATION_PATTERN = new RegExp(
  `^(?:${AMOUNT}(?:days?|d))?(?:${AMOUNT}(?:hours?|hrs?|h|:))?(?:${AMOUNT}(?:minutes?|mins?|m)?)?$`,
);

/** Returns the minutes in '90', '1h30', '1:30', '1.5 hours' or '2 days', or null. */
export function parseDuration(text) {
  const compactText = text.toLowerCase().replace(/\s/g, '');
  if (compactText === '' || compactText.length > MAX_INPUT_LENGTH) return null;
  const match = DURATION_PATTERN.exec(compactText);
  if (!match) return null;
  const [days, hours, minutes] = match.slice(1).map((amount = '0') => parseDecimal(amount));
  // A bare '1.5' more likely means hours, so it is refused instead of rounded.
  if (!Number.isInteger(minutes)) return null;
  return Math.round(days * MINUTES_PER_DAY + hours * MINUTES_PER_HOUR + minutes);
}

/** 90 gives '1 h 30 min'. */
export function formatDuration(totalMinutes) {
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [days && formatCount(days, 'day'), hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

export const durationInputSchema = z
  .string()
  .transform(parseDuration)
  .pipe(z.number('Enter minutes, such as 90, or hours, such as 1 h 30'))
  .pipe(templateSchema.shape.defaultDurationMin);
