const path = require('node:path');

const { ANDROID_SOURCE_DIRECTORIES, listFiles, readText } = require('./projectFiles');

// Matches `@drawable/name` in XML and `R.drawable.name` in Kotlin, but not the platform's own.
const RESOURCE_REFERENCE_PATTERN =
  /(?:@|(?<![.\w])R\.)(color|drawable|mipmap|string|style|xml)[/.](\w+)/g;

/** Returns `type/name` for each resource that the module defines. */
function listResources(projectRoot, sourceDirectory) {
  return listFiles(projectRoot, [`${sourceDirectory}/res`], /\.(xml|png)$/).flatMap(filePath => {
    const [directoryType] = path.basename(path.dirname(filePath)).split('-');
    if (directoryType !== 'values') {
      return `${directoryType}/${path.parse(filePath).name}`;
    }
    const definitions = readText(projectRoot, filePath).matchAll(/<(\w+) name="(\w+)"/g);
    return [...definitions].map(([, type, name]) => `${type}/${name}`);
  });
}

function findUndefinedResources(projectRoot, sourceDirectory) {
  const resources = listResources(projectRoot, sourceDirectory);
  return listFiles(projectRoot, [sourceDirectory], /\.(kt|xml)$/).flatMap(filePath =>
    [...readText(projectRoot, filePath).matchAll(RESOURCE_REFERENCE_PATTERN)]
      .map(([, type, name]) => `${type}/${name}`)
      .filter(resource => !resources.includes(resource))
      .map(resource => `${filePath}: resource ${resource} is not defined`),
  );
}

function findUndefinedComponents(projectRoot, sourceDirectory) {
  const manifestPath = `${sourceDirectory}/AndroidManifest.xml`;
  const buildScript = readText(projectRoot, `${sourceDirectory}/../../build.gradle`);
  const [, namespace] = buildScript.match(/namespace "(.+)"/);
  const kotlinPaths = listFiles(projectRoot, [sourceDirectory], /\.kt$/);
  const getKotlinPath = className => `${sourceDirectory}/java/${className.replaceAll('.', '/')}.kt`;

  return [...readText(projectRoot, manifestPath).matchAll(/android:name="(\.[\w.]+)"/g)]
    .map(([, relativeName]) => namespace + relativeName)
    .filter(className => !kotlinPaths.includes(getKotlinPath(className)))
    .map(className => `${manifestPath}: class ${className} is not defined`);
}

function findAndroidReferenceProblems(projectRoot) {
  return ANDROID_SOURCE_DIRECTORIES.flatMap(sourceDirectory => [
    ...findUndefinedResources(projectRoot, sourceDirectory),
    ...findUndefinedComponents(projectRoot, sourceDirectory),
  ]);
}

module.exports = { findAndroidReferenceProblems };
