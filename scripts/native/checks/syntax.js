const path = require('node:path');

const {
  ANDROID_SOURCE_DIRECTORIES,
  IOS_SOURCE_DIRECTORIES,
  listFiles,
  runProgram,
} = require('./projectFiles');

const SWIFT_RULE_PATH = path.join(__dirname, 'swiftSyntaxRule.yml');
const PARSE_PLIST_SCRIPT = 'import plistlib, sys; plistlib.load(open(sys.argv[1], "rb"))';

/** Returns the program's output as one problem if it exits with a non-zero status. */
function runLinter(projectRoot, program, programArguments) {
  const { status, stdout, stderr } = runProgram(projectRoot, program, programArguments);
  return status === 0 ? [] : [(stdout || stderr).trim()];
}

function findKotlinProblems(projectRoot) {
  const filePaths = listFiles(projectRoot, ANDROID_SOURCE_DIRECTORIES, /\.kt$/);
  return runLinter(projectRoot, 'ktlint', ['--relative', ...filePaths]);
}

function findSwiftProblems(projectRoot) {
  const filePaths = listFiles(projectRoot, IOS_SOURCE_DIRECTORIES, /\.swift$/);
  const scanArguments = ['scan', '--rule', SWIFT_RULE_PATH, '--report-style', 'short'];
  return runLinter(projectRoot, 'ast-grep', [...scanArguments, ...filePaths]);
}

function findXmlProblems(projectRoot) {
  const directories = [...ANDROID_SOURCE_DIRECTORIES, 'ios/Fanfare.xcodeproj'];
  const filePaths = listFiles(projectRoot, directories, /\.(xml|xcscheme)$/);
  // xmllint exits with 0 for an undeclared namespace prefix, so any diagnostic is a problem.
  const { stderr } = runProgram(projectRoot, 'xmllint', ['--noout', ...filePaths]);
  return stderr ? [stderr.trim()] : [];
}

function findPlistProblems(projectRoot) {
  return listFiles(
    projectRoot,
    IOS_SOURCE_DIRECTORIES,
    /\.(plist|entitlements|xcprivacy)$/,
  ).flatMap(filePath =>
    runLinter(projectRoot, 'python3', ['-c', PARSE_PLIST_SCRIPT, filePath]).map(
      traceback => `${filePath}: ${traceback.split('\n').at(-1)}`,
    ),
  );
}

module.exports = { findKotlinProblems, findPlistProblems, findSwiftProblems, findXmlProblems };
