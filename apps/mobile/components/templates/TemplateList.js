import { searchTemplates } from '@callboard/core/templates';
import { EmptyState, LoadingState, SearchField, spacing } from '@callboard/ui';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords, useSyncStatus } from '../../context/agency';
import { ItemList } from '../ItemList';

const MIN_SEARCHABLE_COUNT = 8;

/** `emptyAction` is the button of the empty state. `listProps` are passed to FlashList. */
export function TemplateList({ renderTemplate, emptyAction, ...listProps }) {
  const templates = useRecords('templates');
  const isSyncing = useSyncStatus(({ progress }) => progress !== null);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchTemplates(templates, query), [templates, query]);

  if (templates.length === 0) {
    if (isSyncing) return <LoadingState label="Loading templates" />;
    return (
      <EmptyState
        icon="content-copy"
        title="No templates yet"
        message="A template keeps the type, length, people and notes of a job that you book often."
      >
        {emptyAction}
      </EmptyState>
    );
  }

  return (
    <>
      {(templates.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField
          label="Search templates"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <ItemList
        data={matches}
        keyExtractor={(template) => template.id}
        renderItem={({ item }) => renderTemplate(item)}
        ListEmptyComponent={<EmptyState title="No template found" message="Try another word." />}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
