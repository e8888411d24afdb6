const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '../..');
const COPIED_PATHS = ['android', 'ios', 'package.json', 'specs', 'src/assets'];
const BUILD_DIRECTORY_NAMES = ['.cxx', '.gradle', 'build', 'Pods'];

/** Copies the native projects to a directory that is deleted after the test, for seeding errors. */
function copyProject(testContext) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'fanfare-native-'));
  const resolvePath = filePath => path.join(rootDirectory, filePath);
  testContext.after(() => fs.rmSync(rootDirectory, { recursive: true }));

  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_ROOT, copiedPath), resolvePath(copiedPath), {
      recursive: true,
      filter: sourcePath => !BUILD_DIRECTORY_NAMES.includes(path.basename(sourcePath)),
    });
  }

  return {
    rootDirectory,
    writeFile: (filePath, text) => fs.writeFileSync(resolvePath(filePath), text),
    deleteFile: filePath => fs.rmSync(resolvePath(filePath)),
    replaceText(filePath, searchText, replacementText) {
      const text = fs.readFileSync(resolvePath(filePath), 'utf8');
      assert.ok(text.includes(searchText), `${filePath} does not contain "${searchText}"`);
      fs.writeFileSync(resolvePath(filePath), text.replace(searchText, replacementText));
    },
  };
}

module.exports = { PROJECT_ROOT, copyProject };
