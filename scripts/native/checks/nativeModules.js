const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { listFiles, readText, runProgram } = require('./projectFiles');

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/fanfare';

/** Returns `name(Type, Type)` for each match. Types are capitalized: Java's double is Double. */
function listJvmSignatures(sourceText, methodPattern, typePattern) {
  return [...sourceText.matchAll(methodPattern)].map(([, methodName, parameters]) => {
    const types = [...parameters.matchAll(typePattern)].map(
      ([, type]) => type[0].toUpperCase() + type.slice(1),
    );
    return `${methodName}(${types.join(', ')})`;
  });
}

/** `terminator` is `;` for declarations and `{` for definitions. */
function listObjectiveCSignatures(sourceText, terminator) {
  return [...sourceText.matchAll(/^(- \([^;{]+?)\s*([;{])/gm)]
    .filter(match => match[2] === terminator)
    .map(([, signature]) => signature.replace(/\s+/g, ' '));
}

function findMissingSignatures(filePath, expectedSignatures, actualSignatures) {
  if (expectedSignatures.length === 0) {
    return [`${filePath}: the generated interface has no recognizable method`];
  }
  return expectedSignatures
    .filter(signature => !actualSignatures.includes(signature))
    .map(signature => `${filePath} does not implement ${signature}`);
}

function findAndroidProblems(projectRoot, moduleName, javaSpecText) {
  const modulePath = `${KOTLIN_DIRECTORY}/${moduleName.toLowerCase()}/${moduleName}Module.kt`;
  const applicationPath = `${KOTLIN_DIRECTORY}/MainApplication.kt`;
  const isRegistered = readText(projectRoot, applicationPath).includes(`${moduleName}Package()`);
  return [
    ...findMissingSignatures(
      modulePath,
      listJvmSignatures(javaSpecText, /abstract [^(\n]+ (\w+)\(([^)]*)\)/g, /(\w+) \w+(?:,|$)/g),
      listJvmSignatures(
        readText(projectRoot, modulePath),
        /override fun (\w+)\(([^)]*)\)/g,
        /: (\w+)/g,
      ),
    ),
    ...(isRegistered ? [] : [`${applicationPath} does not add ${moduleName}Package`]),
  ];
}

function findIosProblems(projectRoot, moduleName, headerText) {
  const modulePath = `ios/Fanfare/${moduleName}/RCT${moduleName}.mm`;
  const [protocolText] = headerText.match(
    new RegExp(`@protocol Native${moduleName}Spec .*?@end`, 's'),
  );
  return findMissingSignatures(
    modulePath,
    listObjectiveCSignatures(protocolText, ';'),
    listObjectiveCSignatures(readText(projectRoot, modulePath), '{'),
  );
}

/** Runs codegen on a package with no dependencies, which skips the libraries' specs. */
function runCodegen(projectRoot, codegenConfig, outputDirectory) {
  for (const inputPath of ['specs', 'ios/Fanfare.xcodeproj']) {
    fs.cpSync(path.join(projectRoot, inputPath), path.join(outputDirectory, inputPath), {
      recursive: true,
    });
  }
  fs.writeFileSync(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({ name: 'specs', codegenConfig }),
  );
  const pathArguments = ['--path', outputDirectory, '--outputPath', outputDirectory];
  return runProgram(__dirname, 'react-native', ['codegen', '--platform', 'all', ...pathArguments]);
}

function findNativeModuleProblems(projectRoot) {
  const { codegenConfig } = JSON.parse(readText(projectRoot, 'package.json'));
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'fanfare-codegen-'));

  function readGeneratedFile(pathSuffix) {
    const [filePath] = listFiles(outputDirectory, ['.'], new RegExp(`/${pathSuffix}$`));
    return readText(outputDirectory, filePath);
  }

  try {
    const { status, stdout, stderr } = runCodegen(projectRoot, codegenConfig, outputDirectory);
    if (status !== 0) {
      return [`codegen exited with status ${status}: ${stdout}${stderr}`];
    }
    const headerText = readGeneratedFile(`${codegenConfig.name}/${codegenConfig.name}.h`);
    return listFiles(projectRoot, ['specs'], /Native\w+\.js$/).flatMap(specPath => {
      const [, moduleName] = specPath.match(/Native(\w+)\.js$/);
      const javaSpecText = readGeneratedFile(`Native${moduleName}Spec.java`);
      return [
        ...findAndroidProblems(projectRoot, moduleName, javaSpecText),
        ...findIosProblems(projectRoot, moduleName, headerText),
      ];
    });
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

module.exports = { findNativeModuleProblems };
