import { getPastAgenda } from '@callboard/core/schedule';
import { EmptyState, Fab, TabStrip } from '@callboard/ui';
import { useState } from 'react';
import { AgendaList } from '../../components/agenda/AgendaList';
import { usePageLimit } from '../../components/agenda/usePageLimit';
import { RecordUnavailable } from '../../components/RecordUnavailable';
import { Screen } from '../../components/Screen';
import { useLoadedRecord } from '../../context/agency';
import { useScheduleQuery } from '../../context/schedule';
import { useNow } from '../../hooks/useNow';
import { HistoryFooter } from './lists/HistoryFooter';
import { UpcomingView } from './lists/UpcomingView';
import { useHistoryRange } from './lists/useHistoryRange';
import { ScopeNotice } from './ScopeNotice';
import { useScheduleActions } from './useScheduleActions';

const PERIOD_TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function PastEvents({ personId }) {
  const now = useNow();
  const historyRange = useHistoryRange();
  const [limit, extendLimit] = usePageLimit(personId);
  const { days, hasMore } = useScheduleQuery(
    (index) => getPastAgenda(index, { now, personId, limit }),
    [now, personId, limit],
  );
  return (
    <AgendaList
      days={days}
      personId={personId}
      emptyState={<EmptyState icon="history" title="No past events" />}
      footer={hasMore ? null : <HistoryFooter {...historyRange} />}
      onEndReached={hasMore ? extendLimit : undefined}
    />
  );
}

export function PersonScheduleScreen({ route }) {
  const { personId } = route.params;
  const { record: person, status } = useLoadedRecord('people', personId);
  const { createEvent } = useScheduleActions();
  const [period, setPeriod] = useState('upcoming');

  if (!person || person.deleted) {
    return <RecordUnavailable title="Person" collection="people" record={person} status={status} />;
  }

  return (
    <Screen
      title={person.fullName}
      scroll={false}
      subheader={<TabStrip label="Period" tabs={PERIOD_TABS} value={period} onChange={setPeriod} />}
      fab={
        createEvent && (
          <Fab label={`Book ${person.fullName}`} onPress={() => createEvent({ personId })} />
        )
      }
    >
      <ScopeNotice />
      {period === 'past' ? (
        <PastEvents personId={personId} />
      ) : (
        <UpcomingView personId={personId} />
      )}
    </Screen>
  );
}
