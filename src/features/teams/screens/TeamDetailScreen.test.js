import { screen } from '@testing-library/react-native';

import { buildEvent, buildLineup, buildPlayer, buildTeam } from '../../../../test/builders';
import { pressControl } from '../../../../test/renderApp';
import { renderTeamDetail } from '../../../../test/rosterSupport';

const data = {
  teams: [buildTeam()],
  players: [buildPlayer()],
  lineups: [buildLineup({ name: 'Saturday order' })],
  events: [buildEvent({ opponent: 'Hawks' })],
};

test.each([
  ['Lineups', 'Saturday order'],
  ['Schedule', 'vs Hawks'],
])('the %s tab shows its records', async (tabName, expectedText) => {
  await renderTeamDetail({ data });

  await pressControl(tabName, 'tab');

  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Back leaves the team from any tab', async () => {
  await renderTeamDetail({ data });
  await pressControl('Schedule', 'tab');

  await pressControl('Go back');

  expect(screen.getByRole('heading', { name: 'Teams' })).toBeOnTheScreen();
});

test('Start Game opens Game Setup', async () => {
  await renderTeamDetail({ data });
  await pressControl('Start Game');
  expect(screen.getByLabelText('Opponent')).toBeOnTheScreen();
});

test('a team with no players offers Add player instead of Start Game', async () => {
  await renderTeamDetail({ data: { teams: data.teams } });
  expect(screen.queryByRole('button', { name: 'Start Game' })).toBeNull();

  await pressControl('Add player');

  expect(screen.getByRole('heading', { name: 'New player' })).toBeOnTheScreen();
});
