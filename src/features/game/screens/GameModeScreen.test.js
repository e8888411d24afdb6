import { screen } from '@testing-library/react-native';

import { buildClip, buildPlayer, buildRoster } from '../../../../test/builders';
import { FakeMusicLibrary } from '../../../../test/fakes/FakeMusicLibrary';
import { pressTransportButton, renderGame } from '../../../../test/gameSupport';
import { performAction, pressControl } from '../../../../test/renderApp';
import { chooseSong } from '../../../../test/rosterSupport';

const players = buildRoster(['Aria', 'Mason']);
const CLIP_PLAYER_DATA = { players: [buildPlayer({ clipId: 'clip-1' })], clips: [buildClip()] };

test('wraps a lineup of two onto the three cards', async () => {
  await renderGame({ players });
  expect(screen.getByLabelText(/^In The Hole: Aria/)).toBeOnTheScreen();
});

test('uses the words of the team’s sport', async () => {
  await renderGame({ players, team: { sport: 'volleyball' } });
  expect(screen.getByLabelText(/^Serving: Aria/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Set 1')).toBeOnTheScreen();
});

test('shows the time left in the clip', async () => {
  const { services } = await renderGame(CLIP_PLAYER_DATA);
  await pressTransportButton('Play');
  await performAction(() => services.audioPlayer.advancePlayback(6.5));
  expect(screen.getByText('0:09 left')).toBeOnTheScreen();
});

test('shows Song missing for a song that left the library', async () => {
  await renderGame({
    players: [buildPlayer({ clipId: 'clip-1' }), ...buildRoster(['Aria', 'Mason', 'Zoë']).slice(1)],
    clips: [buildClip()],
    services: { musicLibrary: new FakeMusicLibrary({ songs: [] }) },
  });
  expect(screen.getByText('Song missing')).toBeOnTheScreen();
});

test('names and skips a player with nothing to play', async () => {
  await renderGame({ players });
  await pressTransportButton('Play');
  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to play.*Aria/);
  expect(screen.getByLabelText(/^At Bat: Mason/)).toBeOnTheScreen();
});

test('disables subtraction at a score of 0', async () => {
  await renderGame({ players });
  expect(screen.getByRole('button', { name: 'Subtract 1 from Hawks' })).toBeDisabled();
});

test('replaces the music buttons with a banner until team music is stopped', async () => {
  await renderGame({ players, team: { preGameClipId: 'clip-1' }, clips: [buildClip()] });

  await pressControl('Pre-game');
  expect(screen.getByText('Thunder Alley')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pre-game' })).toBeNull();

  await pressControl('Stop music');
  expect(screen.getByRole('button', { name: 'Pre-game' })).toBeOnTheScreen();
});

test('sets team music through the picker when the button has no clip', async () => {
  const { services } = await renderGame(CLIP_PLAYER_DATA);

  await pressControl('Between innings');
  await chooseSong('Thunder Alley');
  await pressControl('Between innings');

  expect(services.audioPlayer.getAudibleTrack()).toMatchObject({ url: 'library://song-1' });
});

test('keeps the screen awake only while it is shown', async () => {
  const { services } = await renderGame({ players });
  expect(services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(true);
  await pressControl('Leave Game Mode');
  expect(services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('resumes from Teams after it was left', async () => {
  await renderGame({ players, game: { currentIndex: 1 } });
  await pressControl('Leave Game Mode');
  await pressControl('Resume');
  expect(screen.getByLabelText(/^At Bat: Mason/)).toBeOnTheScreen();
});

test('resumes from Team Detail after it was left', async () => {
  await renderGame({ players });
  await pressControl('Leave Game Mode');
  await pressControl(/^Comets/);
  await pressControl('Resume');
  expect(screen.getByLabelText(/^At Bat: Aria/)).toBeOnTheScreen();
});

test('continues when the End Game confirmation is declined', async () => {
  await renderGame({ players });
  await pressControl('End Game');
  await pressControl('Keep playing');
  expect(screen.getByLabelText(/^At Bat: Aria/)).toBeOnTheScreen();
});
