const assert = require('node:assert/strict');
const { test } = require('node:test');

const { findPlistProblems, findSwiftProblems } = require('../../scripts/native/checks/syntax');
const { PROJECT_ROOT, copyProject } = require('./copyProject');

const INVALID_SWIFT_SOURCES = {
  'an unexpected token': 'let volume = = 1\n',
  'a missing closing brace': 'struct Batter {\n  let name: String\n',
  'a missing closing parenthesis': 'func playIntro() {\n  print("play"\n}\n',
};

test('accepts the Swift files of the project', () => {
  assert.deepEqual(findSwiftProblems(PROJECT_ROOT), []);
});

for (const [errorDescription, sourceText] of Object.entries(INVALID_SWIFT_SOURCES)) {
  test(`reports a Swift file with ${errorDescription}`, testContext => {
    const project = copyProject(testContext);
    project.writeFile('ios/FanfareWatch/Seeded.swift', sourceText);

    assert.match(findSwiftProblems(project.rootDirectory).join(), /Seeded\.swift.*syntax error/);
  });
}

test('accepts the property lists of the project', () => {
  assert.deepEqual(findPlistProblems(PROJECT_ROOT), []);
});

test('reports a property list with a key that has no value', testContext => {
  const project = copyProject(testContext);
  project.replaceText('ios/Fanfare/Info.plist', '<string>Fanfare</string>', '');

  assert.match(findPlistProblems(project.rootDirectory).join(), /Info\.plist: .*unexpected key/);
});
