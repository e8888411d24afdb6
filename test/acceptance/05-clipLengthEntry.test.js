import { screen } from '@testing-library/react-native';

import { typeText } from '../renderApp';
import { renderTrimmer } from '../trimmerSupport';

test('acceptance check 5: a length of 0 shows a validation error and disables Use this clip', async () => {
  await renderTrimmer();

  await typeText('Clip length', '0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a length from 1 to 60 seconds.');
  expect(screen.getByRole('button', { name: 'Use this clip' })).toBeDisabled();
});
