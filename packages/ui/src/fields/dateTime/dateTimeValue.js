import moment from 'moment';

/*
 * A DateTimeField's value is 'YYYY-MM-DD' in mode 'date', epoch milliseconds in modes 'time' and
 * 'datetime', and null when empty. With `utc`, the clock shown is UTC instead of the device's.
 */

export function isEmptyValue(value) {
  return value === null || value === undefined || value === '';
}

/** An empty `value` gives the current hour, which is where a picker starts. */
export function toMoment(value, { utc }) {
  if (isEmptyValue(value)) {
    const currentHour = moment().startOf('hour');
    return utc ? currentHour.utc(true) : currentHour;
  }
  return utc ? moment.utc(value) : moment(value);
}

/** `date` is a Date or a moment. */
export function toFieldValue(date, { mode, utc }) {
  const time = toMoment(date, { utc });
  return mode === 'date' ? time.format(moment.HTML5_FMT.DATE) : time.startOf('minute').valueOf();
}

export function formatFieldValue(value, { mode, utc, is24Hour }) {
  const time = toMoment(value, { utc });
  const dateFormat = time.year() === moment().year() ? 'ddd D MMM' : 'ddd D MMM YYYY';
  const timeFormat = is24Hour ? 'HH:mm' : 'h:mm A';
  const formats = { date: dateFormat, time: timeFormat, datetime: `${dateFormat}, ${timeFormat}` };
  return time.format(formats[mode]);
}
