// Checks the native projects without compiling them. Needs ktlint, xmllint and python3 on PATH.
const path = require('node:path');

const { findAndroidReferenceProblems } = require('./checks/androidReferences');
const { findNativeModuleProblems } = require('./checks/nativeModules');
const { runProgram } = require('./checks/projectFiles');
const {
  findKotlinProblems,
  findPlistProblems,
  findSwiftProblems,
  findXmlProblems,
} = require('./checks/syntax');
const { findXcodeTargetProblems } = require('./checks/xcodeTargets');

const PROJECT_ROOT = path.join(__dirname, '../..');

/** `npm test` seeds errors for the other checks; it does not require ktlint or xmllint. */
function findLinterTestFailures(projectRoot) {
  const { status, stdout } = runProgram(projectRoot, 'node', ['test/native/linters.ci.js']);
  return status === 0 ? [] : [stdout];
}

const CHECKS = {
  'Kotlin syntax and style': findKotlinProblems,
  'Swift syntax': findSwiftProblems,
  'Property lists': findPlistProblems,
  'Manifests, resources and schemes': findXmlProblems,
  'Android resource and class references': findAndroidReferenceProblems,
  'Xcode target membership': findXcodeTargetProblems,
  'Native module methods': findNativeModuleProblems,
  'Seeded errors for ktlint and xmllint': findLinterTestFailures,
};

for (const [checkName, findProblems] of Object.entries(CHECKS)) {
  const problems = findProblems(PROJECT_ROOT);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  if (problems.length > 0) {
    console.log(problems.join('\n'));
    process.exitCode = 1;
  }
}
