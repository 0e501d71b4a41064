import { AppButton, ButtonRow } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../context/agency';
import { useDocuments } from '../../hooks/useDocuments';

export function SelectionActions({ personIds, interval }) {
  const navigation = useNavigation();
  const canBook = useCan()('create', 'events');
  const { shareCompCards, isPreparing } = useDocuments();
  const openEventForm = (booking) =>
    navigation.navigate('EventForm', { ...interval, personIds, booking });
  return (
    <ButtonRow>
      <AppButton
        compact
        variant="secondary"
        label="Cards"
        aria-label="Send cards"
        loading={isPreparing}
        onPress={() => shareCompCards(personIds)}
      />
      {canBook && (
        <AppButton compact variant="tonal" label="Option" onPress={() => openEventForm('option')} />
      )}
      {canBook && <AppButton compact label="Book" onPress={() => openEventForm('confirmed')} />}
    </ButtonRow>
  );
}
