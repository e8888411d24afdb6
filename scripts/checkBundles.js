// Builds the release bundle of each platform, checks its modules, and compiles it with Hermes.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release-bundles');
const HERMESC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};
const DEVELOPMENT_MODULE_PATTERN =
  /^(bench|dev|scripts|test)\/|^src\/.*\.test\.js$|node_modules\/(react-dom|react-native-web)\//;

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const cliArguments = [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle do not minify either, because Hermes compiles the bundle.
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync('npx', ['react-native', ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return bundlePath;
}

function assertReleaseModulesOnly(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  if (!modulePaths.includes('src/App.js')) {
    throw new Error(`${bundlePath}.map does not list src/App.js, so its paths cannot be checked.`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${developmentPaths.join('\n')}`);
  }
  console.log(`  ${modulePaths.length} modules, none of them development code`);
}

function compileBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!(host in HERMESC_PATHS)) {
    console.log(`  not compiled: React Native has no Hermes compiler for ${host}`);
    return;
  }
  execFileSync(
    path.join(HERMESC_DIRECTORY, HERMESC_PATHS[host]),
    ['-emit-binary', '-O0', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log('  compiled to Hermes bytecode');
}

try {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of ['ios', 'android']) {
    console.log(`Release bundle for ${platform}`);
    const bundlePath = buildBundle(platform);
    assertReleaseModulesOnly(bundlePath);
    compileBytecode(bundlePath);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
