import { AppButton, AppText, Callout, ItemRow, Panel, SectionHeading } from '@callboard/ui';
import { Screen } from '../../../components/Screen';

export function EncodingQuestion({ question, onAnswer, onChooseFile }) {
  return (
    <Screen
      title="Import"
      footer={<AppButton variant="secondary" label="Choose another file" onPress={onChooseFile} />}
    >
      <SectionHeading title={question.heading} />
      <AppText>{question.prompt}</AppText>
      <Panel divided>
        {question.options.map(({ value, label, sample }) => (
          <ItemRow
            key={value}
            title={sample}
            subtitle={label}
            numberOfLines={0}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Panel>
      <Callout tone="neutral">
        If none is right, save the file again as UTF-8 or as an Excel workbook.
      </Callout>
    </Screen>
  );
}
