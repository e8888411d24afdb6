// The builders are ES modules, which this hook compiles.
require('../../../bench/support/register');

const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { buildActiveGame, buildClip, buildPlayer, buildTeam } = require('../../builders');
const { startPreview } = require('../support/startPreview');
const { generateSignalWav } = require('./positionSignal');

/** Returns the data of a game whose only batter has a clip from `startSec` to `endSec`. */
function buildOneBatterGame({ startSec, endSec, announceEnabled = false }) {
  return {
    teams: [buildTeam()],
    players: [buildPlayer({ clipId: 'clip-1', announceEnabled })],
    clips: [buildClip({ startSec, endSec })],
    activeGames: [buildActiveGame()],
  };
}

/** Starts a preview whose music library holds only the position signal. */
async function startSignalPreview(launchOptions) {
  const musicDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'fanfare-signal-'));
  process.once('exit', () => fs.rmSync(musicDirectory, { recursive: true }));
  fs.writeFileSync(path.join(musicDirectory, 'Signal.wav'), generateSignalWav());
  const preview = await startPreview({ musicDirectory, launchOptions });
  const response = await fetch(`${preview.url}/music/songs`);
  const [{ libraryItemId, durationSec, url }] = (await response.json()).items;

  /** Opens Game Mode with every clip in `data` taken from the signal, and the batter loaded. */
  async function openGameMode(data, preparePage) {
    const clips = data.clips.map(clip => ({
      ...clip,
      libraryItemId,
      title: 'Signal',
      durationSec,
    }));
    const page = await preview.openApp({
      data: { ...data, clips },
      routes: [{ name: 'Teams' }, { name: 'GameMode' }],
      preparePage,
    });
    await page.waitForFunction(() => navigator.mediaSession.metadata?.artist === 'Signal');
    await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
    return page;
  }

  return { signalUrl: preview.url + url, openGameMode, stopPreview: preview.stopPreview };
}

module.exports = { buildOneBatterGame, startSignalPreview };
