import { EmptyState } from '@callboard/ui';
import { Screen } from '../../components/Screen';
import { useAccount, useCan } from '../../context/agency';
import { AgencyExport } from './export/AgencyExport';
import { CalendarExport } from './export/CalendarExport';
import { PeopleExport } from './export/PeopleExport';

export function ExportScreen() {
  const can = useCan();
  const isAdmin = useAccount().role === 'admin';
  const canViewPeople = can('view', 'people');
  const canViewEvents = can('view', 'events');
  return (
    <Screen title="Export">
      {canViewPeople && <PeopleExport />}
      {canViewEvents && <CalendarExport />}
      {isAdmin && <AgencyExport />}
      {!canViewPeople && !canViewEvents && (
        <EmptyState
          icon="lock-outline"
          title="Nothing to export"
          message="Ask an admin for permission to view people or events."
        />
      )}
    </Screen>
  );
}
