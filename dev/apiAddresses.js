// CommonJS, because both Node and the development bundles load this module.

/** The default API_PORT of the development server. */
const DEV_API_PORT = 8000;

/** The preview's server drops connections to this path, so API calls fail as on an offline phone. */
const UNREACHABLE_API_PATH = '/unreachable-api';

module.exports = { DEV_API_PORT, UNREACHABLE_API_PATH };
