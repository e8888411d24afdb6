import { screen } from '@testing-library/react-native';

import { buildFinishedGame, buildTeam } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';

async function deleteTrialResult() {
  const application = await renderApp({
    data: {
      teams: [buildTeam()],
      games: [buildFinishedGame({ isTrial: true })],
      entitlement: { tier: 'free' },
    },
    routes: [{ name: 'Teams' }, { name: 'GameHistory', params: { teamId: 'team-1' } }],
  });
  await pressControl(/^Tied 0–0 vs Hawks/);
  await pressControl('Delete result');
  await pressControl('Delete');
  return application;
}

test('a deleted result leaves the team’s record', async () => {
  await deleteTrialResult();
  expect(screen.getByLabelText('Ties: 0')).toBeOnTheScreen();
});

test('deleting the trial game’s result does not restore the trial', async () => {
  const { store } = await deleteTrialResult();
  expect(store.getState().entitlement.trialGameUsed).toBe(true);
});
