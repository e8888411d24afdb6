const { startStaticPreview } = require('../../../dev/preview/server/startStaticPreview');
const { launchChromium } = require('./launchChromium');
const { loadApp } = require('./loadApp');

const VIEWPORT = { width: 390, height: 844 };

/**
 * Serves a production build of the preview and launches Chromium. With PREVIEW_URL set, it uses
 * the build of that running preview instead, which is faster while editing.
 */
async function startPreview({ apiUrl, musicDirectory, launchOptions } = {}) {
  const browser = await launchChromium(launchOptions);
  const { url, stopServer } = await startStaticPreview({
    apiUrl,
    musicDirectory,
    previewUrl: process.env.PREVIEW_URL,
  }).catch(async error => {
    await browser.close();
    throw error;
  });

  /**
   * Opens the app as a new installation and returns its Playwright page, in which
   * `window.preview` holds `store` and `services`.
   * @param options.data The argument of `seedStorage`: the sample data by default, none if null.
   * @param options.routes The initial navigation routes.
   * @param options.preparePage Called with the page before the app loads.
   */
  async function openApp({ data, routes, preparePage } = {}) {
    const page = await browser.newPage({ viewport: VIEWPORT });
    page.on('pageerror', error => console.error(error));
    await page.addInitScript(
      options => {
        window.previewLaunchOptions = options;
      },
      { data, routes },
    );
    await preparePage?.(page);
    await loadApp(page, url);
    return page;
  }

  async function stopPreview() {
    await browser.close();
    stopServer();
  }

  return { url, browser, openApp, stopPreview };
}

module.exports = { startPreview };
