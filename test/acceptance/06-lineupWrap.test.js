import { screen } from '@testing-library/react-native';

import { buildRoster } from '../builders';
import { pressTransportButton, renderGame } from '../gameSupport';

test('acceptance check 6: Next wraps from the last batter to the top of the lineup', async () => {
  await renderGame({
    players: buildRoster(['Aria', 'Mason', 'Zoë', 'Kai']),
    game: { currentIndex: 3 },
  });

  await pressTransportButton('Next');

  expect(screen.getByLabelText(/^At Bat: Aria/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^On Deck: Mason/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^In The Hole: Zoë/)).toBeOnTheScreen();
});
