const assert = require('node:assert/strict');
const { test } = require('node:test');

const { findXcodeTargetProblems } = require('../../scripts/native/checks/xcodeTargets');
const { PROJECT_ROOT, copyProject } = require('./copyProject');

test('accepts the Xcode project', () => {
  assert.deepEqual(findXcodeTargetProblems(PROJECT_ROOT), []);
});

test('reports a source file that is not in its target', testContext => {
  const project = copyProject(testContext);
  project.writeFile('ios/FanfareWatch/Views/Seeded.swift', '');

  assert.deepEqual(findXcodeTargetProblems(project.rootDirectory), [
    'ios/FanfareWatch/Views/Seeded.swift is not a member of target FanfareWatch',
  ]);
});

test('reports a target member that was deleted', testContext => {
  const project = copyProject(testContext);
  project.deleteFile('ios/Fanfare/SceneDelegate.swift');

  assert.deepEqual(findXcodeTargetProblems(project.rootDirectory), [
    'ios/Fanfare/SceneDelegate.swift is a member of target Fanfare but does not exist',
  ]);
});

test('reports a font that the phone target does not bundle', testContext => {
  const project = copyProject(testContext);
  project.writeFile('src/assets/fonts/Seeded.ttf', '');

  assert.deepEqual(findXcodeTargetProblems(project.rootDirectory), [
    'src/assets/fonts/Seeded.ttf is not a member of target Fanfare',
    'ios/Fanfare/Info.plist: UIAppFonts does not list Seeded.ttf',
  ]);
});

test('reports a font that the watch code names and its target does not bundle', testContext => {
  const project = copyProject(testContext);
  project.replaceText('ios/FanfareWatch/Views/Theme.swift', 'Outfit-Medium', 'Outfit-Regular');

  assert.deepEqual(findXcodeTargetProblems(project.rootDirectory), [
    'src/assets/fonts/Outfit-Regular.ttf is not a member of target FanfareWatch',
    'ios/FanfareWatch/FanfareWatch-Info.plist: UIAppFonts does not list Outfit-Regular.ttf',
  ]);
});
