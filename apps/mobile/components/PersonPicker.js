import { toggleElement } from '@callboard/core/collections';
import { PERSON_KIND_LABELS, PERSON_KINDS } from '@callboard/core/records';
import { collapseWhitespace, foldText } from '@callboard/core/text';
import {
  AppButton,
  Callout,
  EmptyState,
  Icon,
  ItemRow,
  SearchField,
  Sheet,
  spacing,
} from '@callboard/ui';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions, useCan } from '../context/agency';
import { usePeople } from '../hooks/useRoster';
import { useTask } from '../hooks/useTask';
import { ItemList } from './ItemList';
import { PersonRow } from './PersonRow';

const getPersonId = (person) => person.id;

/**
 * A searchable list of the people of `kinds`. `onDone(ids)` receives the whole selection, and the
 * caller then hides the picker. `renderStatus(personId)` draws beside a name.
 */
export function PersonPicker({ visible, ...pickerProps }) {
  // Mounting on open resets the search and the selection.
  return visible ? <PickerSheet {...pickerProps} /> : null;
}

function movePinnedFirst(people, pinnedIds) {
  if (pinnedIds.length === 0) return people;
  const pinnedIdSet = new Set(pinnedIds);
  return people
    .filter(({ id }) => pinnedIdSet.has(id))
    .concat(people.filter(({ id }) => !pinnedIdSet.has(id)));
}

function PickerSheet({
  title,
  kinds,
  multiple = false,
  selectedIds = [],
  renderStatus,
  allowCreate = false,
  onDone,
  onDismiss,
}) {
  const can = useCan();
  const { createRecord } = useActions();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState(selectedIds);
  // Updated only when the list is replaced, so that a row never moves under the user's finger.
  const [pinnedIds, setPinnedIds] = useState(selectedIds);
  const matches = usePeople({ query, kinds });
  const people = useMemo(() => movePinnedFirst(matches, pinnedIds), [matches, pinnedIds]);

  const typedName = collapseWhitespace(query);
  const canCreate = allowCreate && can('create', 'people');
  const isNewName =
    typedName !== '' && foldText(matches[0]?.fullName ?? '') !== foldText(typedName);

  function changeQuery(nextQuery, nextPinnedIds = checkedIds) {
    setQuery(nextQuery);
    setPinnedIds(nextPinnedIds);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function togglePerson(personId) {
    if (!multiple) onDone([personId]);
    else setCheckedIds((ids) => toggleElement(ids, personId));
  }

  const creation = useTask(async (kind) => {
    const personId = await createRecord('people', { kind, fullName: typedName });
    changeQuery('', [...checkedIds, personId]);
    togglePerson(personId);
  });

  function renderPerson({ item: person }) {
    const isChecked = checkedIds.includes(person.id);
    const trailingContent = (
      <View style={styles.trailingContent}>
        {renderStatus?.(person.id)}
        {isChecked && <Icon name="check-circle" size={24} color="primary" />}
        {multiple && !isChecked && <Icon name="circle-outline" size={24} color="outline" />}
      </View>
    );
    const checkboxProps = multiple && { role: 'checkbox', 'aria-checked': isChecked };
    return (
      <PersonRow
        person={person}
        right={trailingContent}
        chevron={false}
        onPress={togglePerson}
        {...checkboxProps}
      />
    );
  }

  const creationRows = (kinds ?? PERSON_KINDS).map((kind) => (
    <ItemRow
      key={kind}
      icon="account-plus-outline"
      title={`Add “${typedName}” as ${PERSON_KIND_LABELS[kind].toLowerCase()}`}
      chevron={false}
      disabled={creation.isRunning}
      onPress={() => creation.run(kind)}
    />
  ));
  const doneLabel = checkedIds.length > 0 ? `Done (${checkedIds.length})` : 'Done';

  return (
    <Sheet
      visible
      title={title}
      onDismiss={onDismiss}
      footer={multiple && <AppButton label={doneLabel} onPress={() => onDone(checkedIds)} />}
    >
      <View style={styles.header}>
        <SearchField
          label="Search people"
          placeholder={canCreate ? 'Search, or type a new name' : 'Search people'}
          value={query}
          onChangeText={changeQuery}
        />
        {creation.error ? <Callout tone="error">{creation.error.message}</Callout> : null}
      </View>
      <ItemList
        ref={listRef}
        data={people}
        keyExtractor={getPersonId}
        renderItem={renderPerson}
        ListFooterComponent={canCreate && isNewName ? <View>{creationRows}</View> : null}
        ListEmptyComponent={
          canCreate && isNewName ? null : (
            <EmptyState
              title={typedName ? 'No one found' : 'No one here yet'}
              message={canCreate ? 'Type a name to add someone.' : undefined}
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  trailingContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
