import {
  AppButton,
  AppText,
  createThemedStyles,
  ItemRow,
  Panel,
  radii,
  spacing,
  Touchable,
} from '@callboard/ui';
import { View } from 'react-native';
import { SOURCE_TYPES } from './sourceTypes';

/** The file's name, and how many of its records are new, already here and left out. */
export function FileCard({ file, preview, onOpenList, onChooseFile }) {
  const styles = useStyles();
  const counts = [
    { listName: 'newRecords', label: 'New', count: preview.newRecords.length, color: 'success' },
    {
      listName: 'duplicates',
      label: 'Already here',
      count: preview.duplicates.length,
      color: 'text',
    },
    { listName: 'problems', label: 'Problems', count: preview.problems.length, color: 'error' },
  ];
  return (
    <Panel style={styles.card}>
      <ItemRow
        flush
        icon={SOURCE_TYPES[file.source.type].icon}
        title={file.name}
        subtitle="Nothing is added yet"
        numberOfLines={2}
        action={<AppButton compact variant="text" label="Change" onPress={onChooseFile} />}
      />
      <View style={styles.counts}>
        {counts.map(({ listName, label, count, color }) => (
          <Touchable key={listName} onPress={() => onOpenList(listName)} style={styles.count}>
            <AppText variant="title" color={count > 0 ? color : 'textSecondary'}>
              {count.toLocaleString('en')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  count: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
}));
