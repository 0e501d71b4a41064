import { moveStart, setAllDay } from '@callboard/core/events';
import { getIntervalError } from '@callboard/core/records';
import { ToggleChip } from '@callboard/ui';
import { BoundaryField } from '../../components/BoundaryField';

/** Edits `{ start, end, allDay }`. */
export function IntervalFields({ interval, onChange }) {
  const changeTimes = (times) => onChange({ ...interval, ...times });
  return (
    <>
      <BoundaryField
        name="start"
        label="From"
        times={interval}
        onChange={(start) => changeTimes(moveStart(interval, start))}
      />
      <BoundaryField
        name="end"
        label="To"
        times={interval}
        error={getIntervalError(interval)}
        onChange={(end) => changeTimes({ end })}
      />
      <ToggleChip
        label="All day"
        icon={interval.allDay ? 'check' : 'weather-sunny'}
        selected={interval.allDay}
        onPress={() => changeTimes(setAllDay(interval, !interval.allDay))}
      />
    </>
  );
}
