import { buildPlayer, buildTeam } from '../../../test/builders';
import { deferNextCall } from '../../../test/deferNextCall';
import { FakePhotos } from '../../../test/fakes/FakePhotos';
import { flushPromises } from '../../../test/fakes/flushPromises';
import { buildValidPlayerDraft } from '../../../test/rosterSupport';
import { startApplication } from '../../../test/startApplication';
import { deleteUnusedPhotos } from './photoCommands';
import { savePlayer } from './playerCommands';

function startWithPhotos(fileNames = ['saved.jpg']) {
  return startApplication({
    data: { teams: [buildTeam()], players: [buildPlayer({ photoPath: 'saved.jpg' })] },
    services: { photos: new FakePhotos({ fileNames }) },
  });
}

async function removeSavedPhoto(store) {
  const draft = buildValidPlayerDraft({ photoPath: null });
  store.dispatch(savePlayer({ teamId: 'team-1', playerId: 'player-1', draft }));
  await flushPromises();
}

test('deletes a removed photo only after the records are written', async () => {
  const { store, services } = await startWithPhotos();
  const finishWrite = deferNextCall(jest.spyOn(services.storage, 'setItem'));

  await removeSavedPhoto(store);
  expect(services.photos.fileNames).toEqual(['saved.jpg']);

  finishWrite();
  await flushPromises();
  expect(services.photos.fileNames).toEqual([]);
});

test('keeps a removed photo when the write fails', async () => {
  const { store, services } = await startWithPhotos();
  services.storage.writeError = new Error('ENOSPC');

  await removeSavedPhoto(store);

  expect(services.photos.fileNames).toEqual(['saved.jpg']);
});

test('deletes at launch only the files that no player has', async () => {
  const { services } = await startWithPhotos(['saved.jpg', 'orphan.jpg']);
  await flushPromises();
  expect(services.photos.fileNames).toEqual(['saved.jpg']);
});

test.each(['listPhotos', 'deletePhoto', 'deleteTemporaryCopies'])(
  'deleteUnusedPhotos resolves when %s rejects',
  async methodName => {
    const { store, services } = await startWithPhotos();
    services.photos.fileNames.push('orphan.jpg');
    const method = jest.spyOn(services.photos, methodName).mockRejectedValue(new Error('EIO'));

    await store.dispatch(deleteUnusedPhotos());

    expect(method).toHaveBeenCalled();
  },
);
