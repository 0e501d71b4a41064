import { toggleElement } from '@callboard/core/collections';
import { AppButton, EmptyState, IconAction } from '@callboard/ui';
import { useCallback, useState } from 'react';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { usePreference } from '../../context/preferences';
import { usePaneWidth } from '../../hooks/usePaneWidth';
import { useUnits } from '../../hooks/useUnits';
import { FilterSheet } from './FilterSheet';
import { QuickFilters } from './QuickFilters';
import { ResultSummary } from './ResultSummary';
import { SelectionActions } from './SelectionActions';
import { TalentRow, TalentTile } from './TalentItems';
import { EMPTY_FILTERS, useTalentSearch } from './useTalentSearch';

const MIN_TILE_WIDTH = 160;

const getTalentId = (talent) => talent.id;

function NoTalents({ search }) {
  if (search.filterCount === 0) {
    return (
      <EmptyState
        icon="account-search-outline"
        title="No talents yet"
        message="Add talents under People to see who is free."
      />
    );
  }
  return (
    <EmptyState
      icon="account-search-outline"
      title="No one matches"
      message="A talent without a size is left out when you filter by it."
    >
      <AppButton
        variant="secondary"
        label="Clear filters"
        onPress={() => search.changeCriteria(EMPTY_FILTERS)}
      />
    </EmptyState>
  );
}

export function WhoIsFreeScreen() {
  const search = useTalentSearch();
  const { criteria, talents, changeCriteria } = search;
  const [units] = useUnits();
  const [isGrid, setIsGrid] = usePreference('talentGrid', false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState([]);
  const toggleTalent = useCallback(
    (personId) => setSelectedIds((ids) => toggleElement(ids, personId)),
    [],
  );
  const paneWidth = usePaneWidth();
  const hasSelection = selectedIds.length > 0;
  const TalentItem = isGrid ? TalentTile : TalentRow;

  const renderTalent = ({ item: talent }) => (
    <TalentItem
      talent={talent}
      units={units}
      availability={search.availabilityByPerson.get(talent.id) ?? 'free'}
      isScheduleComplete={search.coverage === 'ready'}
      isSelected={selectedIds.includes(talent.id)}
      onToggle={toggleTalent}
    />
  );

  return (
    <Screen
      title={hasSelection ? `${selectedIds.length} selected` : 'Who is free'}
      scroll={false}
      actions={
        <>
          {hasSelection && (
            <IconAction
              icon="selection-remove"
              label="Clear selection"
              onPress={() => setSelectedIds([])}
            />
          )}
          <IconAction
            icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
            label={isGrid ? 'Show as a list' : 'Show photos'}
            onPress={() => setIsGrid(!isGrid)}
          />
        </>
      }
      footer={
        hasSelection && <SelectionActions personIds={selectedIds} interval={criteria.interval} />
      }
    >
      <ItemList
        key={isGrid}
        data={talents}
        numColumns={isGrid ? Math.max(2, Math.floor(paneWidth / MIN_TILE_WIDTH)) : 1}
        keyExtractor={getTalentId}
        renderItem={renderTalent}
        ListEmptyComponent={<NoTalents search={search} />}
        ListHeaderComponent={
          <>
            <QuickFilters criteria={criteria} onChange={changeCriteria} />
            <ResultSummary search={search} onOpenFilters={() => setIsFilterSheetOpen(true)} />
          </>
        }
      />
      {isFilterSheetOpen && (
        <FilterSheet
          criteria={criteria}
          matchCount={talents.length}
          onChange={changeCriteria}
          onDismiss={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
