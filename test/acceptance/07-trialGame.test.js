import { screen } from '@testing-library/react-native';

import { findHeading, renderSignedInOverHttp, waitForSync } from '../accountSteps';
import { USER } from '../accountSupport';
import { buildPlayer, buildTeam } from '../builders';
import { pressControl } from '../renderApp';

test('runs the first free-tier game and opens Plans for the second', async () => {
  const { store, backend } = await renderSignedInOverHttp({
    teams: [buildTeam()],
    players: [buildPlayer()],
  });
  await pressControl(/^Comets/);
  await pressControl('Start Game');
  await pressControl('Start free game');
  await waitForSync(store);
  await pressControl('End Game');
  await pressControl('End and save score');
  await pressControl('Done');

  await pressControl('Start Game');
  await pressControl('Start');

  expect(await findHeading('Plans')).toBeOnTheScreen();
  expect(screen.getByText('You’ve played your one free game.')).toBeOnTheScreen();
  expect(backend.accountsByEmail.get(USER.email).trialGameUsed).toBe(true);
});
