import { listCustomValues } from '@callboard/core/customFields';
import { Panel, SectionHeading, ValueRow } from '@callboard/ui';
import { View } from 'react-native';
import { useFieldDefs } from './useFieldDefs';

/** A lock marks a value that talents do not see. */
function CustomValueRow({ fieldDef: { name, visibleToTalent }, text }) {
  return (
    <View role="group" aria-label={visibleToTalent ? name : `${name}, agency only`}>
      <ValueRow label={name} icon={visibleToTalent ? undefined : 'lock-outline'} value={text} />
    </View>
  );
}

export function CustomFieldValues({ target, values }) {
  const rows = listCustomValues(useFieldDefs(target), values);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeading title="Details" />
      <Panel divided>
        {rows.map((row) => (
          <CustomValueRow key={row.fieldDef.id} {...row} />
        ))}
      </Panel>
    </>
  );
}
