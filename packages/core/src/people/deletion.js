import { DAY_MS, RETENTION_DAYS } from '../records/index.js';
import { formatCount } from '../text/index.js';

const ACCOUNT_CONSEQUENCES = {
  active: 'Their account will be disabled.',
  invited: 'Their invite will stop working.',
};

function describeEventLinks({ count, isExact }) {
  if (count === 0)
    return isExact ? 'They are not on any events.' : 'They will be removed from any older events.';
  return `They will be removed from ${isExact ? '' : 'at least '}${formatCount(count, 'event')}.`;
}

/** The text of the confirmation. `eventCount.isExact` is false if only the device's events were counted. */
export function describePersonDeletion(person, eventCount) {
  return [
    describeEventLinks(eventCount),
    ACCOUNT_CONSEQUENCES[person.accountState],
    `You can restore them from Recently deleted for ${RETENTION_DAYS} days.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the number of started days until a deleted record is purged. */
export function getRemainingRetentionDays({ deletedAt }, now) {
  const elapsedDays = Math.max(0, Math.floor((now - deletedAt) / DAY_MS));
  return Math.max(0, RETENTION_DAYS - elapsedDays);
}
