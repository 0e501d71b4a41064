import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { formatCount } from '@callboard/core/text';
import {
  AppButton,
  AppText,
  ButtonRow,
  Panel,
  SectionHeading,
  SelectField,
  SwitchRow,
} from '@callboard/ui';
import { useState } from 'react';
import { useExports } from '../../../hooks/useExports';
import { usePeople } from '../../../hooks/useRoster';
import { useTask } from '../../../hooks/useTask';
import { toOptions } from '../../../lib/toOptions';

const KIND_OPTIONS = toOptions({ all: 'Everyone', ...PERSON_KIND_LABELS });

function FormatButton({ label, ...options }) {
  const { exportPeople } = useExports();
  const { run, isRunning } = useTask(() => exportPeople(options));
  const isEmpty = options.people.length === 0;
  return (
    <AppButton variant="tonal" label={label} loading={isRunning} disabled={isEmpty} onPress={run} />
  );
}

export function PeopleExport() {
  const [kind, setKind] = useState('all');
  const [includePrivate, setIncludePrivate] = useState(false);
  const people = usePeople({ kinds: kind === 'all' ? undefined : [kind] });
  const options = { people, includePrivate };

  return (
    <>
      <SectionHeading title="People" detail={formatCount(people.length, 'person', 'people')} />
      <Panel>
        <AppText variant="caption" color="textSecondary">
          CSV opens in a spreadsheet, and vCard in an address book.
        </AppText>
        <SelectField
          label="Kind of person"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        <SwitchRow
          flush
          label="Include notes and hidden fields"
          description="Leave off for a file that leaves the agency."
          value={includePrivate}
          onValueChange={setIncludePrivate}
        />
        <ButtonRow>
          <FormatButton format="csv" label="Export CSV" {...options} />
          <FormatButton format="vcf" label="Export vCard" {...options} />
        </ButtonRow>
      </Panel>
    </>
  );
}
