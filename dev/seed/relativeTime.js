import moment from 'moment';

/** Returns the epoch milliseconds of `clockTime` ('HH:mm'), `dayOffset` local days from today. */
export function getLocalTime(dayOffset, clockTime) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return moment().add(dayOffset, 'days').set({ hour, minute }).startOf('minute').valueOf();
}

/** Returns `{ start, end, allDay }` for `dayCount` whole days, starting `dayOffset` days from today. */
export function getAllDayInterval(dayOffset, dayCount = 1) {
  const firstDay = moment().add(dayOffset, 'days').utc(true).startOf('day');
  return { start: firstDay.valueOf(), end: firstDay.add(dayCount, 'days').valueOf(), allDay: true };
}
