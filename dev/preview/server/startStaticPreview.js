const { once } = require('node:events');
const path = require('node:path');
const connect = require('connect');
const serveStatic = require('serve-static');

const { projectRoot } = require('../metro.config');
const { createPreviewMiddleware } = require('./createPreviewMiddleware');
const { BUNDLE_URL_PATH, loadBundle } = require('./loadBundle');

/**
 * Serves one build of the preview on a free loopback port. Without `apiUrl` the app's requests
 * fail as on an offline phone. `previewUrl` selects the build; see `loadBundle`.
 */
async function startStaticPreview({ apiUrl, musicDirectory, previewUrl }) {
  const bundle = Buffer.from(await loadBundle(previewUrl));
  const server = connect()
    .use(BUNDLE_URL_PATH, (_request, response) => {
      response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
      // Chromium reuses the compiled code of a cached script.
      response.setHeader('Cache-Control', 'max-age=3600');
      response.end(bundle);
    })
    .use('/assets/node_modules', serveStatic(path.join(projectRoot, 'node_modules')))
    .use(createPreviewMiddleware({ apiUrl, musicDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }

  return { url: `http://127.0.0.1:${server.address().port}`, stopServer };
}

module.exports = { startStaticPreview };
