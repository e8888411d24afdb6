const fs = require('node:fs');
const path = require('node:path');

const { parse: parseXcodeProject } = require('@bacons/xcode/json');

const { listFiles, readText } = require('./projectFiles');

const PHONE_TARGET_NAME = 'Fanfare';
// The icon package's pod copies this font into the phone app.
const ICON_FONT_FILE_NAME = 'MaterialDesignIcons.ttf';
const MEMBER_PHASE_TYPES = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'];

/** Returns `[objectId, path relative to the project root]` for each file under `objectId`. */
function listFileReferences(objects, objectId, parentDirectory) {
  const { children, path: relativePath = '' } = objects[objectId];
  const objectPath = path.join(parentDirectory, relativePath);
  return children
    ? children.flatMap(childId => listFileReferences(objects, childId, objectPath))
    : [[objectId, objectPath]];
}

function readTargets(projectRoot) {
  const { objects, rootObject } = parseXcodeProject(
    readText(projectRoot, 'ios/Fanfare.xcodeproj/project.pbxproj'),
  );
  const { mainGroup, targets } = objects[rootObject];
  const pathsByObjectId = new Map(listFileReferences(objects, mainGroup, 'ios'));

  return targets.map(targetId => ({
    name: objects[targetId].name,
    memberPaths: objects[targetId].buildPhases
      .filter(phaseId => MEMBER_PHASE_TYPES.includes(objects[phaseId].isa))
      .flatMap(phaseId => objects[phaseId].files)
      .map(buildFileId => pathsByObjectId.get(objects[buildFileId].fileRef)),
  }));
}

/** The phone needs every font. The watch needs those that its Swift code names. */
function listRequiredFonts(projectRoot, targetName) {
  const swiftText = listFiles(projectRoot, [`ios/${targetName}`], /\.swift$/)
    .map(filePath => readText(projectRoot, filePath))
    .join('\n');
  return listFiles(projectRoot, ['src/assets/fonts'], /\.ttf$/).filter(
    fontPath =>
      targetName === PHONE_TARGET_NAME || swiftText.includes(`"${path.parse(fontPath).name}"`),
  );
}

function findMembershipProblems(projectRoot, { name, memberPaths }) {
  const expectedPaths = [
    ...listFiles(projectRoot, [`ios/${name}`], /\.(swift|mm?|xcassets|xcprivacy)$/),
    ...listRequiredFonts(projectRoot, name),
  ];
  return [
    ...expectedPaths
      .filter(filePath => !memberPaths.includes(filePath))
      .map(filePath => `${filePath} is not a member of target ${name}`),
    ...memberPaths
      .filter(filePath => !fs.existsSync(path.join(projectRoot, filePath)))
      .map(filePath => `${filePath} is a member of target ${name} but does not exist`),
  ];
}

function findUnlistedFonts(projectRoot, { name }) {
  const [plistPath] = listFiles(projectRoot, [`ios/${name}`], /Info\.plist$/);
  const plistText = readText(projectRoot, plistPath);
  return listRequiredFonts(projectRoot, name)
    .map(fontPath => path.basename(fontPath))
    .concat(name === PHONE_TARGET_NAME ? ICON_FONT_FILE_NAME : [])
    .filter(fileName => !plistText.includes(`<string>${fileName}</string>`))
    .map(fileName => `${plistPath}: UIAppFonts does not list ${fileName}`);
}

function findXcodeTargetProblems(projectRoot) {
  return readTargets(projectRoot).flatMap(target => [
    ...findMembershipProblems(projectRoot, target),
    ...findUnlistedFonts(projectRoot, target),
  ]);
}

module.exports = { findXcodeTargetProblems };
