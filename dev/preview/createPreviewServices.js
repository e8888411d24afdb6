import { createApiClient } from '../../src/api/apiClient';
import { UNREACHABLE_API_PATH } from '../apiAddresses';
import { FakeBilling } from '../FakeBilling';
import { createPreviewAppLifecycle } from './services/appLifecycle';
import { createPreviewAudioPlayer } from './services/audioPlayer';
import { createPreviewBackgroundAudio } from './services/backgroundAudio';
import { PreviewDateTimeField } from './services/DateTimeField';
import { createPreviewKeychain } from './services/keychain';
import { createPreviewMusicLibrary } from './services/musicLibrary';
import { createPreviewNetwork } from './services/network';
import { createPreviewPhotos } from './services/photos';
import { createPreviewPlatformSignIn } from './services/platformSignIn';
import { createPreviewStorage } from './services/storage';
import { createPreviewTextToSpeech } from './services/textToSpeech';
import { createPreviewWatchConnection } from './services/watchConnection';

function noop() {}

export function createPreviewServices(apiUrl = window.location.origin + UNREACHABLE_API_PATH) {
  return {
    api: createApiClient({ apiUrl }),
    appLifecycle: createPreviewAppLifecycle(),
    audioPlayer: createPreviewAudioPlayer(),
    backgroundAudio: createPreviewBackgroundAudio(),
    billing: new FakeBilling(),
    DateTimeField: PreviewDateTimeField,
    haptics: { triggerImpact: noop, triggerSelection: noop },
    keepAwake: { setKeepAwake: noop },
    keychain: createPreviewKeychain(),
    musicLibrary: createPreviewMusicLibrary(),
    network: createPreviewNetwork(),
    photos: createPreviewPhotos(),
    platformSignIn: createPreviewPlatformSignIn({ apiUrl }),
    storage: createPreviewStorage(),
    systemLinks: { openAppSettings: noop, openSubscriptionSettings: noop },
    textToSpeech: createPreviewTextToSpeech(),
    watchConnection: createPreviewWatchConnection(),
  };
}
