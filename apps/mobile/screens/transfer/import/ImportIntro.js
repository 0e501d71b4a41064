import { AppText, ItemRow, Panel } from '@callboard/ui';
import { useCan } from '../../../context/agency';

export function ImportIntro() {
  const can = useCan();
  return (
    <>
      <AppText role="heading" aria-level={2} variant="title">
        Bring in your roster and diary
      </AppText>
      <AppText color="textSecondary">
        You see a preview before anything is added. What is already here is skipped, and nobody is
        notified.
      </AppText>
      <Panel divided>
        {can('create', 'people') && (
          <ItemRow
            icon="table-large"
            title="People from a spreadsheet"
            subtitle="Excel or CSV, also from Numbers, Google Contacts and Outlook"
          />
        )}
        {can('create', 'people') && (
          <ItemRow
            icon="card-account-phone-outline"
            title="People from contacts"
            subtitle="A vCard (.vcf) from an iPhone, Android or Outlook"
          />
        )}
        {can('create', 'events') && (
          <ItemRow
            icon="calendar-import"
            title="Events from a calendar"
            subtitle="An .ics or .zip from Google, Apple or Outlook. Import people first, so that guests link to them by e-mail."
          />
        )}
      </Panel>
    </>
  );
}
