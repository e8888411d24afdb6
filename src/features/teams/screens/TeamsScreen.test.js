import { screen } from '@testing-library/react-native';

import {
  buildActiveGame,
  buildClip,
  buildEvent,
  buildPlayer,
  buildRoster,
  buildTeam,
} from '../../../../test/builders';
import { FakeMusicLibrary } from '../../../../test/fakes/FakeMusicLibrary';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { LAPSED_ENTITLEMENT } from '../../../../test/rosterSupport';

const comets = buildTeam({ name: 'Comets', sport: 'softball' });
const otters = buildTeam({ id: 'team-2', name: 'Otters', createdAt: '2027-01-02T12:00:00.000Z' });

const renderTeams = (data, services) =>
  renderApp({ data: { teams: [comets], ...data }, services, routes: [{ name: 'Teams' }] });

test('the empty state leads to Team Editor', async () => {
  await renderTeams({ teams: [] });
  expect(screen.getByText('Create your first team')).toBeOnTheScreen();

  await pressControl('Create team');

  expect(screen.getByRole('heading', { name: 'New team' })).toBeOnTheScreen();
});

test('a card shows the sport and the player count', async () => {
  await renderTeams({ players: [buildPlayer({ clipId: 'clip-1' })], clips: [buildClip()] });
  expect(screen.getByRole('button', { name: 'Comets, Softball · 1 player' })).toBeOnTheScreen();
});

test('a card counts the players with no song', async () => {
  await renderTeams({ players: buildRoster(['Aria', 'Mason']) });
  expect(screen.getByText('2 players need a song')).toBeOnTheScreen();
});

test.each([
  ['granted', '1 player needs a song'],
  ['denied', 'Music access is off'],
])('with permission %s, an unresolved clip shows as "%s"', async (permission, expectedText) => {
  await renderTeams(
    { players: [buildPlayer({ clipId: 'clip-1' })], clips: [buildClip()] },
    { musicLibrary: new FakeMusicLibrary({ songs: [], permission }) },
  );
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a card shows the next game', async () => {
  await renderTeams({ events: [buildEvent()] });
  expect(screen.getByText(/^Next game /)).toBeOnTheScreen();
});

test('shows Resume for each active game', async () => {
  await renderTeams({
    teams: [comets, otters],
    activeGames: [buildActiveGame(), buildActiveGame({ id: 'active-game-2', teamId: otters.id })],
  });
  expect(screen.getAllByRole('button', { name: /^Resume/ })).toHaveLength(2);
});

test('after a lapse, only the newer team is read-only', async () => {
  await renderTeams({ teams: [otters, comets], entitlement: LAPSED_ENTITLEMENT });
  expect(screen.getByRole('button', { name: /Read-only$/ })).toHaveTextContent(/Otters/);
});
