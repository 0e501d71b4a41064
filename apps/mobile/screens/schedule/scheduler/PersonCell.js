import { getShortName } from '@callboard/core/text';
import { AppText, spacing } from '@callboard/ui';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { Deferred } from '../dated/Deferred';
import { MAX_GRID_FONT_SCALE } from '../dated/gridFontScale';
import { TapTarget } from '../dated/TapTarget';

export const PersonCell = memo(function PersonCell({ personId, personName, metrics, actions }) {
  return (
    <View style={[{ width: metrics.nameWidth }, styles.cell]}>
      {metrics.hasAvatars && <PersonAvatar personId={personId} size={30} />}
      <AppText
        aria-hidden
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.name}
      >
        {metrics.hasFullNames ? personName : getShortName(personName)}
      </AppText>
      <Deferred>
        <TapTarget label={personName} onPress={() => actions.openPerson(personId)} />
      </Deferred>
    </View>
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
