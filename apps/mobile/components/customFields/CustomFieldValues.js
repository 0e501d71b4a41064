import { listCustomValues } from '@callboard/core/customFields';
import { Panel, SectionHeading, ValueRow } from '@callboard/ui';
import { useFieldDefs } from './useFieldDefs';

/** A lock marks the values that talents do not see. */
export function CustomFieldValues({ target, values }) {
  const rows = listCustomValues(useFieldDefs(target), values);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeading title="Details" />
      <Panel divided>
        {rows.map(({ fieldDef, text }) => (
          <ValueRow
            key={fieldDef.id}
            role="group"
            aria-label={fieldDef.visibleToTalent ? fieldDef.name : `${fieldDef.name}, agency only`}
            label={fieldDef.name}
            icon={fieldDef.visibleToTalent ? undefined : 'lock-outline'}
            value={text}
          />
        ))}
      </Panel>
    </>
  );
}
