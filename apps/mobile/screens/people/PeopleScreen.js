import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { formatCount } from '@callboard/core/text';
import {
  AppText,
  createThemedStyles,
  Fab,
  FAB_CLEARANCE,
  SearchField,
  spacing,
  TabStrip,
} from '@callboard/ui';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { HeaderChip } from '../../components/HeaderChip';
import { ItemList } from '../../components/ItemList';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { useAccount, useCan } from '../../context/agency';
import { usePeople } from '../../hooks/useRoster';
import { PeopleEmptyState } from './PeopleEmptyState';

const TABS = [
  { value: 'all', label: 'All' },
  ...['talent', 'staff', 'client'].map((kind) => ({
    value: kind,
    label: PERSON_KIND_LABELS[kind],
  })),
];

const getPersonId = (person) => person.id;

export function PeopleScreen({ navigation }) {
  const styles = useStyles();
  const can = useCan();
  const ownPersonId = useAccount().personId;
  const listRef = useRef(null);
  const [filter, setFilter] = useState({ query: '', tab: 'all' });
  const kind = filter.tab === 'all' ? undefined : filter.tab;
  const people = usePeople({ query: filter.query, kinds: kind && [kind] });

  function changeFilter(changes) {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const addPerson = () => navigation.navigate('PersonForm', kind && { kind });
  const openPerson = useCallback(
    (personId) => navigation.navigate('PersonDetail', { personId }),
    [navigation],
  );
  const renderPerson = useCallback(
    ({ item }) => <PersonRow person={item} onPress={openPerson} />,
    [openPerson],
  );

  // A new agency's list holds its founder, so the empty state follows that row.
  const isUnfiltered = !kind && !filter.query;
  const hasOtherPeople = people.some(({ id }) => !isUnfiltered || id !== ownPersonId);
  const emptyState = (
    <PeopleEmptyState
      query={filter.query.trim()}
      kind={kind}
      isBelowOwnRow={people.length > 0}
      onAdd={addPerson}
      onImport={() => navigation.navigate('Import')}
      onSearchAll={() => changeFilter({ tab: 'all' })}
    />
  );
  const countText = (
    <AppText variant="caption" color="textSecondary" style={styles.count}>
      {formatCount(people.length, 'person', 'people')}
    </AppText>
  );

  return (
    <Screen
      title="People"
      scroll={false}
      actions={
        <HeaderChip
          icon="calendar-search"
          label="Who is free"
          onPress={() => navigation.navigate('WhoIsFree')}
        />
      }
      subheader={
        <>
          <SearchField
            label="Search people"
            placeholder="Search by name, tag or phone"
            value={filter.query}
            onChangeText={(query) => changeFilter({ query })}
            style={styles.search}
          />
          <TabStrip
            label="Kind of person"
            tabs={TABS}
            value={filter.tab}
            onChange={(tab) => changeFilter({ tab })}
          />
        </>
      }
      fab={can('create', 'people') && <Fab label="New person" onPress={addPerson} />}
    >
      <View style={styles.list}>
        <ItemList
          ref={listRef}
          data={people}
          keyExtractor={getPersonId}
          renderItem={renderPerson}
          contentContainerStyle={styles.listContent}
          ListFooterComponent={hasOtherPeople ? countText : emptyState}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  search: { marginHorizontal: spacing.lg },
  list: { flex: 1, backgroundColor: colors.surface },
  listContent: { paddingTop: spacing.xs, paddingBottom: FAB_CLEARANCE },
  count: { paddingTop: spacing.md, textAlign: 'center' },
}));
