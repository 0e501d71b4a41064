import { EmptyState, TabStrip } from '@callboard/ui';
import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { useAgency, useCan, useRecord } from '../../context/agency';
import { HomeActions } from './home/HomeActions';
import { HomeViews, VIEW_TABS } from './home/HomeViews';

export function HomeScreen() {
  const can = useCan();
  const title = useAgency()?.name ?? 'Home';
  const [view, setView] = useState('upcoming');
  const [filterPersonId, setFilterPersonId] = useState(null);
  const filterRecord = useRecord('people', filterPersonId);
  // The filter lapses when its person is deleted or may no longer be viewed.
  const filterPerson = filterRecord?.deleted ? undefined : filterRecord;

  if (!can('view', 'events')) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock-outline"
          title="No access to events"
          message="Ask an admin of your agency to let you view events."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      scroll={false}
      actions={<HomeActions filterPerson={filterPerson} onFilterChange={setFilterPersonId} />}
      subheader={<TabStrip label="Views" tabs={VIEW_TABS} value={view} onChange={setView} />}
    >
      <HomeViews view={view} personId={filterPerson?.id ?? null} onViewChange={setView} />
    </Screen>
  );
}
