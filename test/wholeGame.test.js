import { screen } from '@testing-library/react-native';

import { buildClip, buildLineup, buildRoster, buildTeam } from './builders';
import { pressTransportButton, restartApp } from './gameSupport';
import { performAction, pressControl, renderApp, typeText } from './renderApp';

const players = buildRoster(['Aria', 'Mason', 'Zoë', 'Kai']).map(player => ({
  ...player,
  announceEnabled: true,
  clipId: player.firstName,
}));
const clips = players.map(({ firstName }) =>
  buildClip({ id: firstName, libraryItemId: firstName }),
);

test('plays a whole game with a late arrival, a benched player, a call and a restart', async () => {
  const heardIntros = [];
  let application = await renderApp({
    data: {
      teams: [buildTeam()],
      players,
      clips,
      lineups: [buildLineup({ playerIds: ['player-1', 'player-2', 'player-3'] })],
    },
  });

  async function playIntro() {
    const { audioPlayer, backgroundAudio, textToSpeech } = application.services;
    await pressTransportButton('Play');
    const announcedName = textToSpeech.getAudibleText().split(', ').at(-1);
    await performAction(() => textToSpeech.finishUtterance());
    await performAction(() => backgroundAudio.advanceTime(300));
    heardIntros.push([announcedName, audioPlayer.getAudibleTrack().url]);
  }

  async function playTurn() {
    await playIntro();
    await pressTransportButton('Next');
  }

  await pressControl(/^Comets/);
  await pressControl('Start Game');
  await typeText('Opponent', 'Hawks');
  await pressControl('Start');
  await playTurn();

  await pressControl('Lineup');
  await pressControl('Add Kai');
  await pressControl('Include Zoë', 'switch');
  await pressControl('Close');

  await playIntro();
  await performAction(() => application.services.backgroundAudio.interruptAudio());
  expect(application.services.audioPlayer.getAudibleTrack()).toBeNull();
  await pressTransportButton('Next');
  await pressControl('Add 1 to Comets');
  await pressControl('Add 1 to Hawks');

  application = await restartApp(application);
  expect(application.services.audioPlayer.getAudibleTrack()).toBeNull();
  await playTurn();
  await playTurn();
  await pressControl('Add 1 to Comets');
  await pressControl('End Game');
  await pressControl('End and save score');

  const expectedOrder = ['Aria', 'Mason', 'Kai', 'Aria'];
  expect(heardIntros).toEqual(expectedOrder.map(name => [name, `library://${name}`]));
  expect(screen.getByLabelText('Comets 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hawks 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wins: 1')).toBeOnTheScreen();
});
