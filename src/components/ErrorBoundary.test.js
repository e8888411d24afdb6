import { screen } from '@testing-library/react-native';

import { buildPlayer } from '../../test/builders';
import { FakePhotos } from '../../test/fakes/FakePhotos';
import { renderGame } from '../../test/gameSupport';
import { pressControl } from '../../test/renderApp';

test('returns to the opened game after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const photos = new FakePhotos();
  const getPhotoUri = jest.spyOn(photos, 'getPhotoUri').mockImplementation(() => {
    throw new Error('getPhotoUri failed');
  });
  await renderGame({ players: [buildPlayer({ photoPath: 'aria.jpg' })], services: { photos } });

  getPhotoUri.mockRestore();
  await pressControl('Back to Fanfare');

  expect(screen.getByLabelText(/^At Bat: Aria/)).toBeOnTheScreen();
});
