import { DEFAULT_EVENT_TYPES } from '@callboard/core/records';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AppRoot } from '../../../apps/mobile/AppRoot';
import { createApi } from '../../../apps/mobile/lib/api/createApi';
import { OFFLINE_MESSAGE, ServiceError } from '../../../apps/mobile/lib/api/ServiceError';
import { writeStoredUser } from '../../../apps/mobile/lib/session/storedUser';
import {
  createMemoryNetwork,
  createMemoryServer,
  createMemoryTransport,
} from '../../sync/support/index.js';
import { createMemoryAuthClient } from './memoryAuthClient';

// The tab view sets state from a timer shortly after it mounts.
const TAB_SETTLE_MS = 60;

/** An in-memory server with the default event types and one admin, `server.admin`. */
export function createAgencyServer() {
  const server = createMemoryServer();
  const admin = server.addUser({ role: 'admin', fullName: 'Alex Admin' });
  for (const { id, ...values } of DEFAULT_EVENT_TYPES)
    server.addRecord('eventTypes', values, { id });
  return { ...server, admin };
}

/**
 * Renders the whole app at `path`, signed in as `account` (null for signed out), and waits for its
 * first screen. `functions` answers callables by name; any other rejects as offline.
 */
export async function renderApp({
  server = createAgencyServer(),
  account = server.admin,
  path = '',
  functions = {},
  ...serviceOverrides
} = {}) {
  const user = account && { id: account.id, email: account.email, agencyId: account.agencyId };
  const network = createMemoryNetwork();
  const pushSettings = {
    addToken: jest.fn(async () => {}),
    removeToken: jest.fn(async () => {}),
    setEnabled: jest.fn(async () => {}),
    watchEnabled: () => () => {},
  };
  const services = {
    authClient: createMemoryAuthClient(user),
    api: createApi(async (name, input) => {
      if (!functions[name]) throw new ServiceError('offline', OFFLINE_MESSAGE);
      return functions[name](input);
    }),
    createTransport: (identity) => createMemoryTransport(server, identity, network),
    createPushSettings: () => pushSettings,
    push: null,
    media: null,
    ...serviceOverrides,
  };

  await writeStoredUser(user);
  Linking.getInitialURL.mockResolvedValue(`callboard://${path.replace(/^\//, '')}`);
  render(<AppRoot services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_SETTLE_MS)));
  return { server, network, services, pushSettings };
}
