import { IconAction, ItemRow, Panel, SectionHeading } from '@callboard/ui';
import { BookOutSection } from '../../components/bookOuts/BookOutSection';
import { CustomFieldValues } from '../../components/customFields/CustomFieldValues';
import { NotificationSwitch } from '../../components/notices/NotificationSwitch';
import { ContactSection } from '../../components/person/ContactSection';
import { PersonHeaderCard } from '../../components/person/PersonHeaderCard';
import { PhotosSection } from '../../components/person/PhotosSection';
import { SizesSection } from '../../components/person/SizesSection';
import { Screen } from '../../components/Screen';
import { useAccount, useCan, useRecord } from '../../context/agency';
import { useExports } from '../../hooks/useExports';
import { useSignOut } from '../../hooks/useSignOut';

function ProfileSections({ person }) {
  return (
    <>
      <PersonHeaderCard person={person} />
      <BookOutSection person={person} />
      <SizesSection person={person} />
      <PhotosSection person={person} />
      <ContactSection person={person} />
      <CustomFieldValues target="person" values={person.custom} />
    </>
  );
}

export function MyProfileScreen({ navigation }) {
  const { personId, email } = useAccount();
  const person = useRecord('people', personId);
  const can = useCan();
  const signOut = useSignOut();
  const { exportPersonSchedule } = useExports();

  return (
    <Screen
      title="My Profile"
      actions={
        <>
          {person && can('edit', 'people', person) && (
            <IconAction
              icon="pencil-outline"
              label="Edit"
              onPress={() => navigation.navigate('PersonForm', { personId })}
            />
          )}
          <IconAction
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {person && <ProfileSections person={person} />}
      <SectionHeading title="Account" />
      <Panel divided>
        <NotificationSwitch />
        {person && (
          <ItemRow
            icon="history"
            title="All my bookings"
            onPress={() => navigation.navigate('PersonSchedule', { personId })}
          />
        )}
        {person && (
          <ItemRow
            icon="calendar-export"
            title="Export my schedule"
            onPress={() => exportPersonSchedule(personId)}
          />
        )}
        <ItemRow
          icon="logout"
          title="Sign out"
          subtitle={email}
          chevron={false}
          onPress={signOut}
        />
      </Panel>
    </Screen>
  );
}
