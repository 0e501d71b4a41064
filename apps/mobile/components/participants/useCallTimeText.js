import { isSingleDay, isSlotInside } from '@callboard/core/events';
import { getSlotInterval } from '@callboard/core/schedule';
import { getZoneCity, isAbroad } from '@callboard/core/zones';
import { useTimeFormat } from '../../hooks/useTimeFormat';

/** Returns null without an `event` or a slot. Abroad, the local time follows the device's. */
export function useCallTimeText(event, personId) {
  const { formatInterval, formatTimeRange } = useTimeFormat();
  const entry = event?.participants[personId];
  if (!entry?.slot || entry.booking === 'released') return null;
  const interval = getSlotInterval(event, personId);
  if (!interval || !isSlotInside(event, entry.slot)) return 'Call time is outside the event';

  const text = `Call ${isSingleDay(event) ? formatTimeRange(interval) : formatInterval(interval)}`;
  if (!isAbroad(event)) return text;
  return `${text}\n${formatTimeRange(interval, event.timeZone)} in ${getZoneCity(event.timeZone)}`;
}
