import { LIMITS } from '../records/index.js';
import { getZoneCity, isAbroad } from '../zones/index.js';

function formatEventDate(event, formatInterval) {
  if (!isAbroad(event)) return formatInterval(event);
  return `${formatInterval(event, event.timeZone)} ${getZoneCity(event.timeZone)} time`;
}

export function getDefaultMessage(event, formatInterval) {
  const suffix = event.status === 'cancelled' ? ' (cancelled)' : '';
  const message = `${event.title} updated: ${formatEventDate(event, formatInterval)}`;
  return message.slice(0, LIMITS.messageLength - suffix.length) + suffix;
}

export function getReminderMessage(event, formatInterval) {
  return `Please reply: ${event.title}, ${formatEventDate(event, formatInterval)}`.slice(
    0,
    LIMITS.messageLength,
  );
}
