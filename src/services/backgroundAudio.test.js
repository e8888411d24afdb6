import NativeBackgroundAudio from '../../specs/NativeBackgroundAudio';
import { createBackgroundAudio } from './backgroundAudio';

jest.mock('../../specs/NativeBackgroundAudio', () => ({
  __esModule: true,
  default: { onInterruption: jest.fn(), activateAudioSession: jest.fn() },
}));

test('removes the native subscription when a listener unsubscribes', () => {
  const subscription = { remove: jest.fn() };
  NativeBackgroundAudio.onInterruption.mockReturnValue(subscription);
  const listener = jest.fn();

  const unsubscribe = createBackgroundAudio().addListener(listener);
  unsubscribe();

  expect(NativeBackgroundAudio.onInterruption).toHaveBeenCalledWith(listener);
  expect(subscription.remove).toHaveBeenCalled();
});

test('resolves to false when the system refuses the audio session', async () => {
  NativeBackgroundAudio.activateAudioSession.mockResolvedValue(false);
  await expect(createBackgroundAudio().activateAudioSession()).resolves.toBe(false);
});
