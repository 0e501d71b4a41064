import { getAgenda } from '@callboard/core/schedule';
import { AgendaList } from '../../../components/agenda/AgendaList';
import { usePageLimit } from '../../../components/agenda/usePageLimit';
import { useScheduleQuery } from '../../../context/schedule';
import { useNow } from '../../../hooks/useNow';
import { NoEvents } from './NoEvents';

export function UpcomingView({ personId }) {
  const now = useNow();
  const [limit, extendLimit] = usePageLimit(personId);
  const { days, hasMore } = useScheduleQuery(
    (index) => getAgenda(index, { now, personId, limit }),
    [now, personId, limit],
  );
  if (days.length === 0) return <NoEvents title="Nothing coming up" personId={personId} />;
  return (
    <AgendaList
      resetKey={personId}
      days={days}
      personId={personId}
      onEndReached={hasMore ? extendLimit : undefined}
    />
  );
}
