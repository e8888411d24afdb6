import { screen } from '@testing-library/react-native';

import { pressControl } from '../renderApp';
import { renderSongPicker } from '../renderSongPicker';

test('acceptance check 11: denied music permission shows an explainer that opens Settings', async () => {
  const { services } = await renderSongPicker({ permission: 'denied' });
  expect(screen.getByText(/Allow music access in Settings/)).toBeVisible();

  await pressControl('Open Settings');

  expect(services.systemLinks.openAppSettings).toHaveBeenCalledTimes(1);
});
