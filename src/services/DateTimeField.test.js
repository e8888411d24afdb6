import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date('2027-04-17T09:00');
const PICKED_VALUE = new Date('2027-04-17T17:30');

afterEach(() => jest.clearAllMocks());

function renderField(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  const props = { mode: 'time', value: VALUE, onChange: jest.fn(), onClose: jest.fn() };
  render(<DateTimeField {...props} />);
  return props;
}

test('the iOS picker reports a change and stays open', () => {
  const { onChange, onClose } = renderField('ios');

  DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_VALUE);

  expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
  expect(onClose).not.toHaveBeenCalled();
});

describe('the Android dialog', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens once, even if its callbacks change', () => {
    const props = renderField('android');

    screen.rerender(<DateTimeField {...props} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[{ mode: 'time', value: VALUE }]]);
  });

  test('reports the confirmed value and closes', () => {
    const { onChange, onClose } = renderField('android');

    getDialogOptions().onValueChange({}, PICKED_VALUE);

    expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
    expect(onClose).toHaveBeenCalled();
  });

  test('closes without a change when dismissed', () => {
    const { onChange, onClose } = renderField('android');

    getDialogOptions().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });
});
