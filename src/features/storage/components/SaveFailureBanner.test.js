import { screen } from '@testing-library/react-native';

import { buildPlayer } from '../../../../test/builders';
import { renderGame } from '../../../../test/gameSupport';
import { pressControl } from '../../../../test/renderApp';

test('shows a failed write until Retry succeeds', async () => {
  const { services } = await renderGame({ players: [buildPlayer()] });

  services.storage.writeError = new Error('SQLITE_FULL');
  await pressControl('Add 1 to Comets');
  expect(screen.getByText(/Changes aren’t saved yet/)).toBeOnTheScreen();

  services.storage.writeError = null;
  await pressControl('Retry');
  expect(screen.queryByText(/Changes aren’t saved yet/)).toBeNull();
});
