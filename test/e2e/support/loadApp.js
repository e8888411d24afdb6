/** Loads the app without the preview's panel, and resolves when it has started. */
async function loadApp(page, baseUrl, parameters = {}) {
  await page.goto(`${baseUrl}/app.html?${new URLSearchParams(parameters)}`);
  await page.evaluate(() => window.previewStarted);
  await page.locator('#launch-status').waitFor({ state: 'detached' });
}

module.exports = { loadApp };
