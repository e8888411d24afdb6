const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');

const previewConfig = require('../metro.config');

const { projectRoot } = previewConfig;
const BUNDLE_URL_PATH = '/dev/preview/index.bundle';
const CACHE_DIRECTORY = path.join(projectRoot, 'build/preview');
const INPUT_DIRECTORIES = ['dev', 'src', 'test/fakes'];
const INPUT_FILES = ['babel.config.js', 'package-lock.json', 'test/builders.js'];

function hashInputs() {
  const filePaths = INPUT_DIRECTORIES.flatMap(directory =>
    fs.readdirSync(path.join(projectRoot, directory), { recursive: true, withFileTypes: true }),
  )
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

  const hash = crypto.createHash('sha256');
  for (const filePath of [...INPUT_FILES, ...filePaths]) {
    hash.update(filePath).update(fs.readFileSync(path.resolve(projectRoot, filePath)));
  }
  return hash.digest('hex');
}

async function buildProductionBundle() {
  const cachePath = path.join(CACHE_DIRECTORY, 'bundle.js');
  const cacheHeader = `// Input hash: ${hashInputs()}\n`;
  const cachedCode = fs.existsSync(cachePath) ? fs.readFileSync(cachePath, 'utf8') : '';
  if (cachedCode.startsWith(cacheHeader)) {
    return cachedCode;
  }

  const { code } = await Metro.runBuild(
    { ...previewConfig, reporter: { update() {} } },
    { entry: 'dev/preview/index.js', platform: 'web', dev: false, minify: false },
  );
  // The rename is atomic, so a concurrent process never reads a partial bundle.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  fs.writeFileSync(temporaryPath, cacheHeader + code);
  fs.renameSync(temporaryPath, cachePath);
  return code;
}

async function downloadBundle(previewUrl) {
  const response = await fetch(new URL(`${BUNDLE_URL_PATH}?platform=web`, previewUrl));
  if (!response.ok) {
    const { message } = await response.json();
    throw new Error(`The preview at ${previewUrl} failed to build: ${message}`);
  }
  return response.text();
}

/**
 * Returns the code of the preview: a cached production build or, given `previewUrl`, the
 * development build of that running preview.
 */
function loadBundle(previewUrl) {
  return previewUrl ? downloadBundle(previewUrl) : buildProductionBundle();
}

module.exports = { BUNDLE_URL_PATH, loadBundle };
