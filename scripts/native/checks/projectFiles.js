const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const NODE_BIN_DIRECTORY = path.join(__dirname, '../../../node_modules/.bin');

// Only source directories are listed, so Pods and build output are never checked.
const ANDROID_SOURCE_DIRECTORIES = ['android/app/src/main', 'android/wear/src/main'];
const IOS_SOURCE_DIRECTORIES = ['ios/Fanfare', 'ios/FanfareWatch'];

/** Returns the paths under `directories` that match `pattern`, relative to `projectRoot`. */
function listFiles(projectRoot, directories, pattern) {
  return directories
    .flatMap(directory =>
      fs
        .readdirSync(path.join(projectRoot, directory), { recursive: true })
        .map(filePath => path.join(directory, filePath)),
    )
    .filter(filePath => pattern.test(filePath))
    .sort();
}

function readText(projectRoot, filePath) {
  return fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
}

/** Runs a program from PATH or node_modules. Throws if it cannot start, so no check is skipped. */
function runProgram(workingDirectory, program, programArguments) {
  const result = spawnSync(program, programArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, PATH: [NODE_BIN_DIRECTORY, process.env.PATH].join(path.delimiter) },
  });
  if (result.error) {
    throw new Error(`Cannot run ${program} (${result.error.code}); see docs/native-builds.md`);
  }
  return result;
}

module.exports = {
  ANDROID_SOURCE_DIRECTORIES,
  IOS_SOURCE_DIRECTORIES,
  listFiles,
  readText,
  runProgram,
};
