import { screen } from '@testing-library/react-native';

import { buildLineup, buildPlayer, buildTeam } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { selectTeamLineups } from '../../records/recordSelectors';

const LINEUP = buildLineup();

function renderTab(data) {
  return renderApp({
    data: { teams: [buildTeam()], players: [buildPlayer()], lineups: [LINEUP], ...data },
    routes: [{ name: 'TeamDetail', params: { teamId: 'team-1', screen: 'Lineups' } }],
  });
}

async function chooseOption(label) {
  await pressControl('Options for Saturday order');
  await pressControl(label);
}

test('the empty state opens the Lineup Builder', async () => {
  await renderTab({ lineups: [] });

  await pressControl('Add lineup');

  expect(screen.getByLabelText('Lineup name')).toHaveDisplayValue('Lineup 1');
});

test('a card opens its lineup', async () => {
  await renderTab();

  await pressControl('Saturday order, 1 player');

  expect(screen.getByLabelText('Lineup name')).toHaveDisplayValue('Saturday order');
});

test('Duplicate saves a copy and opens it', async () => {
  const { store } = await renderTab();

  await chooseOption('Duplicate lineup');

  const expectedCopy = {
    ...LINEUP,
    id: expect.any(String),
    createdAt: expect.any(String),
    name: 'Saturday order copy',
  };
  expect(selectTeamLineups(store.getState(), 'team-1')).toEqual([LINEUP, expectedCopy]);
  expect(screen.getByLabelText('Lineup name')).toHaveDisplayValue(expectedCopy.name);
});

describe('on a read-only team', () => {
  const READ_ONLY_DATA = {
    teams: [buildTeam({ id: 'team-0' }), buildTeam()],
    entitlement: { tier: 'free' },
  };

  test('Duplicate opens Plans and saves nothing', async () => {
    const { store } = await renderTab(READ_ONLY_DATA);

    await chooseOption('Duplicate lineup');

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
    expect(selectTeamLineups(store.getState(), 'team-1')).toEqual([LINEUP]);
  });

  test('a lineup can still be deleted', async () => {
    await renderTab(READ_ONLY_DATA);

    await chooseOption('Delete lineup');
    await pressControl('Delete');

    expect(screen.getByText('No lineups yet')).toBeOnTheScreen();
  });
});
