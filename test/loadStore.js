import { loadStoredState } from '../src/features/storage/loadCommands';
import { createStore } from '../src/store/createStore';
import { createPersistence } from '../src/store/persistence';
import { FakePhotos } from './fakes/FakePhotos';

/** Loads a store from `storage`, without the application's background processes. */
export async function loadStore(storage) {
  const persistence = createPersistence(storage);
  const store = createStore({ storage, persistence, photos: new FakePhotos() });
  await store.dispatch(loadStoredState());
  await persistence.flushWrites();
  return { store, persistence };
}
