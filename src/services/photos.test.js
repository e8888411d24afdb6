import { createFakePhotoLibraries } from '../../test/fakes/createFakePhotoLibraries';

/** Loads the adapter again, because it reads the platform's directories at import. */
function loadPhotos(platform) {
  const libraries = createFakePhotoLibraries(platform);
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform, select: valuesByPlatform => valuesByPlatform[platform] },
  }));
  jest.doMock('react-native-file-access', () => libraries.fileAccess);
  jest.doMock('react-native-image-picker', () => libraries.imagePicker);
  jest.doMock('react-native-image-crop-picker', () => libraries.cropPicker);
  return {
    ...libraries,
    photos: require('./photos').createPhotos(),
    photoDirectory: `${libraries.fileAccess.Dirs.DocumentDir}/player-photos`,
  };
}

const buildNativeError = code => Object.assign(new Error(code), { code });

describe.each(['ios', 'android'])('on %s', platform => {
  test.each(['camera', 'library'])('keeps only a 512 px square from the %s', async source => {
    const { photos, files, photoDirectory } = loadPhotos(platform);

    const { fileName } = await photos.pickPhoto(source);

    expect([...files]).toEqual([[`${photoDirectory}/${fileName}`, 'original at 512x512']]);
  });

  test('lists each stored photo by file name', async () => {
    const { photos } = loadPhotos(platform);
    const firstResult = await photos.pickPhoto('library');
    const secondResult = await photos.pickPhoto('library');

    expect(await photos.listPhotos()).toEqual([firstResult.fileName, secondResult.fileName]);
  });

  test('lists nothing before the photo directory exists', async () => {
    expect(await loadPhotos(platform).photos.listPhotos()).toEqual([]);
  });

  test('builds the URI from the current document directory', () => {
    const { photos, photoDirectory } = loadPhotos(platform);
    expect(photos.getPhotoUri('a.jpg')).toBe(`file://${photoDirectory}/a.jpg`);
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'permissionDenied'],
    [{ errorCode: 'others' }, 'failed'],
  ])('maps the picker response %j to %s', async (response, expectedStatus) => {
    const { photos, imagePicker } = loadPhotos(platform);
    imagePicker.launchImageLibrary.mockResolvedValue(response);

    expect(await photos.pickPhoto('library')).toEqual({ status: expectedStatus });
  });

  test("deletes the picker's copy when the crop is cancelled", async () => {
    const { photos, files, cropPicker } = loadPhotos(platform);
    cropPicker.openCropper.mockRejectedValue(buildNativeError('E_PICKER_CANCELLED'));

    expect(await photos.pickPhoto('library')).toEqual({ status: 'cancelled' });
    expect(files.size).toBe(0);
  });

  test('leaves no file when the copy fails', async () => {
    const { photos, files, fileAccess } = loadPhotos(platform);
    jest.spyOn(fileAccess.FileSystem, 'cp').mockRejectedValue(buildNativeError('ENOSPC'));

    expect(await photos.pickPhoto('library')).toEqual({ status: 'failed' });
    expect(files.size).toBe(0);
  });

  test('keeps the photo when the cleanup fails', async () => {
    const { photos, fileAccess } = loadPhotos(platform);
    jest.spyOn(fileAccess.FileSystem, 'unlink').mockRejectedValue(buildNativeError('ERR'));

    const { fileName } = await photos.pickPhoto('library');

    expect(await photos.listPhotos()).toEqual([fileName]);
  });

  test("keeps other libraries' temporary files", async () => {
    const { photos, files, temporaryDirectory } = loadPhotos(platform);
    files.set(`${temporaryDirectory}/artwork-1.jpg`, 'artwork');

    await photos.deleteTemporaryCopies();

    expect(files.size).toBe(1);
  });

  test('deletePhoto deletes only the named file', async () => {
    const { photos } = loadPhotos(platform);
    const deletedPhoto = await photos.pickPhoto('library');
    const retainedPhoto = await photos.pickPhoto('library');

    await photos.deletePhoto(deletedPhoto.fileName);

    expect(await photos.listPhotos()).toEqual([retainedPhoto.fileName]);
  });

  test('deleteAllPhotos also deletes the copy of an interrupted pick', async () => {
    const { photos, files, imagePicker } = loadPhotos(platform);
    await photos.pickPhoto('library');
    await imagePicker.launchImageLibrary();

    await photos.deleteAllPhotos();

    expect(files.size).toBe(0);
  });

  test('deleteAllPhotos keeps the directory that is excluded from backup', async () => {
    const { photos, fileAccess, photoDirectory } = loadPhotos(platform);
    await photos.pickPhoto('library');

    await photos.deleteAllPhotos();

    expect(await fileAccess.FileSystem.exists(photoDirectory)).toBe(true);
  });
});

test.each([
  ['E_NO_CAMERA_PERMISSION', 'permissionDenied'],
  ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'noCamera'],
  ['E_PICKER_CANCELLED', 'cancelled'],
])('maps the ios camera error %s to %s', async (code, expectedStatus) => {
  const { photos, cropPicker } = loadPhotos('ios');
  cropPicker.openCamera.mockRejectedValue(buildNativeError(code));

  expect(await photos.pickPhoto('camera')).toEqual({ status: expectedStatus });
});

test('reports noCamera on an android phone without one', async () => {
  const { photos, imagePicker } = loadPhotos('android');
  imagePicker.launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  expect(await photos.pickPhoto('camera')).toEqual({ status: 'noCamera' });
});

test("reports permissionDenied when Android 10 refuses the cropper's storage access", async () => {
  const { photos, cropPicker } = loadPhotos('android');
  cropPicker.openCropper.mockRejectedValue(buildNativeError('E_NO_LIBRARY_PERMISSION'));

  expect(await photos.pickPhoto('library')).toEqual({ status: 'permissionDenied' });
});
