import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlayer, buildTeam } from '../../../../test/builders';
import { FakePhotos } from '../../../../test/fakes/FakePhotos';
import { performAction, pressControl, typeText } from '../../../../test/renderApp';
import { listRecords, renderPlayerEditor } from '../../../../test/rosterSupport';

async function openPhotoSheet(pickStatus = 'picked') {
  const photos = Object.assign(new FakePhotos({ fileNames: ['saved.jpg'] }), { pickStatus });
  const application = await renderPlayerEditor({
    playerId: 'player-1',
    data: { teams: [buildTeam()], players: [buildPlayer({ photoPath: 'saved.jpg' })] },
    services: { photos },
  });
  await pressControl('Change photo');
  return { ...application, photos };
}

test.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('"%s" picks from the %s', async (optionLabel, expectedSource) => {
  const { photos } = await openPhotoSheet();
  await pressControl(optionLabel);
  expect(photos.pickedSources).toEqual([expectedSource]);
});

test('Save keeps only the last picked file', async () => {
  const { store, photos } = await openPhotoSheet();
  await pressControl('Take a photo');
  await pressControl('Change photo');
  await pressControl('Take a photo');

  await pressControl('Save');

  expect(listRecords(store, 'players')).toMatchObject([{ photoPath: 'picked-2.jpg' }]);
  expect(photos.fileNames).toEqual(['picked-2.jpg']);
});

test('Discard deletes the picked file and keeps the saved one', async () => {
  const { photos } = await openPhotoSheet();
  await pressControl('Take a photo');

  await pressControl('Go back');
  await pressControl('Discard');

  expect(photos.fileNames).toEqual(['saved.jpg']);
});

test('Save deletes the file of a removed photo', async () => {
  const { photos } = await openPhotoSheet();
  await pressControl('Remove photo');
  await pressControl('Save');
  expect(photos.fileNames).toEqual([]);
});

test('"Save and add another" keeps the photo with the saved player only', async () => {
  const { services } = await renderPlayerEditor({ data: { teams: [buildTeam()] } });
  await typeText('First name', 'Noor');
  await pressControl('Add photo');
  await pressControl('Take a photo');

  await pressControl('Save and add another');

  expect(services.photos.fileNames).toEqual(['picked-1.jpg']);
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});

test('ignores a second press while the picker is open', async () => {
  const { photos } = await openPhotoSheet();
  const option = screen.getByRole('button', { name: 'Take a photo' });

  await performAction(() => {
    fireEvent.press(option);
    fireEvent.press(option);
  });

  expect(photos.pickedSources).toHaveLength(1);
});

test('a cancelled pick returns to the options with the photo unchanged', async () => {
  await openPhotoSheet('cancelled');
  await pressControl('Take a photo');
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('a denied permission leads to Settings', async () => {
  const { services } = await openPhotoSheet('permissionDenied');
  await pressControl('Take a photo');
  await pressControl('Open Settings');
  expect(services.systemLinks.openAppSettings).toHaveBeenCalled();
});

test.each([
  ['permissionDenied', 'Camera access is off'],
  ['noCamera', 'No camera found'],
  ['failed', 'That photo wasn’t added'],
])('explains the status %s', async (pickStatus, expectedTitle) => {
  await openPhotoSheet(pickStatus);
  await pressControl('Take a photo');
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
