const path = require('node:path');

const CONFIG_MODULE_PATH = path.join(__dirname, 'src', 'config.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: filePath => filePath === CONFIG_MODULE_PATH,
      plugins: [
        ['module:react-native-dotenv', { path: path.join(__dirname, '.env'), quiet: true }],
        './scripts/babelPluginValidateApiUrl.js',
      ],
    },
  ],
};
