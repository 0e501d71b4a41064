import { formatCount } from '@callboard/core/text';
import { AppButton, AppText, Panel, SectionHeading } from '@callboard/ui';
import { useState } from 'react';
import { useIsOnline } from '../../../context/agency';
import { useExports } from '../../../hooks/useExports';
import { useTask } from '../../../hooks/useTask';
import { OFFLINE_MESSAGE } from '../../../lib/api/ServiceError';

export function AgencyExport() {
  const isOnline = useIsOnline();
  const [recordCount, setRecordCount] = useState(0);
  const { exportAgency } = useExports();
  const { run, isRunning } = useTask(() => {
    setRecordCount(0);
    return exportAgency(setRecordCount);
  });

  return (
    <>
      <SectionHeading title="Whole agency" detail={isOnline ? undefined : OFFLINE_MESSAGE} />
      <Panel>
        <AppText variant="caption" color="textSecondary">
          One JSON file with every record, older history and private notes included. Photos are
          listed, not embedded.
        </AppText>
        <AppButton
          variant="tonal"
          label={isRunning ? `${formatCount(recordCount, 'record')} so far` : 'Export everything'}
          loading={isRunning}
          disabled={!isOnline}
          onPress={run}
        />
      </Panel>
    </>
  );
}
