import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { AppText, ChoiceChips, Panel, SectionHeading, spacing, Tag } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useEventTypes } from '../../../components/eventTypes/useEventTypes';
import { toOptions } from '../../../lib/toOptions';
import { ColumnSection } from './ColumnSection';

const KIND_OPTIONS = toOptions(PERSON_KIND_LABELS);

function ChoiceCard({ title, description, ...choiceProps }) {
  return (
    <Panel style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {choiceProps.value === undefined && <Tag tone="warning" label="Needs an answer" />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
      <ChoiceChips label={title} {...choiceProps} />
    </Panel>
  );
}

/** Everything that the user can decide about an import. */
export function ImportChoices({ preview, choices, onChange }) {
  const eventTypes = useEventTypes();
  const { collection, questions, columns, targets } = preview;
  const updateChoices = (changes) => onChange({ ...choices, ...changes });

  return (
    <>
      <SectionHeading title="Before you import" />
      {questions.map(({ id, heading, prompt, options }) => (
        <ChoiceCard
          key={id}
          title={heading}
          description={`${prompt} Your answer covers the whole column.`}
          options={options}
          value={choices.answers[id]}
          onChange={(answer) => updateChoices({ answers: { ...choices.answers, [id]: answer } })}
        />
      ))}
      {collection === 'people' ? (
        <ChoiceCard
          title="Add people as"
          description="For those whose kind is not in the file."
          options={KIND_OPTIONS}
          value={choices.kind}
          onChange={(kind) => updateChoices({ kind })}
        />
      ) : (
        <ChoiceCard
          title="Add events as"
          description="For those with no type in their title or category."
          options={eventTypes.map(({ id, name }) => ({ value: id, label: name }))}
          value={choices.typeId}
          onChange={(typeId) => updateChoices({ typeId })}
        />
      )}
      {columns.length > 0 && (
        <ColumnSection
          columns={columns}
          targets={targets}
          onChange={(index, target) =>
            updateChoices({ targets: { ...choices.targets, [index]: target } })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: spacing.xl,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
