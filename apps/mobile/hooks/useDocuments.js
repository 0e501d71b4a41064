import {
  buildCallSheet,
  buildCompCard,
  MAX_PACKAGE_CARDS,
  renderCallSheet,
  renderCompCards,
} from '@callboard/core/documents';
import { formatCount } from '@callboard/core/text';
import { useConfirm, useSnackbar } from '@callboard/ui';
import { useState } from 'react';
import { useAgency, useStore } from '../context/agency';
import { useServices } from '../context/services';
import { loadCardPhotos } from '../lib/documents/loadCardPhotos';
import { outputDocument } from '../lib/documents/outputDocument';
import { useTimeFormat } from './useTimeFormat';
import { useUnits } from './useUnits';

/** Makes PDFs on the device. Both actions report their own failures, so they never reject. */
export function useDocuments() {
  const store = useStore();
  const agencyName = useAgency()?.name ?? '';
  const { media } = useServices();
  const [units] = useUnits();
  const { uses24HourClock, timeZone } = useTimeFormat();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [isPreparing, setIsPreparing] = useState(false);
  const getPerson = (personId) => store.getRecord('people', personId);

  function confirmMissingPhotos(missingCount) {
    return confirm({
      title: `${formatCount(missingCount, 'photo')} could not be loaded`,
      message: 'Try again with a connection, or continue with the photos that this device has.',
      confirmLabel: 'Continue',
    });
  }

  async function createCompCards(personIds) {
    const people = personIds.map(getPerson).filter((person) => person && !person.deleted);
    if (people.length > MAX_PACKAGE_CARDS) {
      showSnackbar(`A package can have at most ${MAX_PACKAGE_CARDS} cards`);
      return null;
    }
    const cards = people.map((person) => buildCompCard(person, units));
    const urlsByPhotoKey = await loadCardPhotos(media, cards);
    const missingCount = cards.flatMap((card) => card.photoKeys).length - urlsByPhotoKey.size;
    if (missingCount > 0 && !(await confirmMissingPhotos(missingCount))) return null;
    return renderCompCards({ agencyName, cards, urlsByPhotoKey });
  }

  function createCallSheet(eventId) {
    const event = store.getRecord('events', eventId);
    const sheet = buildCallSheet({
      event,
      eventType: store.getRecord('eventTypes', event.typeId),
      fieldDefs: store.getRecords('fieldDefs').values(),
      getPerson,
      deviceTimeZone: timeZone,
      uses24HourClock,
    });
    return renderCallSheet({ agencyName, sheet });
  }

  async function shareDocument(createDocument) {
    if (isPreparing) return;
    setIsPreparing(true);
    try {
      const htmlDocument = await createDocument();
      if (htmlDocument) await outputDocument(htmlDocument);
    } catch {
      showSnackbar('The PDF could not be made. Please try again.');
    } finally {
      setIsPreparing(false);
    }
  }

  return {
    isPreparing,
    shareCompCards: (personIds) => shareDocument(() => createCompCards(personIds)),
    shareCallSheet: (eventId) => shareDocument(() => createCallSheet(eventId)),
  };
}
