import { listCustomValues } from '@callboard/core/customFields';
import { AppText, Panel, SectionHeading, spacing, ValueRow } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useFieldDefs } from './useFieldDefs';

const MAX_INLINE_LENGTH = 24;

/** A lock marks a value that talents do not see. A long value goes under its label. */
function CustomValueRow({ fieldDef: { name, visibleToTalent }, text }) {
  const isInline = text.length <= MAX_INLINE_LENGTH;
  return (
    <View role="group" aria-label={visibleToTalent ? name : `${name}, agency only`}>
      <ValueRow
        label={name}
        icon={visibleToTalent ? undefined : 'lock-outline'}
        value={isInline ? text : ''}
      />
      {!isInline && (
        <AppText selectable variant="bodyStrong" style={styles.longValue}>
          {text}
        </AppText>
      )}
    </View>
  );
}

export function CustomFieldValues({ target, values }) {
  const rows = listCustomValues(useFieldDefs(target), values);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeading title="Details" />
      <Panel divided>
        {rows.map((row) => (
          <CustomValueRow key={row.fieldDef.id} {...row} />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  longValue: { marginTop: -spacing.sm, marginBottom: spacing.md, marginHorizontal: spacing.lg },
});
