import { screen } from '@testing-library/react-native';

import { findHeading, renderSignedInOverHttp } from '../accountSteps';
import { buildRoster, buildTeam } from '../builders';
import { pressControl } from '../renderApp';

test('opens Plans instead of adding a fourth player on the free tier', async () => {
  await renderSignedInOverHttp({
    teams: [buildTeam()],
    players: buildRoster(['Aria', 'Ben', 'Cy']),
  });
  await pressControl(/^Comets/);

  await pressControl('Add player');

  expect(await findHeading('Plans')).toBeOnTheScreen();
  expect(screen.getByText('The free plan holds 3 players.')).toBeOnTheScreen();
});
