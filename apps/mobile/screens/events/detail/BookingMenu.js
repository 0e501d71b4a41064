import { setBooking, updateParticipants } from '@callboard/core/events';
import {
  formatRank,
  getOptionRank,
  getRivalOptions,
  planOptionReorder,
} from '@callboard/core/schedule';
import { OverflowMenu, useSnackbar } from '@callboard/ui';
import { useActions } from '../../../context/agency';
import { useScheduleIndex, useScheduleQuery } from '../../../context/schedule';
import { usePersonName } from '../../../hooks/usePersonName';

const BOOKING_ITEMS = [
  { booking: 'confirmed', label: 'Confirm', icon: 'check-circle-outline' },
  { booking: 'option', label: 'Put on option', icon: 'bookmark-outline' },
  { booking: 'released', label: 'Release', icon: 'account-minus-outline' },
];

function listOtherRanks(index, event, personId) {
  const currentRank = getOptionRank(index, event, personId);
  if (currentRank === null) return [];
  const optionCount = getRivalOptions(index, event, personId).length + 1;
  return Array.from({ length: optionCount }, (_, offset) => offset + 1).filter(
    (rank) => rank !== currentRank,
  );
}

/** `onChange` receives the changed fields of `event`. */
export function BookingMenu({ event, personId, onChange }) {
  const entry = event.participants[personId];
  const name = usePersonName(personId, entry);
  const scheduleIndex = useScheduleIndex();
  const { updateRecord } = useActions();
  const showSnackbar = useSnackbar();
  const otherRanks = useScheduleQuery(
    (index) => listOtherRanks(index, event, personId),
    [event, personId],
  );

  function moveOption(rank) {
    const updates = planOptionReorder(scheduleIndex, event, personId, rank).map(
      ({ event: record, optionOrder }) =>
        updateRecord('events', record.id, record, {
          participants: updateParticipants(record.participants, [personId], () => ({
            optionOrder,
          })),
        }),
    );
    Promise.all(updates).catch((error) => showSnackbar(error.message));
  }

  const bookingItems = BOOKING_ITEMS.filter(({ booking }) => booking !== entry.booking).map(
    ({ booking, ...item }) => ({
      ...item,
      onPress: () =>
        onChange({ participants: setBooking(event.participants, [personId], booking) }),
    }),
  );
  const rankItems = otherRanks.map((rank) => ({
    label: `Make ${formatRank(rank)} option`,
    icon: 'swap-vertical',
    onPress: () => moveOption(rank),
  }));

  return (
    <OverflowMenu label={`Change booking for ${name}`} items={[...bookingItems, ...rankItems]} />
  );
}
