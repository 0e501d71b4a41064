import { compareScopes, getScope } from '@callboard/core/permissions';
import { AppText, ChoiceChips, spacing, ValueRow } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/agency';
import { ACTION_LABELS, AREA_LABELS } from './accessLabels';

const OFF_OPTION = { value: null, label: 'Off' };
const SCOPE_OPTIONS = [OFF_OPTION, { value: 'own', label: 'Own' }, { value: 'all', label: 'All' }];

export function GrantRow({ area, action, scope, onChange, readOnly }) {
  const grantorScope = getScope(useAccount(), area, action);
  // Whatever someone creates is their own, so both scopes of `create` allow the same.
  const options =
    action === 'create'
      ? [OFF_OPTION, { value: scope ?? grantorScope ?? 'own', label: 'On' }]
      : SCOPE_OPTIONS;

  if (readOnly) {
    return (
      <ValueRow
        label={ACTION_LABELS[action]}
        value={options.find(({ value }) => value === scope).label}
      />
    );
  }
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{ACTION_LABELS[action]}</AppText>
      <ChoiceChips
        label={`${AREA_LABELS[area]}: ${ACTION_LABELS[action]}`}
        options={options.map((option) => ({
          ...option,
          disabled: compareScopes(option.value, grantorScope) > 0,
        }))}
        value={scope}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
