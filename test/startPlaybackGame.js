import { selectCurrentBatter } from '../src/features/game/gameSelectors';
import { toggleIntro } from '../src/features/game/transport/transportCommands';
import { selectPlayback } from '../src/features/playback/playbackSlice';
import { selectToast } from '../src/store/toastSlice';
import { advanceClock } from './advanceClock';
import { buildActiveGame, buildClip, buildRoster, buildTeam } from './builders';
import { flushPromises } from './fakes/flushPromises';
import { startApplication } from './startApplication';

export const ARIA_BATTER_KEY = 'active-game-1:player-1';

const PLAYER_FIELDS = {
  Aria: { announceEnabled: true, clipId: 'aria' },
  Ben: { clipId: 'ben' },
  Cleo: { announceEnabled: true },
  Dev: {},
};

const buildNamedClip = (id, startSec, endSec) =>
  buildClip({ id, libraryItemId: id, title: `Song ${id}`, startSec, endSec });

const CLIPS = [
  buildNamedClip('aria', 42, 57),
  buildNamedClip('ben', 10, 20),
  buildNamedClip('pre-game', 0, 60),
];

function buildGameData({ batterName, autoAdvance, tier }) {
  const names = Object.keys(PLAYER_FIELDS);
  const players = buildRoster(names).map(player => ({
    ...player,
    ...PLAYER_FIELDS[player.firstName],
  }));
  const playerIds = players.map(player => player.id);
  return {
    teams: [buildTeam({ preGameClipId: 'pre-game' })],
    players,
    clips: CLIPS,
    activeGames: [buildActiveGame({ playerIds, tier, currentIndex: names.indexOf(batterName) })],
    entitlement: { tier },
    settings: { autoAdvance },
  };
}

/**
 * Starts the application with no screen and an opened game. The lineup is Aria (announcement and
 * clip), Ben (clip only), Cleo (announcement only) and Dev (neither). The team has pre-game music.
 */
export async function startPlaybackGame({
  batterName = 'Aria',
  autoAdvance = false,
  tier = 'allstar',
  services: serviceOverrides,
} = {}) {
  const data = buildGameData({ batterName, autoAdvance, tier });
  const application = await startApplication({ data, services: serviceOverrides });
  const { store, services } = application;
  await flushPromises();

  async function dispatchAndWait(action) {
    const result = await store.dispatch(action);
    await flushPromises();
    return result;
  }

  return {
    ...application,
    ...services,
    dispatchAndWait,
    /** Presses Play a second after the previous command, so that it is never a double tap. */
    pressPlay() {
      advanceClock(1000);
      return dispatchAndWait(toggleIntro());
    },
    getPlayback: () => selectPlayback(store.getState()),
    getBatterName: () => selectCurrentBatter(store.getState()).firstName,
    getToast: () => selectToast(store.getState()),
    /** Returns the text being spoken and the url being played, where there is one. */
    listAudibleSources: () =>
      [services.textToSpeech.getAudibleText(), services.audioPlayer.getAudibleTrack()?.url].filter(
        Boolean,
      ),
  };
}
