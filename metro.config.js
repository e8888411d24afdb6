const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = ['android', 'build', 'coverage', 'ios', 'screenshots', 'server'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

/** Babel inlines these settings into src/config.js, which Metro's transform cache cannot detect. */
function serializeBuildSettings() {
  const envFileContents = fs
    .readdirSync(__dirname)
    .filter(fileName => fileName.startsWith('.env'))
    .map(fileName => fs.readFileSync(path.join(__dirname, fileName), 'utf8'));
  return JSON.stringify([envFileContents, process.env.API_URL, process.env.GOOGLE_WEB_CLIENT_ID]);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: serializeBuildSettings(),
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
