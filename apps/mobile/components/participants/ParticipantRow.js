import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { joinDetails } from '@callboard/core/text';
import { ItemRow, spacing } from '@callboard/ui';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePaneWidth } from '../../hooks/usePaneWidth';
import { usePersonName } from '../../hooks/usePersonName';
import { PersonAvatar } from '../PersonAvatar';
import { useCallTimeText } from './useCallTimeText';

const AVATAR_SIZE = 40;
const MIN_WIDTH_FOR_INLINE_TAGS = 370;

/** A template's rows have no `event`. `rowProps` are passed to ItemRow. */
export function ParticipantRow({ personId, entry, event, showRole, tags, ...rowProps }) {
  const name = usePersonName(personId, entry);
  const callTimeText = useCallTimeText(event, personId);
  const hasInlineTags =
    usePaneWidth() / useWindowDimensions().fontScale >= MIN_WIDTH_FOR_INLINE_TAGS;
  const isRoleShown = showRole && !(entry.role === 'other' && entry.label);
  const roleText = joinDetails([isRoleShown && PERSON_KIND_LABELS[entry.role], entry.label]);
  return (
    <>
      <ItemRow
        title={name}
        subtitle={[roleText, callTimeText].filter(Boolean).join('\n')}
        left={<PersonAvatar personId={personId} name={entry.name} size={AVATAR_SIZE} />}
        right={hasInlineTags && tags}
        {...rowProps}
      />
      {!hasInlineTags && <View style={styles.tagsBelow}>{tags}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  // The margins cancel out when no tag renders.
  tagsBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    marginLeft: spacing.lg + AVATAR_SIZE + spacing.md,
  },
});
