import { acceptPress } from './pressGuard';

const POINT = { pageX: 200, pageY: 760 };

jest.useFakeTimers();

test.each([
  ['rejects another control at the same point', 'play', POINT, 140, false],
  ['accepts that control after the double-tap window', 'play', POINT, 400, true],
  ['accepts the same control', 'start', POINT, 140, true],
  ['accepts another control at another point', 'next', { pageX: 320, pageY: 760 }, 140, true],
  ['accepts a press without a position', 'play', undefined, 140, true],
])('after a press, acceptPress %s', (_description, controlId, point, delayMs, expected) => {
  jest.advanceTimersByTime(1000);
  acceptPress('start', POINT);

  jest.advanceTimersByTime(delayMs);

  expect(acceptPress(controlId, point)).toBe(expected);
});
