import { createParticipant, HOUR_MS } from '@callboard/core/records';
import { screen } from '@testing-library/react-native';
import { createAgencyServer, renderApp } from './support';

function createAgencyWithOptions() {
  const server = createAgencyServer();
  const talent = server.addUser({ role: 'talent' });
  const start = Date.now() + HOUR_MS;
  const addOption = (title, optionOrder) =>
    server.addRecord('events', {
      title,
      typeId: 'shoot',
      start,
      end: start + HOUR_MS,
      participants: {
        [talent.personId]: createParticipant('talent', { booking: 'option', optionOrder }),
      },
    });
  const secondOption = addOption('Resort', 2);
  addOption('Denim', 1);
  return { server, talent, path: `events/${secondOption.id}` };
}

test('Event Detail shows a booker the rank of an option', async () => {
  const { server, path } = createAgencyWithOptions();

  await renderApp({ server, path });

  expect(await screen.findByText('2nd option')).toBeOnTheScreen();
});

test('Event Detail shows a talent their option without a rank', async () => {
  const { server, talent, path } = createAgencyWithOptions();

  await renderApp({ server, account: talent, path });

  expect(await screen.findAllByText('Option')).toHaveLength(2);
});

test('My Schedule shows a talent their options without a rank', async () => {
  const { server, talent } = createAgencyWithOptions();

  await renderApp({ server, account: talent });

  expect(await screen.findAllByText('Option')).not.toHaveLength(0);
  expect(screen.queryByText(/^\d\w+ option$/)).toBeNull();
});
