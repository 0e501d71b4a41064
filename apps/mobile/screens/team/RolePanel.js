import { getGrantableDefaults } from '@callboard/core/accounts';
import { canGrant, ROLE_LABELS, ROLES } from '@callboard/core/permissions';
import { ChoiceChips, Panel, SectionHeading } from '@callboard/ui';
import { useAccount } from '../../context/agency';
import { ROLE_DESCRIPTIONS } from './accessLabels';

/** `access` is `{ role, grants }`. Choosing another role resets the grants to its defaults. */
export function RolePanel({ access, onChange, readOnly = false }) {
  const grantor = useAccount();
  const options = ROLES.map((role) => ({
    value: role,
    label: ROLE_LABELS[role],
    disabled: role !== access.role && (readOnly || !canGrant(grantor, { role, grants: [] })),
  }));

  function changeRole(role) {
    onChange({ role, grants: getGrantableDefaults(grantor, role) });
  }

  return (
    <>
      <SectionHeading title="Role" />
      <Panel>
        <ChoiceChips
          label="Role"
          options={options}
          value={access.role}
          hint={ROLE_DESCRIPTIONS[access.role]}
          onChange={changeRole}
        />
      </Panel>
    </>
  );
}
