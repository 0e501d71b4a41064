import { filterTalents, groupByAvailability, parseSizeRanges } from '@callboard/core/desk';
import { getIntervalError } from '@callboard/core/records';
import { getAvailabilityByPerson } from '@callboard/core/schedule';
import { createAllDayInterval } from '@callboard/core/time';
import { useMemo, useState } from 'react';
import { useScheduleQuery } from '../../context/schedule';
import { useToday } from '../../hooks/useNow';
import { usePeople } from '../../hooks/useRoster';
import { useScheduleCoverage } from '../../hooks/useScheduleCoverage';
import { useUnits } from '../../hooks/useUnits';

export const EMPTY_FILTERS = { sizeTexts: {}, tags: [], optionsByFieldId: {} };

/** Holds the criteria of "Who is free" and returns the matching talents, the most available first. */
export function useTalentSearch() {
  const today = useToday();
  const [units] = useUnits();
  const [criteria, setCriteria] = useState({
    ...EMPTY_FILTERS,
    interval: createAllDayInterval(today),
  });
  const { interval, sizeTexts, tags, optionsByFieldId } = criteria;
  const roster = usePeople({ kinds: ['talent'] });
  const coverage = useScheduleCoverage(interval);
  const availabilityByPerson = useScheduleQuery(
    (index) => getAvailabilityByPerson(index, interval),
    [interval],
  );

  const results = useMemo(() => {
    const sizeRanges = parseSizeRanges(sizeTexts, units);
    const matches = filterTalents(roster, { sizeRanges, tags, optionsByFieldId });
    const { free, option, booked, unavailable } = groupByAvailability(
      matches,
      availabilityByPerson,
    );
    return {
      talents: free.concat(option, booked, unavailable),
      freeCount: free.length,
      filterCount: sizeRanges.length + tags.length + Object.values(optionsByFieldId).flat().length,
    };
  }, [roster, sizeTexts, units, tags, optionsByFieldId, availabilityByPerson]);

  return {
    ...results,
    criteria,
    availabilityByPerson,
    coverage: getIntervalError(interval) ? 'invalid' : coverage,
    changeCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
  };
}
