import { AppButton, EmptyState, ItemRow, Panel } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCan } from '../../../context/agency';
import { listStyles } from '../../../components/agenda/listStyles';

const NEXT_STEPS = [
  {
    route: 'Import',
    collection: 'people',
    icon: 'file-import-outline',
    title: 'Import your people',
    subtitle: 'From a spreadsheet or contacts file',
  },
  {
    route: 'InviteUser',
    collection: 'accounts',
    icon: 'account-multiple-plus-outline',
    title: 'Invite your team',
    subtitle: 'Give bookers and talents a sign-in',
  },
];

export function GettingStarted() {
  const navigation = useNavigation();
  const can = useCan();
  const canCreateEvent = can('create', 'events');
  const nextSteps = NEXT_STEPS.filter(({ collection }) => can('create', collection));
  return (
    <>
      <EmptyState
        icon="calendar-blank-outline"
        title="No events yet"
        message={
          canCreateEvent
            ? 'Book your first shoot, casting or show.'
            : 'Events appear here as soon as they are booked.'
        }
        style={styles.emptyState}
      >
        {canCreateEvent && (
          <AppButton label="Create an event" onPress={() => navigation.navigate('EventForm')} />
        )}
        {can('create', 'templates') && (
          <AppButton
            label="Create a template"
            variant="secondary"
            onPress={() => navigation.navigate('TemplateForm')}
          />
        )}
      </EmptyState>
      {nextSteps.length > 0 && (
        <View style={[listStyles.row, styles.nextSteps]}>
          <Panel divided>
            {nextSteps.map(({ route, icon, title, subtitle }) => (
              <ItemRow
                key={route}
                icon={icon}
                title={title}
                subtitle={subtitle}
                chevron
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </Panel>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 0 },
  nextSteps: { maxWidth: 440 },
});
