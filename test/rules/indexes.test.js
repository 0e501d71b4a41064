// The emulator answers any query without an index, so this applies production's requirements.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { initializeApp } from 'firebase-admin/app';
import { Firestore, Query } from 'firebase-admin/firestore';
import * as serverQueries from '../../apps/backend/src/database/queries.js';
import { GRANT_VARIANTS, listAppQueries } from './support/appQueries.js';

const BACKEND_URL = new URL('../../apps/backend/', import.meta.url);
const FILTER_MODES = { '==': 'ASCENDING', in: 'ASCENDING', 'array-contains': 'CONTAINS' };

const readBackendFile = (path) => readFileSync(new URL(path, BACKEND_URL), 'utf8');
const { indexes, fieldOverrides } = JSON.parse(readBackendFile('firestore.indexes.json'));
initializeApp({ projectId: 'demo-indexes' });

// A shape is `{ collection, isGroup, filters, order }`. Each filter and the order is `[fieldPath, mode]`.

function listAppShapes() {
  const account = { id: 'user', personId: 'person', role: 'staff', state: 'active' };
  return GRANT_VARIANTS.flatMap((grants) => listAppQueries({ ...account, grants })).map(
    ({ collection, filters, range }) => ({
      collection,
      filters: filters.map(({ field }) => [field, 'ASCENDING']),
      order: range && [range.field, 'ASCENDING'],
    }),
  );
}

function getServerShape(mock, buildQuery) {
  const methods = ['where', 'orderBy'].map((name) => mock.method(Query.prototype, name));
  const collectionGroup = mock.method(Firestore.prototype, 'collectionGroup');
  const collectionFirstArguments = ['agency', 'events', 0];
  const defaultArguments = [
    'agency',
    buildQuery === serverQueries.queryAccountsOfPeople ? ['id'] : 'id',
  ];
  buildQuery(...(buildQuery.length === 3 ? collectionFirstArguments : defaultArguments));
  const [whereCalls, orderCalls] = methods.map((method) => method.mock.calls);
  const groupName = collectionGroup.mock.calls[0]?.arguments[0];
  mock.restoreAll();

  const conditions = whereCalls.map(({ arguments: [field, operator] }) => [
    field,
    FILTER_MODES[operator],
  ]);
  const [orderField, direction] =
    orderCalls[0]?.arguments ?? conditions.find(([, mode]) => !mode) ?? [];
  return {
    collection: groupName ?? [...whereCalls, ...orderCalls][0].this.id,
    isGroup: Boolean(groupName),
    filters: conditions.filter(([, mode]) => mode),
    order: orderField && [String(orderField), direction === 'desc' ? 'DESCENDING' : 'ASCENDING'],
  };
}

function listShapes({ mock }) {
  return [
    ...listAppShapes(),
    ...Object.values(serverQueries).map((buildQuery) => getServerShape(mock, buildQuery)),
  ];
}

test('the composite indexes are exactly those that the queries need', (context) => {
  // Firestore merges single-field indexes for equality filters, but not for a filter with an order.
  const expected = listShapes(context)
    .filter(({ filters, order }) => filters.length > 0 && order)
    .map(({ collection, filters, order }) => [collection, ...filters, order].join(' '));
  const declared = indexes.map(({ collectionGroup, fields }) =>
    [
      collectionGroup,
      ...fields.map(({ fieldPath, order, arrayConfig }) => [fieldPath, order ?? arrayConfig]),
    ].join(' '),
  );
  assert.deepEqual(new Set(declared), new Set(expected));
});

test('no query uses a field that is exempt from indexing', (context) => {
  const queriedFields = listShapes(context).flatMap(({ collection, filters, order }) =>
    [...filters, order].filter(Boolean).map(([fieldPath]) => `${collection}.${fieldPath}`),
  );
  const exemptFields = fieldOverrides
    .filter((override) => override.indexes.length === 0)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  assert.deepEqual(
    exemptFields.filter((field) => queriedFields.includes(field)),
    [],
  );
});

test('the collection group indexes are exactly those that the queries need', (context) => {
  const expected = listShapes(context)
    .filter(({ isGroup }) => isGroup)
    .map(({ collection, filters }) => [collection, ...filters.flat()]);
  const declared = fieldOverrides.flatMap((override) =>
    override.indexes
      .filter(({ queryScope }) => queryScope === 'COLLECTION_GROUP')
      .map(({ order, arrayConfig }) => [
        override.collectionGroup,
        override.fieldPath,
        order ?? arrayConfig,
      ]),
  );
  assert.deepEqual(declared, expected);
});

test('the server builds queries only in database/queries.js', () => {
  const paths = readdirSync(new URL('src', BACKEND_URL), { recursive: true }).filter(
    (path) =>
      path.endsWith('.js') &&
      /\.(where|orderBy|collectionGroup)\(/.test(readBackendFile(`src/${path}`)),
  );
  assert.deepEqual(paths, ['database/queries.js']);
});
