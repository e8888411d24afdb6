import { FakeMusicLibrary } from '../../test/fakes/FakeMusicLibrary';
import { buildSampleData } from '../sampleData';
import { buildClipRoutes } from './buildClipRoutes';

const data = buildSampleData();
const findClip = playerId => data.clips.find(clip => clip.id === `clip-${playerId}`);

const SAVED_CLIP = findClip('comets-1');
const { id, startSec, endSec, ...SONG } = SAVED_CLIP;

function buildScenario(clip, steps) {
  return { data, routes: buildClipRoutes('ClipTrimmer', { clip }), steps };
}

export const trimmerScenarios = {
  'trimmer-new-clip': buildScenario(SONG),
  'trimmer-saved-clip': buildScenario(SAVED_CLIP),
  'trimmer-playing': buildScenario({ ...SAVED_CLIP, endSec: 102 }, [
    { press: 'Play Clip' },
    { waitMs: 4000 },
  ]),
  'trimmer-shortest-clip': buildScenario(
    {
      ...SONG,
      title: 'Thunder Alley (Live at the County Fairgrounds, 25th Anniversary Remaster)',
      artist: 'The Night Owls featuring the Eastside Community Marching Band',
      startSec: 202.5,
      endSec: 203.5,
    },
    [{ press: 'End 3:23.5' }],
  ),
  'trimmer-invalid-length': buildScenario(SAVED_CLIP, [
    { fill: 'Clip length', text: '0' },
    { scrollTo: 'Enter a length' },
  ]),
  'trimmer-length-past-song-end': buildScenario({ ...SONG, startSec: 185, endSec: 200 }, [
    { press: '30 seconds' },
    { scrollTo: 'The song ends' },
  ]),
  'trimmer-song-missing': buildScenario(findClip('comets-5'), [{ waitForText: 'Put it back' }]),
  'trimmer-no-permission': {
    ...buildScenario(SAVED_CLIP, [{ waitForText: 'Your times are kept' }]),
    configureServices(services) {
      services.musicLibrary = new FakeMusicLibrary({ permission: 'denied' });
    },
  },
  'trimmer-song-too-short': buildScenario({ ...SONG, title: 'Air Horn', durationSec: 0.6 }),
  'trimmer-no-duration': buildScenario({ ...SONG, durationSec: 0 }),
};
