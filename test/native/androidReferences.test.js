const assert = require('node:assert/strict');
const { test } = require('node:test');

const { findAndroidReferenceProblems } = require('../../scripts/native/checks/androidReferences');
const { PROJECT_ROOT, copyProject } = require('./copyProject');

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

test('accepts both Android modules', () => {
  assert.deepEqual(findAndroidReferenceProblems(PROJECT_ROOT), []);
});

test('reports a manifest component that has no class', testContext => {
  const project = copyProject(testContext);
  project.replaceText(MANIFEST_PATH, '.backgroundaudio.GameAudioService', '.GameAudioService');

  assert.deepEqual(findAndroidReferenceProblems(project.rootDirectory), [
    `${MANIFEST_PATH}: class app.fanfare.GameAudioService is not defined`,
  ]);
});

test('reports an undefined resource in a manifest', testContext => {
  const project = copyProject(testContext);
  project.deleteFile('android/app/src/main/res/xml/full_backup_content.xml');

  assert.deepEqual(findAndroidReferenceProblems(project.rootDirectory), [
    `${MANIFEST_PATH}: resource xml/full_backup_content is not defined`,
  ]);
});

test('reports an undefined resource in Kotlin', testContext => {
  const project = copyProject(testContext);
  project.writeFile('android/wear/src/main/java/Seeded.kt', 'val labelId = R.string.seeded');

  assert.deepEqual(findAndroidReferenceProblems(project.rootDirectory), [
    'android/wear/src/main/java/Seeded.kt: resource string/seeded is not defined',
  ]);
});
