import { buildStorageKey } from '../../src/store/storageKeys';
import { FORMAT_VERSION } from '../../src/store/storedSlices';
import { buildSampleData, buildSampleGame } from '../sampleData';

function buildStoredTextScenario(sliceName, storedText, steps) {
  return {
    data: buildSampleData(),
    configureServices: ({ storage }) => storage.setItem(buildStorageKey(sliceName, 0), storedText),
    steps,
  };
}

function buildFullDiskScenario(dataOverrides) {
  return {
    data: buildSampleData(dataOverrides),
    configureServices({ storage }) {
      storage.setItem = () => Promise.reject(new Error('ENOSPC: no space left on device'));
    },
  };
}

export const storageScenarios = {
  'storage-unreadable': buildStoredTextScenario('records', '{'),
  'storage-start-empty': buildStoredTextScenario('records', '{', [
    { press: 'Start with no teams' },
  ]),
  'storage-settings-unreadable': buildStoredTextScenario('settings', '{'),
  'storage-newer-version': buildStoredTextScenario(
    'records',
    JSON.stringify({ _persist: { version: FORMAT_VERSION + 1 } }),
  ),
  'storage-save-failed': buildFullDiskScenario(),
  'storage-save-failed-in-game': buildFullDiskScenario({ activeGames: [buildSampleGame()] }),
};
