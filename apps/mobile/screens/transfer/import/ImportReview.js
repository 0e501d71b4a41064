import { formatCount } from '@callboard/core/text';
import { AppButton, LoadingState, TabStrip } from '@callboard/ui';
import { useState } from 'react';
import { useEventTypes } from '../../../components/eventTypes/useEventTypes';
import { Screen } from '../../../components/Screen';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { FileCard } from './FileCard';
import { formatRecordCount } from './formatRecordCount';
import { ImportChoices } from './ImportChoices';
import { ImportResult } from './ImportResult';
import { PreviewList } from './PreviewList';
import { useImportPreview } from './useImportPreview';

const TABS = [
  { value: 'summary', label: 'Summary' },
  { value: 'newRecords', label: 'New' },
  { value: 'duplicates', label: 'Already here' },
  { value: 'problems', label: 'Problems' },
];

function ImportButton({ preview, isCurrent, onPress }) {
  const { collection, newRecords, questions } = preview;
  const unansweredCount = questions.filter(({ answer }) => answer === null).length;
  if (newRecords.length === 0) return <AppButton disabled label="Nothing new to import" />;
  if (unansweredCount > 0) {
    return (
      <AppButton disabled label={`Answer ${formatCount(unansweredCount, 'question')} first`} />
    );
  }
  const label = `Import ${formatRecordCount(collection, newRecords.length)}`;
  return <AppButton label={label} loading={!isCurrent} disabled={!isCurrent} onPress={onPress} />;
}

/** The steps after a file has been read: preview, progress and result. */
export function ImportReview({ file, onChooseFile }) {
  const eventTypes = useEventTypes();
  const [tab, setTab] = useState('summary');
  const [choices, setChoices] = useState({
    targets: {},
    answers: {},
    kind: 'talent',
    typeId: eventTypes[0]?.id,
  });
  const { preview, isCurrent, startImport, isImporting, importError, storedCount, result } =
    useImportPreview(file, choices);
  useLeaveGuard(Object.keys(choices.targets).length > 0 && !isImporting && !result);

  if (result) {
    return (
      <Screen title="Import">
        <ImportResult result={result} onChooseFile={onChooseFile} />
      </Screen>
    );
  }
  if (isImporting) {
    const totalCount = preview.newRecords.length;
    const label = `Adding ${formatRecordCount(preview.collection, totalCount)}`;
    return (
      <Screen title="Import">
        <LoadingState label={label} progress={storedCount / totalCount} />
      </Screen>
    );
  }
  if (!preview) {
    return (
      <Screen title="Import">
        <LoadingState label="Checking what is already here" />
      </Screen>
    );
  }
  return (
    <Screen
      title="Import"
      error={
        importError && `${importError.message.replace(/\.$/, '')}. Import again to add the rest.`
      }
      scroll={tab === 'summary'}
      subheader={<TabStrip label="Preview" tabs={TABS} value={tab} onChange={setTab} />}
      footer={<ImportButton preview={preview} isCurrent={isCurrent} onPress={startImport} />}
    >
      {tab === 'summary' ? (
        <>
          <FileCard file={file} preview={preview} onOpenList={setTab} onChooseFile={onChooseFile} />
          <ImportChoices preview={preview} choices={choices} onChange={setChoices} />
        </>
      ) : (
        <PreviewList preview={preview} listName={tab} />
      )}
    </Screen>
  );
}
