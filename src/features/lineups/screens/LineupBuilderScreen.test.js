import { fireEvent, screen } from '@testing-library/react-native';

import { buildLineup, buildRoster, buildTeam } from '../../../../test/builders';
import { performAction, pressControl, renderApp, typeText } from '../../../../test/renderApp';
import { selectTeamLineups } from '../../records/recordSelectors';
import { buildSlots } from '../lineupSlots';

const LINEUP = buildLineup({ playerIds: ['player-2', 'player-1'] });

/** Returns `getLineups()`. */
async function renderBuilder(lineupId, data) {
  const { store } = await renderApp({
    data: {
      teams: [buildTeam()],
      players: buildRoster(['Aria', 'Mason', 'Zoë']),
      lineups: [LINEUP],
      ...data,
    },
    routes: [{ name: 'Teams' }, { name: 'LineupBuilder', params: { teamId: 'team-1', lineupId } }],
  });
  return () => selectTeamLineups(store.getState(), 'team-1');
}

describe('a new lineup', () => {
  test('defaults to a numbered name and the whole roster', async () => {
    const getLineups = await renderBuilder();

    await pressControl('Save lineup');

    expect(getLineups()[1]).toMatchObject({
      name: 'Lineup 2',
      playerIds: ['player-1', 'player-2', 'player-3'],
    });
  });

  test.each([
    ['  ', 'Enter a name for this lineup.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
    [' saturday ORDER ', 'Another lineup has this name.'],
  ])('rejects the name %p', async (name, expectedMessage) => {
    const getLineups = await renderBuilder();

    await typeText('Lineup name', name);
    await pressControl('Save lineup');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getLineups()).toEqual([LINEUP]);
  });
});

describe('a saved lineup', () => {
  test('shows a player who joined the roster later as excluded', async () => {
    await renderBuilder(LINEUP.id);

    expect(screen.getByRole('switch', { name: 'Include Zoë' })).not.toBeChecked();
  });

  test('saves only the included players', async () => {
    const getLineups = await renderBuilder(LINEUP.id);

    await pressControl('Include Zoë', 'switch');
    await pressControl('Include Mason', 'switch');
    await pressControl('Save lineup');

    expect(getLineups()).toEqual([{ ...LINEUP, playerIds: ['player-1', 'player-3'] }]);
  });

  test('requires at least one player', async () => {
    const getLineups = await renderBuilder(LINEUP.id);

    await pressControl('Include Aria', 'switch');
    await pressControl('Include Mason', 'switch');
    await pressControl('Save lineup');

    expect(screen.getByRole('alert')).toHaveTextContent('Turn on at least one player.');
    expect(getLineups()).toEqual([LINEUP]);
  });

  test('reorders without a drag', async () => {
    const getLineups = await renderBuilder(LINEUP.id);

    await pressControl('Move Aria');
    await pressControl('Move up');
    await pressControl('Save lineup');

    expect(getLineups()[0].playerIds).toEqual(['player-1', 'player-2']);
  });

  test('disables Move up for the first player', async () => {
    await renderBuilder(LINEUP.id);

    await pressControl('Move Mason');

    expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
  });

  test('saves the order that a drag reports', async () => {
    const getLineups = await renderBuilder(LINEUP.id);
    const data = buildSlots(['player-1', 'player-2'], ['player-3']);

    await performAction(() =>
      fireEvent(screen.getByText('Mason'), 'dragEnd', { data, from: 0, to: 1 }),
    );
    await pressControl('Save lineup');

    expect(getLineups()[0].playerIds).toEqual(['player-1', 'player-2']);
  });

  test('asks before discarding a change', async () => {
    await renderBuilder(LINEUP.id);
    await pressControl('Include Zoë', 'switch');

    await pressControl('Go back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is deleted after confirmation, which closes the screen', async () => {
    const getLineups = await renderBuilder(LINEUP.id);

    await pressControl('Delete lineup');
    await pressControl('Delete');

    expect(getLineups()).toEqual([]);
    expect(screen.queryByLabelText('Lineup name')).toBeNull();
  });

  test('cannot be edited on a read-only team', async () => {
    const teams = [buildTeam({ id: 'team-0' }), buildTeam()];

    await renderBuilder(LINEUP.id, { teams, entitlement: { tier: 'free' } });

    expect(screen.getByRole('switch', { name: 'Include Aria' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Save lineup' })).toBeNull();
  });
});
