import { seedStorage } from '../dev/seedStorage';
import { createApplication } from '../src/createApplication';
import { createFakeServices } from './fakes/createFakeServices';
import { FakeMusicLibrary } from './fakes/FakeMusicLibrary';
import { flushPromises } from './fakes/flushPromises';

const runningApplications = [];

afterEach(() => {
  runningApplications.splice(0).forEach(application => application.stopApplication());
});

function listClipSongs(clips = []) {
  const songs = clips.map(({ libraryItemId, title, artist, durationSec }) => [
    libraryItemId,
    { libraryItemId, title, artist, durationSec },
  ]);
  return [...new Map(songs).values()];
}

/**
 * Starts the application on fakes, with no screen mounted. `data` is the argument of seedStorage;
 * without it, storage is left as it is. The default music library holds the songs of `data.clips`.
 * `services` replaces individual fakes.
 */
export async function startApplication({ data, services: serviceOverrides } = {}) {
  const services = createFakeServices({
    musicLibrary: new FakeMusicLibrary({ songs: listClipSongs(data?.clips) }),
    ...serviceOverrides,
  });
  if (data) {
    await seedStorage(services.storage, data);
  }
  const application = createApplication(services);
  runningApplications.push(application);
  await flushPromises();
  return application;
}
