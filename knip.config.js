module.exports = {
  entry: [
    'dev/index.js',
    'dev/preview/{index,start}.js',
    'dev/preview/public/*.js',
    // Metro selects these files by platform, and codegen reads the specs.
    'src/**/*.{android,ios}.js',
    'specs/*.js',
  ],
  project: ['*.js', '{bench,dev,scripts,specs,src,test}/**/*.js'],
  ignoreBinaries: ['adb', 'poetry'],
  ignoreDependencies: [
    // The Swift syntax check runs its executable.
    '@ast-grep/cli',
    // Babel supplies this module.
    '@env',
    // The preview's alias for react-native, and its peer dependency.
    'react-native-web',
    'react-dom',
  ],
  // These modules exist only with a platform suffix. ESLint resolves them.
  ignoreUnresolved: ['./platformSignIn', './watchConnection'],
};
