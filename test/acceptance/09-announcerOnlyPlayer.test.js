import { selectPlayback } from '../../src/features/playback/playbackSlice';
import { buildPlayer } from '../builders';
import { pressTransportButton, renderGame } from '../gameSupport';

test('acceptance check 9: an announcement with no song plays, then pauses', async () => {
  const { services, store } = await renderGame({
    players: [buildPlayer({ announceEnabled: true })],
  });

  await pressTransportButton('Play');
  expect(services.textToSpeech.getAudibleText()).toBe('Now batting, number 7, Aria Delgado');

  await pressTransportButton('Pause');
  expect(services.textToSpeech.getAudibleText()).toBeNull();
  expect(selectPlayback(store.getState()).mode).toBe('paused');
});
