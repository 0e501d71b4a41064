import { AREAS, getSyncSources, normalizeGrants, SCOPES } from '@callboard/core/permissions';
import {
  createQuery,
  selectEventChildren,
  selectRecord,
} from '../../../packages/sync/src/copy/queries.js';

const RANGE = { from: 0, to: Date.UTC(2100, 0, 1) };
const EVENT_CHILD_COLLECTIONS = ['replies', 'notificationLogs'];

const createViewGrant = (area, scope) => ({ area, actions: ['view'], scope });
const createSplitGrants = (area) => [
  createViewGrant(area, 'all'),
  { area, actions: ['edit'], scope: 'own' },
];

/** Grants that between them produce every sync source, and the longest lists that the rules scan. */
export const GRANT_VARIANTS = [
  [],
  ...AREAS.flatMap((area) => SCOPES.map((scope) => [createViewGrant(area, scope)])),
  AREAS.flatMap(createSplitGrants),
  [...AREAS.map((area) => createViewGrant(area, 'own')), ...createSplitGrants('users')],
  [
    ...AREAS.map((area) => createViewGrant(area, 'own')),
    ...['fields', 'users'].flatMap(createSplitGrants),
  ],
].map(normalizeGrants);

function listSourceQueries(source) {
  const selectors = [{}, selectRecord(source.collection, 'record')];
  if (source.windowField) selectors.push({ range: RANGE });
  if (EVENT_CHILD_COLLECTIONS.includes(source.collection))
    selectors.push(selectEventChildren(source.collection, 'event'));
  const queries = selectors.map((selector) => createQuery(source, selector));
  const deltaQuery = { ...createQuery(source), range: { field: 'updatedAt', ...RANGE } };
  return source.mode === 'delta' ? [...queries, deltaQuery] : queries;
}

/** Lists each form of transport query that a device of `account` makes. */
export function listAppQueries(account) {
  return getSyncSources(account).flatMap(listSourceQueries);
}
