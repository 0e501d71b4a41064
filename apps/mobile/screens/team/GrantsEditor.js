import { hidesParticipants, setGrantScope } from '@callboard/core/accounts';
import { ACTIONS, AREAS, getGrantedScope } from '@callboard/core/permissions';
import { AppText, Callout, Panel, SectionHeading, spacing } from '@callboard/ui';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { AREA_LABELS, OWN_SCOPE_DESCRIPTIONS } from './accessLabels';
import { GrantRow } from './GrantRow';

/** The area × action × scope matrix of `access`. An admin has everything, so there is nothing to show. */
export function GrantsEditor({ access, onChange, readOnly = false }) {
  if (access.role === 'admin') return null;

  return AREAS.map((area) => (
    <Fragment key={area}>
      <SectionHeading title={AREA_LABELS[area]} />
      <Panel divided>
        {ACTIONS.map((action) => (
          <GrantRow
            key={action}
            area={area}
            action={action}
            scope={getGrantedScope(access, area, action)}
            readOnly={readOnly}
            onChange={(scope) =>
              onChange({ ...access, grants: setGrantScope(access.grants, { area, action, scope }) })
            }
          />
        ))}
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {OWN_SCOPE_DESCRIPTIONS[area]}
        </AppText>
      </Panel>
      {area === 'people' && hidesParticipants(access) && (
        <Callout tone="warning">
          They can view more events than people. Anyone they may not view shows as “Hidden person”,
          and stays on the event when they save it.
        </Callout>
      )}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
