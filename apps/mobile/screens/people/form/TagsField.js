import { addTags, suggestTags } from '@callboard/core/people';
import { Panel, SectionHeading, spacing, TextField, ToggleChip } from '@callboard/ui';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { usePersonTags } from '../../../hooks/useRoster';

const STARTER_BOARDS = ['Women', 'Men', 'New faces'];
const MAX_SUGGESTIONS = 6;

export function TagsField({ control, kind }) {
  const { field, fieldState } = useController({ control, name: 'tags' });
  const { ref, value, onChange } = field;
  const { selected, input } = value;
  const usedTags = usePersonTags();
  const knownTags = [...new Set([...usedTags, ...STARTER_BOARDS])];
  // Most tags are talents' boards, so other kinds get suggestions only while typing.
  const suggestions = kind === 'talent' || input ? suggestTags(selected, input, knownTags) : [];
  // An error of one tag is stored under its index.
  const error = [fieldState.error].flat().find(Boolean);

  const commitTags = (text) =>
    onChange({ selected: addTags(selected, text, knownTags), input: '' });
  const removeTag = (removedTag) =>
    onChange({ selected: selected.filter((tag) => tag !== removedTag), input });

  return (
    <>
      <SectionHeading title="Tags" />
      <Panel style={styles.panel}>
        <TextField
          ref={ref}
          label="Add a tag"
          value={input}
          error={error?.message}
          autoComplete="off"
          enterKeyHint="done"
          onChangeText={(text) => onChange({ selected, input: text })}
          onSubmitEditing={() => commitTags(input)}
        />
        <View style={styles.chips}>
          {selected.map((tag) => (
            <ToggleChip
              key={tag}
              selected
              icon="check"
              label={tag}
              onPress={() => removeTag(tag)}
            />
          ))}
          {suggestions.slice(0, MAX_SUGGESTIONS).map((tag) => (
            <ToggleChip
              key={tag}
              selected={false}
              icon="plus"
              label={tag}
              onPress={() => onChange({ selected: [...selected, tag], input: '' })}
            />
          ))}
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
