import { createEventEmitter } from '../../src/utils/createEventEmitter';
import { createFakeAccountServices } from './createFakeAccountServices';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeBackgroundAudio } from './FakeBackgroundAudio';
import { FakeDateTimeField } from './FakeDateTimeField';
import { FakeKeychain } from './FakeKeychain';
import { FakeMusicLibrary } from './FakeMusicLibrary';
import { FakePhotos } from './FakePhotos';
import { FakeStorage } from './FakeStorage';
import { FakeTextToSpeech } from './FakeTextToSpeech';
import { FakeWatchConnection } from './FakeWatchConnection';

export function createFakeServices(overrides) {
  return {
    ...createFakeAccountServices(),
    appLifecycle: createEventEmitter(),
    audioPlayer: new FakeAudioPlayer(),
    backgroundAudio: new FakeBackgroundAudio(),
    DateTimeField: FakeDateTimeField,
    haptics: { triggerImpact: jest.fn(), triggerSelection: jest.fn() },
    keepAwake: { setKeepAwake: jest.fn() },
    keychain: new FakeKeychain(),
    musicLibrary: new FakeMusicLibrary({}),
    network: createEventEmitter(),
    photos: new FakePhotos(),
    storage: new FakeStorage(),
    systemLinks: { openAppSettings: jest.fn(), openSubscriptionSettings: jest.fn() },
    textToSpeech: new FakeTextToSpeech(),
    watchConnection: new FakeWatchConnection(),
    ...overrides,
  };
}
