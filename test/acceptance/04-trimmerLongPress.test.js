import { screen, userEvent } from '@testing-library/react-native';

import { getDisplayedTimes, renderTrimmer } from '../trimmerSupport';

test('acceptance check 4: one long press on + moves the start from 5 s to 15 s', async () => {
  await renderTrimmer({ startSec: 5, endSec: 20 });

  const plusButton = screen.getByRole('button', { name: 'Move start later' });
  await userEvent.longPress(plusButton, { duration: 1200 });

  expect(getDisplayedTimes()).toEqual(['0:15', '0:20']);
});
