import { Icon, ItemRow, Panel, SectionHeading, Sheet, Tag } from '@callboard/ui';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

const TARGET_TONES = { unmatched: 'neutral', ignored: 'warning' };

/** Shows where each column of a table goes, and lets the user correct it. */
export function ColumnSection({ columns, targets, onChange }) {
  const [editedColumn, setEditedColumn] = useState(null);
  const getTargetLabel = (target) => targets.find(({ value }) => value === target).label;

  function chooseTarget(target) {
    onChange(editedColumn.index, target);
    setEditedColumn(null);
  }

  return (
    <>
      <SectionHeading title="Columns" />
      <Panel divided>
        {columns.map((column) => (
          <ItemRow
            key={column.index}
            title={column.heading}
            subtitle={column.example}
            numberOfLines={1}
            aria-label={`Column ${column.heading}: ${getTargetLabel(column.target)}`}
            right={
              <Tag
                label={getTargetLabel(column.target)}
                tone={TARGET_TONES[column.target] ?? 'primary'}
              />
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </Panel>
      {editedColumn && (
        <Sheet
          visible
          title={`Import “${editedColumn.heading}” as`}
          onDismiss={() => setEditedColumn(null)}
        >
          <ScrollView>
            <View role="radiogroup" aria-label="Field">
              {targets.map(({ value, label }) => (
                <ItemRow
                  key={value}
                  role="radio"
                  aria-checked={value === editedColumn.target}
                  title={label}
                  chevron={false}
                  right={value === editedColumn.target && <Icon name="check" color="primary" />}
                  onPress={() => chooseTarget(value)}
                />
              ))}
            </View>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
