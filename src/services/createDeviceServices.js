import { createApiClient } from '../api/apiClient';
import { createAppLifecycle } from './appLifecycle';
import { createAudioPlayer } from './audioPlayer';
import { createBackgroundAudio } from './backgroundAudio';
import { createBilling } from './billing';
import { DateTimeField } from './DateTimeField';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createKeychain } from './keychain';
import { createMusicLibrary } from './musicLibrary';
import { createNetwork } from './network';
import { createPhotos } from './photos';
import { createPlatformSignIn } from './platformSignIn';
import { createStorage } from './storage';
import { createSystemLinks } from './systemLinks';
import { createTextToSpeech } from './textToSpeech';
import { createWatchConnection } from './watchConnection';

export function createDeviceServices({ apiUrl, googleWebClientId }) {
  return {
    api: createApiClient({ apiUrl }),
    appLifecycle: createAppLifecycle(),
    audioPlayer: createAudioPlayer(),
    backgroundAudio: createBackgroundAudio(),
    billing: createBilling(),
    DateTimeField,
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    keychain: createKeychain(),
    musicLibrary: createMusicLibrary(),
    network: createNetwork(),
    photos: createPhotos(),
    platformSignIn: createPlatformSignIn({ googleWebClientId }),
    storage: createStorage(),
    systemLinks: createSystemLinks(),
    textToSpeech: createTextToSpeech(),
    watchConnection: createWatchConnection(),
  };
}
