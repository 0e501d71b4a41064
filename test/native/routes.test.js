import { HOUR_MS } from '@callboard/core/records';
import { fireEvent, screen } from '@testing-library/react-native';
import { routes } from '../../apps/mobile/navigation/routes';
import { authRoutes } from '../../apps/mobile/screens/auth/routes';
import { createAgencyServer, renderApp } from './support';

function createBookedAgency() {
  const server = createAgencyServer();
  const talent = server.addUser({ role: 'talent', fullName: 'Zoë Łukasz-山田' });
  const start = Date.now() + HOUR_MS;
  const entry = { role: 'talent', label: '', booking: 'confirmed', optionOrder: null, slot: null };
  const event = server.addRecord('events', {
    title: 'Spring lookbook',
    typeId: 'shoot',
    start,
    end: start + HOUR_MS,
    participants: { [talent.personId]: entry },
  });
  return {
    server,
    talent,
    pathParams: { eventId: event.id, personId: talent.personId, accountId: talent.id },
  };
}

function expectNoCrash() {
  expect(screen.queryByText('Something went wrong', { includeHiddenElements: true })).toBeNull();
}

describe.each([
  { role: 'admin', roleRoutes: routes },
  { role: 'talent', roleRoutes: routes.filter(({ name }) => name !== 'Home') },
])('signed in as $role', ({ role, roleRoutes }) => {
  test.each(roleRoutes)('$name renders from its link', async ({ path, getComponent }) => {
    const { server, talent, pathParams } = createBookedAgency();
    await renderApp({
      server,
      account: role === 'talent' ? talent : server.admin,
      path: path.replace(/:(\w+)/g, (match, name) => pathParams[name]),
    });

    expectNoCrash();
    expect(screen.UNSAFE_queryAllByType(getComponent())).toHaveLength(1);
  });
});

test.each(authRoutes)('$name renders while signed out', async ({ path, getComponent }) => {
  await renderApp({ account: null, path });

  expect(screen.UNSAFE_queryAllByType(getComponent())).toHaveLength(1);
});

test.each(['Groups', 'Planner', 'Scheduler', 'Calendar'])(
  'Home renders its %s view',
  async (name) => {
    await renderApp({ server: createBookedAgency().server });

    fireEvent.press(screen.getByRole('tab', { name }));

    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
    expectNoCrash();
  },
);
