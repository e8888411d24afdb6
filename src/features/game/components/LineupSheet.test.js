import { screen } from '@testing-library/react-native';

import { buildRoster } from '../../../../test/builders';
import { renderGame } from '../../../../test/gameSupport';
import { pressControl, typeText } from '../../../../test/renderApp';
import { selectCurrentBatter, selectUpcomingBatters } from '../gameSelectors';

async function openSheet({ game, ...data } = {}) {
  const application = await renderGame({
    players: buildRoster(['Aria', 'Mason', 'Zoë'], { announceEnabled: true }),
    game,
    ...data,
  });
  await pressControl('Lineup');
  return application;
}

function getNextThreeNames(store) {
  const state = store.getState();
  const batters = [selectCurrentBatter(state), ...selectUpcomingBatters(state)];
  return batters.map(player => player.firstName);
}

test('a press on a name jumps to that batter and closes the sheet', async () => {
  const { store } = await openSheet();

  await pressControl('Jump to Zoë');

  expect(getNextThreeNames(store)).toEqual(['Zoë', 'Aria', 'Mason']);
  expect(screen.queryByText('Today’s lineup')).toBeNull();
});

test('a press on the current batter leaves the intro playing', async () => {
  const { services } = await renderGame({
    players: buildRoster(['Aria'], { announceEnabled: true }),
  });
  await pressControl(/^Play/);
  await pressControl('Lineup');

  await pressControl('Jump to Aria');

  expect(services.textToSpeech.getAudibleText()).toMatch('Aria');
});

test('the switch benches a player', async () => {
  const { store } = await openSheet();

  await pressControl('Include Mason', 'switch');

  expect(getNextThreeNames(store)).toEqual(['Aria', 'Zoë', 'Aria']);
});

test('the switch restores a benched player to the same slot', async () => {
  const { store } = await openSheet({ game: { benchedPlayerIds: ['player-2'] } });

  await pressControl('Include Mason', 'switch');

  expect(getNextThreeNames(store)).toEqual(['Aria', 'Mason', 'Zoë']);
});

test('explains why the last batter cannot be benched', async () => {
  await openSheet({ game: { playerIds: ['player-1'] } });

  await pressControl('Include Aria', 'switch');

  expect(screen.getByText('At least one player has to stay in the lineup.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Include Aria' })).toBeChecked();
});

test('a reorder keeps the current batter', async () => {
  const { store } = await openSheet();

  await pressControl('Move Aria');
  await pressControl('Move down');

  expect(getNextThreeNames(store)).toEqual(['Aria', 'Zoë', 'Mason']);
});

test('a late arrival from the roster bats last', async () => {
  const { store } = await openSheet({ game: { playerIds: ['player-2', 'player-3'] } });

  await pressControl('Add Aria');

  expect(getNextThreeNames(store)).toEqual(['Mason', 'Zoë', 'Aria']);
});

test('New player adds only the saved player to the game', async () => {
  const { store } = await openSheet({ game: { playerIds: ['player-1'] } });

  await pressControl('New player');
  await typeText('First name', 'Kai');
  await pressControl('Save');

  expect(getNextThreeNames(store)).toEqual(['Aria', 'Kai', 'Aria']);
});

test('New player opens Plans when the free roster is full', async () => {
  await openSheet({ entitlement: { tier: 'free' } });

  await pressControl('New player');

  expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});
