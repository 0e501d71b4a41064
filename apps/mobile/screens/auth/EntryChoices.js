import { ItemRow, Panel } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';

export function EntryChoices() {
  const navigation = useNavigation();
  return (
    <Panel divided>
      <ItemRow
        icon="domain-plus"
        title="Create an agency"
        subtitle="Start a workspace as its admin"
        onPress={() => navigation.navigate('CreateAgency')}
      />
      <ItemRow
        icon="ticket-confirmation-outline"
        title="Join with a code"
        subtitle="Use the invite from your agency"
        onPress={() => navigation.navigate('JoinAgency')}
      />
    </Panel>
  );
}
