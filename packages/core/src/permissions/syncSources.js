import { FIELD_TARGETS } from '../records/index.js';
import { needsFieldDefs } from './can.js';
import { getScope } from './grants.js';

const WINDOW_FIELDS = {
  events: 'start',
  bookOuts: 'end',
  replies: 'end',
  notificationLogs: 'sentAt',
  updates: 'sentAt',
};

function createSource(collection, filter = null, remoteCollection = collection) {
  return {
    key: filter ? `${remoteCollection}.${filter.field}.${filter.value}` : remoteCollection,
    collection,
    remoteCollection,
    filter,
    // A delta query cannot report a document that leaves a filter or is hard-deleted.
    mode: filter || collection === 'accounts' ? 'set' : 'delta',
    windowField: WINDOW_FIELDS[collection] ?? null,
  };
}

/**
 * Lists the queries whose union is what `account` may view, apart from the agency document and its
 * own account document. Documents of `remoteCollection` are stored locally in `collection`.
 * `filter` is one equality or null; `windowField` is the time field that bounds the offline copy.
 */
export function getSyncSources(account) {
  if (account?.state !== 'active') return [];
  const byOwner = { field: 'createdBy', value: account.id };
  const byParentOwner = { field: 'parentOwnerId', value: account.id };
  const byPerson = { field: 'personId', value: account.personId };

  const ownReplies = createSource('replies', byPerson);
  const ownBookOuts = createSource('bookOuts', byPerson);
  const neededTargets = FIELD_TARGETS.filter((target) => needsFieldDefs(account, target));
  const neededFieldDefs = neededTargets.map((value) =>
    createSource('fieldDefs', { field: 'target', value }),
  );
  if (neededTargets.length < FIELD_TARGETS.length) {
    neededFieldDefs.push(createSource('fieldDefs', { field: 'visibleToTalent', value: true }));
  }

  const sourcesByAreaAndScope = {
    events: {
      all: [createSource('events'), createSource('replies'), createSource('notificationLogs')],
      own: [
        createSource('events', byOwner),
        createSource('events', byPerson, 'participants'),
        createSource('replies', byParentOwner),
        createSource('notificationLogs', byParentOwner),
        ownReplies,
      ],
      none: [ownReplies],
    },
    people: {
      all: [createSource('people'), createSource('bookOuts')],
      own: [
        createSource('people', byOwner),
        createSource('people', byPerson, 'profiles'),
        createSource('bookOuts', byParentOwner),
        ownBookOuts,
      ],
      none: [ownBookOuts],
    },
    templates: {
      all: [createSource('templates')],
      own: [createSource('templates', byOwner)],
      none: [],
    },
    fields: {
      all: [createSource('fieldDefs')],
      own: [createSource('fieldDefs', byOwner), ...neededFieldDefs],
      none: neededFieldDefs,
    },
    users: {
      all: [createSource('accounts')],
      own: [createSource('accounts', { field: 'invitedBy', value: account.id })],
      none: [],
    },
  };

  return [
    createSource('eventTypes'),
    ...Object.entries(sourcesByAreaAndScope).flatMap(
      ([area, sourcesByScope]) => sourcesByScope[getScope(account, area, 'view') ?? 'none'],
    ),
    createSource('updates', byPerson),
  ];
}
