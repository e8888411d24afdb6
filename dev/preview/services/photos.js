import { createId } from '../../../src/utils/createId';

const KEY_PREFIX = 'photos/';
const PHOTO_SIZE_PX = 256;

/** Resolves to the chosen file, or to null when the browser's file dialog is cancelled. */
function chooseImageFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Returns the center square of `file` as a data URL. */
async function cropImageFile(file) {
  const image = await createImageBitmap(file);
  const side = Math.min(image.width, image.height);
  const [left, top] = [(image.width - side) / 2, (image.height - side) / 2];
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_SIZE_PX;
  canvas.height = PHOTO_SIZE_PX;
  canvas
    .getContext('2d')
    .drawImage(image, left, top, side, side, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

/** Keeps photos in localStorage. It behaves like a phone that has no camera. */
export function createPreviewPhotos() {
  async function pickPhoto(source) {
    if (source === 'camera') {
      return { status: 'noCamera' };
    }
    const file = await chooseImageFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    try {
      const fileName = `${createId()}.jpg`;
      localStorage.setItem(KEY_PREFIX + fileName, await cropImageFile(file));
      return { status: 'picked', fileName };
    } catch {
      return { status: 'failed' };
    }
  }

  const listPhotos = async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  const deletePhoto = async fileName => localStorage.removeItem(KEY_PREFIX + fileName);

  return {
    pickPhoto,
    listPhotos,
    deletePhoto,
    getPhotoUri: fileName => localStorage.getItem(KEY_PREFIX + fileName),
    deleteAllPhotos: async () => (await listPhotos()).forEach(deletePhoto),
    deleteTemporaryCopies: async () => {},
  };
}
