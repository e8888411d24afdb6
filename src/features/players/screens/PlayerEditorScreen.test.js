import { screen } from '@testing-library/react-native';

import { buildPlayer, buildRoster, buildTeam } from '../../../../test/builders';
import { pressControl, typeText } from '../../../../test/renderApp';
import {
  LAPSED_ENTITLEMENT,
  listRecords,
  purchaseTier,
  renderPlayerEditor,
} from '../../../../test/rosterSupport';

const teams = [buildTeam()];
const aria = buildPlayer({ firstName: 'Aria', lastName: 'Delgado', jersey: 7 });

const renderNewPlayer = data => renderPlayerEditor({ data: { teams, ...data } });
const renderAria = () =>
  renderPlayerEditor({ playerId: aria.id, data: { teams, players: [aria] } });

test('Save adds the player to the roster', async () => {
  await renderNewPlayer();
  await typeText('Number', '0');
  await typeText('First name', ' Finn ');
  await typeText('Last name', 'O’Brien');
  await pressControl('Position: None');
  await pressControl('Catcher');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Finn O’Brien, #0, Catcher/ })).toBeOnTheScreen();
});

test('shows the error and saves nothing without a first name', async () => {
  const { store } = await renderNewPlayer();

  await pressControl('Save');

  expect(screen.getByText('Enter a first name.')).toBeOnTheScreen();
  expect(listRecords(store, 'players')).toEqual([]);
});

test('names the player who has a duplicate jersey', async () => {
  await renderNewPlayer({ players: [aria] });
  await typeText('Number', '#7');

  await pressControl('Save');

  expect(screen.getByText('Aria Delgado already has number 7.')).toBeOnTheScreen();
});

test("accepts a jersey that another team's player has", async () => {
  const { store } = await renderNewPlayer({
    teams: [...teams, buildTeam({ id: 'team-2' })],
    players: [{ ...aria, teamId: 'team-2' }],
  });
  await typeText('Number', '7');
  await typeText('First name', 'Noor');

  await pressControl('Save');

  expect(listRecords(store, 'players')).toMatchObject([{ jersey: 7 }, { jersey: 7 }]);
});

test('Save changes only the edited field', async () => {
  const { store } = await renderAria();
  await typeText('First name', 'Ariana');

  await pressControl('Save');

  expect(listRecords(store, 'players')).toEqual([{ ...aria, firstName: 'Ariana' }]);
});

test('Discard changes nothing', async () => {
  const { store } = await renderAria();
  await typeText('First name', 'Ariana');

  await pressControl('Go back');
  await pressControl('Discard');

  expect(listRecords(store, 'players')).toEqual([aria]);
});

test('Delete removes the player without a discard prompt', async () => {
  await renderAria();
  await typeText('First name', 'Ariana');

  await pressControl('Delete player');
  await pressControl('Delete');

  expect(screen.getByText('Add your first player')).toBeOnTheScreen();
});

describe('"Save and add another"', () => {
  async function addPlayer(firstName, jersey) {
    await typeText('Number', jersey);
    await typeText('First name', firstName);
    await pressControl('Save and add another');
  }

  test('saves each player', async () => {
    const { store } = await renderNewPlayer();
    await addPlayer('Noor', '1');
    await addPlayer('Finn', '2');
    expect(listRecords(store, 'players')).toMatchObject([
      { firstName: 'Noor' },
      { firstName: 'Finn' },
    ]);
  });

  test('leaves an empty form that closes without a prompt', async () => {
    await renderNewPlayer();
    await addPlayer('Noor', '1');
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('');

    await pressControl('Go back');

    expect(screen.getByRole('button', { name: 'Start Game' })).toBeOnTheScreen();
  });

  test('checks the jersey against the player just added', async () => {
    await renderNewPlayer();
    await addPlayer('Noor', '1');
    await addPlayer('Finn', '1');
    expect(screen.getByText('Noor already has number 1.')).toBeOnTheScreen();
  });

  test('saves the third free player, then opens Plans', async () => {
    const { store } = await renderNewPlayer({
      players: buildRoster(['Aria', 'Mason']),
      entitlement: { tier: 'free' },
    });

    await addPlayer('Noor', '3');

    expect(listRecords(store, 'players')).toHaveLength(3);
    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });
});

test('saves a draft that the player limit refused, after a purchase', async () => {
  await renderNewPlayer({
    players: buildRoster(['Aria', 'Mason', 'Zoë']),
    entitlement: { tier: 'free' },
  });
  await typeText('First name', 'Noor');
  await pressControl('Save');
  await purchaseTier('Pro');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Noor,/ })).toBeOnTheScreen();
});

describe('a read-only player', () => {
  const renderFourthPlayer = () =>
    renderPlayerEditor({
      playerId: 'player-4',
      data: {
        teams,
        players: buildRoster(['Aria', 'Mason', 'Zoë', 'Kai']),
        entitlement: LAPSED_ENTITLEMENT,
      },
    });

  test('has no form', async () => {
    await renderFourthPlayer();
    expect(screen.getByText('Read-only for now')).toBeOnTheScreen();
    expect(screen.queryByLabelText('First name')).toBeNull();
  });

  test('becomes editable after a purchase', async () => {
    await renderFourthPlayer();
    await pressControl('See plans');
    await purchaseTier('All-Star');
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Kai');
  });

  test('can be deleted', async () => {
    const { store } = await renderFourthPlayer();
    await pressControl('Delete player');
    await pressControl('Delete');
    expect(listRecords(store, 'players')).toHaveLength(3);
  });
});
