/**
 * Babel plugin for src/config.js that fails a release build whose `apiUrl` is not an https URL.
 * It runs on exit, so it reads the value that react-native-dotenv has inlined.
 */
module.exports = function validateApiUrl(api) {
  const isRelease = api.env('production');
  return {
    visitor: {
      Program: {
        exit(program) {
          const { value } = program.scope.getBinding('apiUrl').path.get('init').evaluate();
          if (isRelease && !(/^https:\/\/\S+$/.test(value) && URL.canParse(value))) {
            throw new Error(
              `API_URL (${value}) must be an https URL in a release build. ` +
                'Set it in .env or in the environment; see .env.example.',
            );
          }
        },
      },
    },
  };
};
