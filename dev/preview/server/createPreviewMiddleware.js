const path = require('node:path');
const connect = require('connect');
const serveStatic = require('serve-static');

const { UNREACHABLE_API_PATH } = require('../../apiAddresses');
const { projectRoot } = require('../metro.config');
const { createMusicMiddleware } = require('../music/createMusicMiddleware');

const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

/** Serves everything that the preview needs except the JavaScript bundle. */
function createPreviewMiddleware({ apiUrl, musicDirectory }) {
  return connect()
    .use(serveStatic(path.join(__dirname, '../public')))
    .use('/fonts', serveStatic(path.join(projectRoot, 'src/assets/fonts')))
    .use('/fonts', serveStatic(path.join(projectRoot, ICON_FONT_DIRECTORY)))
    .use('/settings.json', (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify({ apiUrl }));
    })
    .use(UNREACHABLE_API_PATH, request => request.socket.destroy())
    .use(createMusicMiddleware({ musicDirectory }));
}

module.exports = { createPreviewMiddleware };
