import { posix as path } from 'path';

const UUID = '3F2504E0-4F89-11D3-9A0C-0305E82C3301';

// Where the native side of each library writes. The cropper returns the last of `cropperPaths`.
const LAYOUTS_BY_PLATFORM = {
  ios: {
    Dirs: { DocumentDir: '/app/Documents', CacheDir: '/app/Library/Caches' },
    pickerPath: `/app/tmp/${UUID}.jpg`,
    cropperPaths: ['/app/tmp/react-native-image-crop-picker/cropped.jpg'],
    cropperScheme: '',
  },
  android: {
    Dirs: { DocumentDir: '/app/files', CacheDir: '/app/cache' },
    pickerPath: `/app/cache/rn_image_picker_lib_temp_${UUID}.jpg`,
    cropperPaths: [
      '/app/cache/react-native-image-crop-picker/cropped.jpg',
      '/app/cache/react-native-image-crop-picker/resized.jpg',
      '/app/cache/react-native-image-crop-picker/compressed.jpg',
    ],
    cropperScheme: 'file://',
  },
};

const removeScheme = uri => uri.replace('file://', '');

function createFileSystem(platform, files) {
  const directories = new Set();
  const listFiles = directory => [...files.keys()].filter(file => path.dirname(file) === directory);
  const hasPath = target =>
    files.has(target) || directories.has(target) || listFiles(target).length > 0;

  function assertExists(target) {
    if (!hasPath(target)) {
      throw new Error(`${target} does not exist`);
    }
  }

  return {
    exists: async target => hasPath(target),
    async ls(directory) {
      assertExists(directory);
      return listFiles(directory).map(file => path.basename(file));
    },
    async mkdir(directory) {
      if (platform === 'android' && hasPath(directory)) {
        throw new Error(`${directory} already exists`);
      }
      directories.add(directory);
    },
    async cp(source, target) {
      assertExists(removeScheme(source));
      assertExists(path.dirname(target));
      files.set(target, files.get(removeScheme(source)));
    },
    async unlink(target) {
      assertExists(target);
      [target, ...listFiles(target)].forEach(file => files.delete(file));
      directories.delete(target);
    },
  };
}

/** file-access, image-picker and image-crop-picker on one in-memory disk: `files`, content by path. */
export function createFakePhotoLibraries(platform) {
  const { Dirs, pickerPath, cropperPaths, cropperScheme } = LAYOUTS_BY_PLATFORM[platform];
  const files = new Map();

  async function pickImage() {
    files.set(pickerPath, 'original');
    return { assets: [{ uri: `file://${pickerPath}` }] };
  }

  function cropImage(content, { width, height }) {
    cropperPaths.forEach(file => files.set(file, `${content} at ${width}x${height}`));
    return { path: cropperScheme + cropperPaths.at(-1) };
  }

  return {
    files,
    temporaryDirectory: path.dirname(pickerPath),
    fileAccess: {
      Dirs,
      FileSystem: createFileSystem(platform, files),
      Util: { dirname: path.dirname },
    },
    imagePicker: { launchCamera: jest.fn(pickImage), launchImageLibrary: jest.fn(pickImage) },
    cropPicker: {
      openCamera: jest.fn(async options => cropImage('original', options)),
      openCropper: jest.fn(async options =>
        cropImage(files.get(removeScheme(options.path)), options),
      ),
    },
  };
}
