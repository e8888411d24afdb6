// Needs ktlint and xmllint, so `npm run check:native` runs this file and `npm test` does not.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { findKotlinProblems, findXmlProblems } = require('../../scripts/native/checks/syntax');
const { copyProject } = require('./copyProject');

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

test('reports a Kotlin file with an unclosed parameter list', testContext => {
  const project = copyProject(testContext);
  project.writeFile('android/wear/src/main/java/Seeded.kt', 'fun playIntro( {}\n');

  assert.match(findKotlinProblems(project.rootDirectory).join(), /Seeded\.kt.*Not a valid Kotlin/);
});

test('reports a manifest with an unclosed element', testContext => {
  const project = copyProject(testContext);
  project.replaceText(MANIFEST_PATH, '</queries>', '');

  assert.match(findXmlProblems(project.rootDirectory).join(), /AndroidManifest\.xml.*mismatch/);
});

test('reports a manifest with an undeclared namespace prefix', testContext => {
  const project = copyProject(testContext);
  project.replaceText(MANIFEST_PATH, 'xmlns:tools=', 'xmlns:other=');

  assert.match(findXmlProblems(project.rootDirectory).join(), /prefix tools .* not defined/);
});
