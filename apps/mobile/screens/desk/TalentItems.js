import { getCoverPhotoKey } from '@callboard/core/people';
import { formatSize, formatSizeWithUnit } from '@callboard/core/sizes';
import { joinDetails } from '@callboard/core/text';
import {
  AppText,
  createThemedStyles,
  Icon,
  ItemRow,
  Panel,
  radii,
  scaleLineCount,
  spacing,
} from '@callboard/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { AvailabilityTag } from '../../components/AvailabilityTag';
import { MediaImage } from '../../components/media/MediaImage';
import { PersonAvatar } from '../../components/PersonAvatar';

/** "178 cm · 82/61/89" */
function formatMeasurements(sizes, units) {
  const keys = [sizes.bust_cm ? 'bust_cm' : 'chest_cm', 'waist_cm', 'hips_cm'];
  const figure =
    keys.some((key) => sizes[key]) &&
    keys.map((key) => formatSize(key, sizes[key], units) || '–').join('/');
  return (
    joinDetails([formatSizeWithUnit('height_cm', sizes.height_cm, units), figure]) || 'No sizes yet'
  );
}

function SelectionIcon({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isSelected ? 'primary' : 'outline'}
    />
  );
}

export const TalentRow = memo(function TalentRow({
  talent,
  units,
  isSelected,
  onToggle,
  ...tagProps
}) {
  const styles = useStyles();
  return (
    <ItemRow
      role="checkbox"
      aria-checked={isSelected}
      title={talent.fullName}
      subtitle={formatMeasurements(talent.sizes, units)}
      numberOfLines={1}
      chevron={false}
      left={<PersonAvatar personId={talent.id} size={44} />}
      right={
        <View style={styles.status}>
          <AvailabilityTag {...tagProps} />
          <SelectionIcon isSelected={isSelected} />
        </View>
      }
      onPress={() => onToggle(talent.id)}
    />
  );
});

export const TalentTile = memo(function TalentTile({
  talent,
  units,
  isSelected,
  onToggle,
  ...tagProps
}) {
  const styles = useStyles();
  const coverPhotoKey = getCoverPhotoKey(talent);
  return (
    <Panel
      role="checkbox"
      aria-checked={isSelected}
      padded={false}
      style={styles.tile}
      onPress={() => onToggle(talent.id)}
    >
      {coverPhotoKey ? (
        <MediaImage thumbnail mediaKey={coverPhotoKey} style={styles.photo} />
      ) : (
        <View style={[styles.photo, styles.missingPhoto]}>
          <PersonAvatar personId={talent.id} size={72} />
        </View>
      )}
      <View style={styles.caption}>
        <AppText variant="bodyStrong" numberOfLines={scaleLineCount(1)}>
          {talent.fullName}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={scaleLineCount(1)}>
          {formatMeasurements(talent.sizes, units)}
        </AppText>
      </View>
      <View style={styles.overlay}>
        <View style={styles.selection}>
          <SelectionIcon isSelected={isSelected} />
        </View>
        <AvailabilityTag {...tagProps} />
      </View>
    </Panel>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tile: { margin: spacing.sm },
  photo: { aspectRatio: 4 / 5, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  missingPhoto: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  caption: { padding: spacing.md },
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  selection: { borderRadius: radii.full, backgroundColor: colors.surface },
}));
