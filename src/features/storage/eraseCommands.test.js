import { buildTeam } from '../../../test/builders';
import { loadStore } from '../../../test/loadStore';
import { startApplication } from '../../../test/startApplication';
import { selectTeams } from '../records/recordSelectors';
import { eraseLocalData } from './eraseCommands';

const startWithTeam = () => startApplication({ data: { teams: [buildTeam()] } });

async function loadTeamCount(storage) {
  const { store } = await loadStore(storage);
  return selectTeams(store.getState()).length;
}

test('removes the stored teams although the empty records cannot be written', async () => {
  const { store, services } = await startWithTeam();

  const erasePromise = store.dispatch(eraseLocalData());
  services.storage.writeError = new Error('SQLITE_FULL');
  await erasePromise;

  expect(await loadTeamCount(services.storage)).toBe(0);
});

test('does not resume at launch after it has reported a failure', async () => {
  const { store, services } = await startWithTeam();
  services.photos.deleteError = new Error('EIO');

  await expect(store.dispatch(eraseLocalData())).rejects.toThrow('EIO');

  expect(await loadTeamCount(services.storage)).toBe(1);
});
