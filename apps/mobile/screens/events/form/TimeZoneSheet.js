import { filterTimeZones, listTimeZones } from '@callboard/core/zones';
import { AppText, EmptyState, ItemRow, SearchField, Sheet, spacing } from '@callboard/ui';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ItemList } from '../../../components/ItemList';

/** Lists zones with their offsets at `time`. Mount it only while it is open. */
export function TimeZoneSheet({ time, onSelect, onDismiss }) {
  const [query, setQuery] = useState('');
  const zones = useMemo(() => listTimeZones(time), [time]);

  const renderZone = ({ item: zone }) => (
    <ItemRow
      title={zone.city}
      subtitle={zone.region}
      right={
        <AppText variant="caption" color="textSecondary">
          {zone.offset}
        </AppText>
      }
      chevron={false}
      onPress={() => onSelect(zone.timeZone)}
    />
  );

  return (
    <Sheet visible title="Time zone" onDismiss={onDismiss}>
      <SearchField
        label="Search cities"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ItemList
        data={filterTimeZones(zones, query)}
        keyExtractor={(zone) => zone.timeZone}
        renderItem={renderZone}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title="No city found"
            message="Try the capital of the country."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
