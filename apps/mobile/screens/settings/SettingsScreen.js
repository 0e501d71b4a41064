import { ROLE_LABELS } from '@callboard/core/permissions';
import { AppText, ItemRow, Panel, SectionHeading, SwitchRow } from '@callboard/ui';
import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { NotificationSwitch } from '../../components/notices/NotificationSwitch';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Screen } from '../../components/Screen';
import { useAccount, useAgency } from '../../context/agency';
import { useSignOut } from '../../hooks/useSignOut';
import { useTask } from '../../hooks/useTask';
import { useUnits } from '../../hooks/useUnits';
import { getSettingsLinks } from './settingsLinks';

export function SettingsScreen({ navigation }) {
  const account = useAccount();
  const agency = useAgency();
  const signOut = useTask(useSignOut());
  const [units, setUnits] = useUnits();

  const renderLinks = (section) =>
    getSettingsLinks(account, section).map(({ route, title, subtitle, icon }) => (
      <ItemRow
        key={route}
        title={title}
        subtitle={subtitle}
        icon={icon}
        onPress={() => navigation.navigate(route)}
      />
    ));
  const agencyLinks = renderLinks('agency');

  return (
    <Screen title="Settings">
      <Panel divided>
        <ItemRow
          aria-label={`My profile, ${account.fullName}`}
          left={<PersonAvatar personId={account.personId} name={account.fullName} size={56} />}
          title={account.fullName}
          subtitle={`${ROLE_LABELS[account.role]} at ${agency.name}\n${account.email}`}
          onPress={() => navigation.navigate('MyProfile')}
        />
      </Panel>

      {agencyLinks.length > 0 && (
        <>
          <SectionHeading title="Agency" />
          <Panel divided>{agencyLinks}</Panel>
        </>
      )}

      <SectionHeading title="Data" />
      <Panel divided>{renderLinks('data')}</Panel>

      <SectionHeading title="You" />
      <Panel divided>
        {renderLinks('personal')}
        <NotificationSwitch />
        <SwitchRow
          label="Feet and inches"
          description="For sizes on this device"
          value={units === 'imperial'}
          onValueChange={(isImperial) => setUnits(isImperial ? 'imperial' : 'metric')}
        />
      </Panel>

      <Panel divided>
        <ItemRow
          icon="logout"
          title="Sign out"
          chevron={false}
          disabled={signOut.isRunning}
          onPress={() => signOut.run()}
        />
        <ItemRow
          danger
          icon="account-remove-outline"
          title="Delete my account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Panel>
      <AppText variant="small" color="textSecondary" style={styles.version}>
        Callboard {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
