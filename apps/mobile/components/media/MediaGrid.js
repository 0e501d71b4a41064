import { createThemedStyles, Icon, radii, spacing, Touchable, useAppTheme } from '@callboard/ui';
import { ActivityIndicator, View } from 'react-native';
import { usePaneWidth } from '../../hooks/usePaneWidth';
import { MediaImage } from './MediaImage';

const WIDE_PANE_WIDTH = 560;

/** Thumbnails, followed by an add tile if `onAdd` is given. `labels` is an entry of MEDIA_LABELS. */
export function MediaGrid({ mediaKeys, labels, isPreparing, onOpen, onAdd }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const cellStyle = [styles.cell, { width: usePaneWidth() < WIDE_PANE_WIDTH ? '25%' : '20%' }];

  return (
    <View style={styles.grid}>
      {mediaKeys.map((mediaKey, index) => (
        <View key={mediaKey} style={cellStyle}>
          <Touchable
            aria-label={`${labels.singular} ${index + 1} of ${mediaKeys.length}`}
            onPress={() => onOpen(mediaKey)}
          >
            <MediaImage mediaKey={mediaKey} thumbnail style={styles.tile} />
          </Touchable>
        </View>
      ))}
      {onAdd && (
        <View style={cellStyle}>
          <Touchable
            aria-label={`Add ${labels.noun}`}
            disabled={isPreparing}
            onPress={onAdd}
            style={[styles.tile, styles.addTile]}
          >
            {isPreparing ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name="camera-plus-outline" size={26} color="primary" />
            )}
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { aspectRatio: 4 / 5, borderRadius: radii.md },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
