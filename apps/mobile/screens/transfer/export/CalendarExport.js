import { addMonths } from '@callboard/core/time';
import {
  AppButton,
  AppText,
  DateTimeField,
  Panel,
  SectionHeading,
  SwitchRow,
  ToggleChip,
} from '@callboard/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldRow } from '../../../components/FieldRow';
import { PersonPicker } from '../../../components/PersonPicker';
import { useRecord } from '../../../context/agency';
import { useExports } from '../../../hooks/useExports';
import { useToday } from '../../../hooks/useNow';
import { useTask } from '../../../hooks/useTask';

const DEFAULT_MONTH_COUNT = 3;

function getDateErrors(firstDay, lastDay) {
  if (!firstDay) return { firstDay: 'Choose a date' };
  if (!lastDay) return { lastDay: 'Choose a date' };
  return lastDay < firstDay ? { lastDay: 'Must not be before From' } : null;
}

export function CalendarExport() {
  const today = useToday();
  const [firstDay, setFirstDay] = useState(today);
  const [lastDay, setLastDay] = useState(() => addMonths(today, DEFAULT_MONTH_COUNT));
  const [personId, setPersonId] = useState(null);
  const [includePrivate, setIncludePrivate] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const person = useRecord('people', personId);
  const { exportDateRange } = useExports();
  const { run, isRunning } = useTask(() =>
    exportDateRange({ firstDay, lastDay, personId, includePrivate }),
  );
  const errors = getDateErrors(firstDay, lastDay);

  function choosePerson([chosenId = null]) {
    setPersonId(chosenId);
    setIsPickerVisible(false);
  }

  return (
    <>
      <SectionHeading title="Calendar" />
      <Panel>
        <AppText variant="caption" color="textSecondary">
          An .ics file for Google, Apple and Outlook calendars.
        </AppText>
        <ToggleChip
          icon="account-filter-outline"
          label={person?.fullName ?? 'Everyone'}
          aria-label={`Whose events: ${person?.fullName ?? 'Everyone'}`}
          onPress={() => setIsPickerVisible(true)}
          onClear={person && (() => setPersonId(null))}
          style={styles.personChip}
        />
        <FieldRow>
          <DateTimeField
            mode="date"
            label="From"
            value={firstDay}
            error={errors?.firstDay}
            onChange={setFirstDay}
          />
          <DateTimeField
            mode="date"
            label="To"
            value={lastDay}
            error={errors?.lastDay}
            onChange={setLastDay}
          />
        </FieldRow>
        <SwitchRow
          flush
          label="Include agency-only details"
          description="Agency notes, hidden fields, who is on option, and e-mail addresses."
          value={includePrivate}
          onValueChange={setIncludePrivate}
        />
        <AppButton
          variant="tonal"
          label="Export calendar"
          loading={isRunning}
          disabled={errors !== null}
          onPress={run}
        />
      </Panel>
      <PersonPicker
        visible={isPickerVisible}
        title="Whose schedule?"
        selectedIds={personId ? [personId] : []}
        onDone={choosePerson}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ personChip: { alignSelf: 'flex-start' } });
