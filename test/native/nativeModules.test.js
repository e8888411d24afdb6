const assert = require('node:assert/strict');
const { test } = require('node:test');

const { findNativeModuleProblems } = require('../../scripts/native/checks/nativeModules');
const { PROJECT_ROOT, copyProject } = require('./copyProject');

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/fanfare';

function addSpecMethod(project, declaration) {
  const interfaceStart = 'extends TurboModule {';
  project.replaceText('specs/NativeMusicLibrary.js', interfaceStart, interfaceStart + declaration);
}

test('accepts the native modules of the project', () => {
  assert.deepEqual(findNativeModuleProblems(PROJECT_ROOT), []);
});

test('reports a spec method that neither platform implements', testContext => {
  const project = copyProject(testContext);
  addSpecMethod(project, 'rateSong(rating: number): void;');

  assert.deepEqual(findNativeModuleProblems(project.rootDirectory), [
    `${KOTLIN_DIRECTORY}/musiclibrary/MusicLibraryModule.kt does not implement rateSong(Double)`,
    'ios/Fanfare/MusicLibrary/RCTMusicLibrary.mm does not implement - (void)rateSong:(double)rating',
  ]);
});

test('reports a Kotlin override with a different parameter type', testContext => {
  const project = copyProject(testContext);
  const modulePath = `${KOTLIN_DIRECTORY}/backgroundaudio/BackgroundAudioModule.kt`;
  project.replaceText(modulePath, 'delayMs: Double', 'delayMs: Long');

  assert.deepEqual(findNativeModuleProblems(project.rootDirectory), [
    `${modulePath} does not implement waitForDelay(Double, Promise)`,
  ]);
});

test('reports a package that MainApplication does not add', testContext => {
  const project = copyProject(testContext);
  project.replaceText(`${KOTLIN_DIRECTORY}/MainApplication.kt`, 'add(MusicLibraryPackage())', '');

  assert.deepEqual(findNativeModuleProblems(project.rootDirectory), [
    `${KOTLIN_DIRECTORY}/MainApplication.kt does not add MusicLibraryPackage`,
  ]);
});

test('reports a spec that codegen rejects', testContext => {
  const project = copyProject(testContext);
  addSpecMethod(project, 'rateSong(rating: symbol): void;');

  assert.match(
    findNativeModuleProblems(project.rootDirectory).join(),
    /Unsupported.*SymbolTypeAnnotation/,
  );
});
