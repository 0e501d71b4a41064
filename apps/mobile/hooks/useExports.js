import { formatCount } from '@callboard/core/text';
import { addDays, getDayKey, getDayStart } from '@callboard/core/time';
import { useSnackbar } from '@callboard/ui';
import { useAgency, useActions, useCan, useStore } from '../context/agency';
import { useScheduleIndex } from '../context/schedule';
import { useServices } from '../context/services';
import { ServiceError } from '../lib/api/ServiceError';
import { saveFile } from '../lib/files';
import { useTask } from './useTask';

const MIME_TYPES = {
  csv: 'text/csv',
  vcf: 'text/vcard',
  ics: 'text/calendar',
  json: 'application/json',
};

/**
 * Makes files on the device. The actions report their own results, so they never reject. Files hold
 * agency-only notes and hidden fields only with `includePrivate`.
 */
export function useExports() {
  const store = useStore();
  const scheduleIndex = useScheduleIndex();
  const can = useCan();
  const { loadEventRange } = useActions();
  const { api } = useServices();
  const agencyName = useAgency()?.name ?? '';
  const showSnackbar = useSnackbar();

  const getPersonName = (personId) => store.getRecord('people', personId).fullName;

  function selectViewable(collection, records, emptyMessage) {
    const viewableRecords = records.filter(
      (record) => record && !record.deleted && can('view', collection, record),
    );
    if (viewableRecords.length === 0) throw new ServiceError('empty', emptyMessage);
    return viewableRecords;
  }

  /** `createFile(writers)` resolves to `{ title, extension, content, summary }`. */
  const { run: runExport } = useTask(async (createFile) => {
    try {
      // Loaded on first use, so that the format libraries cost nothing at start-up.
      const writers = await import('@callboard/core/exporting');
      const { title, extension, content, summary } = await createFile(writers);
      await saveFile({ name: `${title}.${extension}`, mime: MIME_TYPES[extension], content });
      showSnackbar(`Exported ${summary}`);
    } catch (error) {
      showSnackbar(
        error.reason
          ? error.message
          : 'The file could not be made. Check your connection and try again.',
      );
    }
  });

  function exportPeople({ people, format, includePrivate, title = `${agencyName} people` }) {
    return runExport(async ({ writePeopleCsv, writePeopleCards }) => {
      const records = selectViewable('people', people, 'There is nobody to export');
      const writePeople = format === 'csv' ? writePeopleCsv : writePeopleCards;
      const content = await writePeople(records, {
        fieldDefs: store.listRecords('fieldDefs'),
        includePrivate,
      });
      return {
        title,
        extension: format,
        content,
        summary: formatCount(records.length, 'person', 'people'),
      };
    });
  }

  function exportEvents(listEvents, { title, emptyMessage, personId, includePrivate }) {
    return runExport(async ({ writeCalendar }) => {
      const events = selectViewable('events', await listEvents(), emptyMessage);
      const content = await writeCalendar(events, {
        people: store.getRecords('people'),
        eventTypes: store.getRecords('eventTypes'),
        fieldDefs: store.listRecords('fieldDefs'),
        personId,
        includePrivate,
      });
      return { title, extension: 'ics', content, summary: formatCount(events.length, 'event') };
    });
  }

  async function loadEvents(interval, personId) {
    await loadEventRange(interval.start, interval.end);
    return scheduleIndex.getEventEntries(interval, personId).map(({ event }) => event);
  }

  return {
    exportPeople,

    exportPersonCard(personId) {
      const people = [store.getRecord('people', personId)];
      return exportPeople({ people, format: 'vcf', title: getPersonName(personId) });
    },

    exportEvent(eventId) {
      const event = store.getRecord('events', eventId);
      // Only a shared copy has `personId`, so a talent's file has their own call time.
      const { title, personId } = event;
      return exportEvents(() => [event], {
        title,
        personId,
        emptyMessage: 'This event was deleted',
      });
    },

    exportPersonSchedule(personId) {
      const interval = { start: getDayStart(getDayKey(Date.now())), end: Infinity };
      return exportEvents(() => loadEvents(interval, personId), {
        title: `${getPersonName(personId)} schedule`,
        emptyMessage: 'There are no upcoming events to export',
        personId,
      });
    },

    exportDateRange({ firstDay, lastDay, personId, includePrivate }) {
      const interval = { start: getDayStart(firstDay), end: getDayStart(addDays(lastDay, 1)) };
      return exportEvents(() => loadEvents(interval, personId), {
        title: `${personId ? getPersonName(personId) : agencyName} ${firstDay} to ${lastDay}`,
        emptyMessage: 'There are no events on these dates',
        personId,
        includePrivate,
      });
    },

    exportPersonData(personId) {
      return runExport(async ({ writePersonArchive }) => {
        const data = await api.people.exportPerson({ personId });
        // Custom values are keyed by id, so the file needs the definitions that name them.
        const fieldDefs = [...store.getRecords('fieldDefs').values()].filter(
          ({ id }) => id in data.person.custom,
        );
        const content = writePersonArchive({ ...data, fieldDefs }, Date.now());
        const { fullName } = data.person;
        return {
          title: `${fullName} data`,
          extension: 'json',
          content,
          summary: `the data on ${fullName}`,
        };
      });
    },

    exportAgency(onProgress) {
      return runExport(async ({ writeAgencyArchive }) => {
        const now = Date.now();
        const content = await writeAgencyArchive(api.agency.exportAgency, { now, onProgress });
        return {
          title: `${agencyName} ${getDayKey(now)}`,
          extension: 'json',
          content,
          summary: 'the whole agency',
        };
      });
    },
  };
}
