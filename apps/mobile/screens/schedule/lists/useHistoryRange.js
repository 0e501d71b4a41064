import { addDays, addMonths, getDayStart, getMonthStart } from '@callboard/core/time';
import { useState } from 'react';
import { useEventRange } from '../../../context/agency';
import { useToday } from '../../../hooks/useNow';

/** The offline copy always holds this many past days in full. */
export const RECENT_DAY_COUNT = 30;
const EXTENSION_MONTH_COUNT = 3;

/** Tracks how far back events are loaded. Returns the props of HistoryFooter. */
export function useHistoryRange() {
  const today = useToday();
  const [firstDay, setFirstDay] = useState(() => addDays(today, -RECENT_DAY_COUNT));
  const status = useEventRange(getDayStart(firstDay), getDayStart(today));
  const onExtend = () => setFirstDay(getMonthStart(addMonths(firstDay, -EXTENSION_MONTH_COUNT)));
  return { firstDay, status, onExtend };
}
