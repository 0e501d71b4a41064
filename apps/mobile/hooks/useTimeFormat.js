import { createTimeFormat } from '@callboard/core/time';
import { useClockStore } from '../lib/clockStore';

const formatsBySettings = new Map();

function selectTimeFormat({ uses24HourClock, firstWeekday, timeZone }) {
  const key = `${uses24HourClock} ${firstWeekday} ${timeZone}`;
  if (!formatsBySettings.has(key)) {
    const settings = { uses24HourClock, firstWeekday, timeZone };
    formatsBySettings.set(key, { ...settings, ...createTimeFormat(settings) });
  }
  return formatsBySettings.get(key);
}

/** Returns the device's clock settings and their formatters. `firstWeekday` is 0 for Sunday. */
export function useTimeFormat() {
  return useClockStore(selectTimeFormat);
}
