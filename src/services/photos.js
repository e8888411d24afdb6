import { Platform } from 'react-native';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { createId } from '../utils/createId';

// Native code excludes this directory from backup. On iOS the exclusion is an attribute of the
// directory, so only its files may be deleted.
const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/player-photos`;

const TEMPORARY_DIRECTORY = Platform.select({
  android: Dirs.CacheDir,
  ios: `${Util.dirname(Dirs.DocumentDir)}/tmp`,
});
const CROPPER_DIRECTORY = `${TEMPORARY_DIRECTORY}/react-native-image-crop-picker`;

// image-picker's files share TEMPORARY_DIRECTORY with those of other libraries.
const PICKER_FILE_PATTERN = Platform.select({
  android: /^rn_image_picker_lib_temp_/,
  ios: /^[\dA-F-]{36}\.(jpg|png|gif)$/,
});

// The size limit bounds the cropper's memory use on a full-resolution camera image.
const PICKER_OPTIONS = { mediaType: 'photo', maxWidth: 3072, maxHeight: 3072 };

const CROPPER_OPTIONS = {
  mediaType: 'photo',
  cropping: true,
  width: 512,
  height: 512,
  compressImageQuality: 0.8,
  cropperCircleOverlay: true,
};

// Lowercase codes are image-picker's, and uppercase codes are image-crop-picker's.
const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'noCamera',
  permission: 'permissionDenied',
  E_NO_CAMERA_PERMISSION: 'permissionDenied',
  E_NO_LIBRARY_PERMISSION: 'permissionDenied',
  E_PICKER_CANCELLED: 'cancelled',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'noCamera',
};

const buildErrorResult = errorCode => ({ status: STATUS_BY_ERROR_CODE[errorCode] ?? 'failed' });
const getPhotoPath = fileName => `${PHOTO_DIRECTORY}/${fileName}`;

// A failed cleanup must not discard the picked photo. The next pick repeats the cleanup.
function ignoreCleanupError() {}

async function listFiles(directory) {
  return (await FileSystem.exists(directory)) ? FileSystem.ls(directory) : [];
}

async function deleteFiles(directory, fileNamePattern = /./) {
  const fileNames = (await listFiles(directory)).filter(name => fileNamePattern.test(name));
  await Promise.all(fileNames.map(name => FileSystem.unlink(`${directory}/${name}`)));
}

async function deleteTemporaryCopies() {
  await deleteFiles(TEMPORARY_DIRECTORY, PICKER_FILE_PATTERN);
  await deleteFiles(CROPPER_DIRECTORY);
}

async function storeCroppedImage({ path }) {
  // On Android, mkdir rejects when the directory exists.
  if (!(await FileSystem.exists(PHOTO_DIRECTORY))) {
    await FileSystem.mkdir(PHOTO_DIRECTORY);
  }
  const fileName = `${createId()}.jpg`;
  await FileSystem.cp(path, getPhotoPath(fileName));
  return { status: 'picked', fileName };
}

async function pickAndCropImage(source) {
  // On iOS, image-picker opens a black viewfinder instead of reporting denied camera access.
  if (source === 'camera' && Platform.OS === 'ios') {
    return storeCroppedImage(await ImageCropPicker.openCamera(CROPPER_OPTIONS));
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, assets } = await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return buildErrorResult(errorCode);
  }
  return storeCroppedImage(
    await ImageCropPicker.openCropper({ ...CROPPER_OPTIONS, path: assets[0].uri }),
  );
}

/**
 * Stores a square photo from `source`, 'camera' or 'library'. Resolves to `{status, fileName?}`, with
 * `status` 'picked', 'cancelled', 'permissionDenied', 'noCamera' or 'failed'. Never rejects.
 */
async function pickPhoto(source) {
  const result = await pickAndCropImage(source).catch(error => buildErrorResult(error.code));
  await deleteTemporaryCopies().catch(ignoreCleanupError);
  return result;
}

async function deleteAllPhotos() {
  await deleteFiles(PHOTO_DIRECTORY);
  await deleteTemporaryCopies();
}

export function createPhotos() {
  return {
    pickPhoto,
    getPhotoUri: fileName => `file://${getPhotoPath(fileName)}`,
    listPhotos: () => listFiles(PHOTO_DIRECTORY),
    deletePhoto: fileName => FileSystem.unlink(getPhotoPath(fileName)),
    deleteAllPhotos,
    deleteTemporaryCopies,
  };
}
