// Serves the browser preview. Settings: PREVIEW_PORT, API_PORT and MUSIC_DIRECTORY.
const Metro = require('metro');

const QuietMetroReporter = require('../../scripts/QuietMetroReporter');
const { DEV_API_PORT } = require('../apiAddresses');
const previewConfig = require('./metro.config');
const { createPreviewMiddleware } = require('./server/createPreviewMiddleware');

async function startPreview() {
  const previewMiddleware = createPreviewMiddleware({
    apiUrl: `http://127.0.0.1:${process.env.API_PORT ?? DEV_API_PORT}`,
    musicDirectory: process.env.MUSIC_DIRECTORY,
  });
  const { httpServer } = await Metro.runServer(
    { ...previewConfig, reporter: new QuietMetroReporter(new Metro.Terminal(process.stdout)) },
    { host: '127.0.0.1', watch: true, unstable_extraMiddleware: [previewMiddleware] },
  );
  console.log(`Browser preview: http://localhost:${httpServer.address().port}`);
}

startPreview().catch(error => {
  const hint = error.code === 'EADDRINUSE' ? '. Set PREVIEW_PORT to a free port.' : '';
  console.error(`The preview did not start: ${error.message}${hint}`);
  process.exit(1);
});
