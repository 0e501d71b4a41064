import { getShortName } from '@callboard/core/text';
import { AppText, spacing, Touchable } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '../../../components/PersonAvatar';

export const PersonCell = memo(function PersonCell({ personId, personName, metrics, actions }) {
  return (
    <Touchable
      aria-label={personName}
      onPress={() => actions.openPerson(personId)}
      style={[styles.cell, { width: metrics.nameWidth }]}
    >
      {metrics.hasAvatars && <PersonAvatar personId={personId} size={30} />}
      <AppText variant="captionStrong" numberOfLines={2} style={styles.name}>
        {metrics.hasFullNames ? personName : getShortName(personName)}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 46,
    paddingTop: 10,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
  },
  name: { flexShrink: 1 },
});
