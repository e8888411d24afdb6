import { screen } from '@testing-library/react-native';

import { selectTeams } from '../../src/features/records/recordSelectors';
import { findHeading, renderSignedInOverHttp } from '../accountSteps';
import { pressControl, typeText } from '../renderApp';

test('opens Plans instead of creating a second team on the free tier', async () => {
  const { store } = await renderSignedInOverHttp();
  await pressControl('Add team');
  await typeText('Team name', 'Comets');
  await pressControl('Save');
  await pressControl('Go back');

  await pressControl('Add team');

  expect(await findHeading('Plans')).toBeOnTheScreen();
  expect(screen.getByText('The free plan holds 1 team.')).toBeOnTheScreen();
  expect(selectTeams(store.getState())).toHaveLength(1);
});
