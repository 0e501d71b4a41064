import { createAllDayInterval, getDayRange } from '@callboard/core/time';
import { fromWallTime, toWallTime } from '@callboard/core/zones';
import { DateTimeField } from '@callboard/ui';

/** Shows the field `name` of `times`, 'start' or 'end', as an inclusive date or as a time in its zone. */
export function BoundaryField({ name, times, onChange, ...fieldProps }) {
  const { firstDay, lastDay } = getDayRange(times);
  const valueProps = times.allDay
    ? {
        mode: 'date',
        value: name === 'start' ? firstDay : lastDay,
        onChange: (dayKey) => onChange(createAllDayInterval(dayKey)[name]),
      }
    : {
        utc: true,
        value: toWallTime(times[name], times.timeZone),
        onChange: (wallTime) => onChange(fromWallTime(wallTime, times.timeZone)),
      };
  return <DateTimeField {...valueProps} {...fieldProps} />;
}
