import { AppButton, Callout, EmptyState, LoadingState } from '@callboard/ui';
import { Screen } from '../../components/Screen';
import { useCan } from '../../context/agency';
import { EncodingQuestion } from './import/EncodingQuestion';
import { ImportIntro } from './import/ImportIntro';
import { ImportReview } from './import/ImportReview';
import { useImportFile } from './import/useImportFile';

export function ImportScreen() {
  const can = useCan();
  const { file, fileName, isReading, errorMessage, chooseFile, encodingQuestion, chooseEncoding } =
    useImportFile();

  if (!can('create', 'people') && !can('create', 'events')) {
    return (
      <Screen title="Import">
        <EmptyState
          icon="lock-outline"
          title="You cannot import"
          message="Ask an admin for permission to add people or events."
        />
      </Screen>
    );
  }
  if (file) return <ImportReview file={file} onChooseFile={chooseFile} />;
  if (encodingQuestion) {
    return (
      <EncodingQuestion
        question={encodingQuestion}
        onAnswer={chooseEncoding}
        onChooseFile={chooseFile}
      />
    );
  }
  if (isReading) {
    return (
      <Screen title="Import">
        <LoadingState label={`Reading ${fileName}`} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Import"
      footer={<AppButton icon="file-upload-outline" label="Choose a file" onPress={chooseFile} />}
    >
      {errorMessage && (
        <Callout tone="error" title={fileName && `${fileName} was not imported`}>
          {errorMessage}
        </Callout>
      )}
      <ImportIntro onChooseFile={chooseFile} />
    </Screen>
  );
}
