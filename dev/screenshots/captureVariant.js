const { UNREACHABLE_API_PATH } = require('../apiAddresses');
const { loadApp } = require('../../test/e2e/support/loadApp');
const { performStep } = require('./performStep');

function getFirstLine(text) {
  return text.split('\n')[0];
}

/** Chromium logs each failed request, and a scenario's API is unreachable on purpose. */
function isUnexpectedError(message) {
  const isApiFailure = `${message.location().url} ${message.text()}`.includes(UNREACHABLE_API_PATH);
  return message.type() === 'error' && !isApiFailure;
}

function waitForStableScreen(page) {
  return page.evaluate(() => window.preview.waitForStableScreen());
}

async function openScenario(page, { baseUrl, scenarioName, variant }) {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await loadApp(page, baseUrl, { scenario: scenarioName, ...variant.urlParameters });
  await waitForStableScreen(page);

  for (const step of await page.evaluate(() => window.preview.steps)) {
    await performStep(page, step).catch(error => {
      throw new Error(`step ${JSON.stringify(step)}: ${error.message}`);
    });
    await waitForStableScreen(page);
  }
}

/** Saves the picture to `imagePath`, after a failed step too, and returns the problems found. */
async function captureVariant(page, { imagePath, ...scenarioOptions }) {
  const problems = new Set();
  const handlePageError = error => problems.add(`uncaught error: ${getFirstLine(error.message)}`);
  function handleConsoleMessage(message) {
    if (isUnexpectedError(message)) {
      problems.add(`console error: ${message.text().replace(/\s+/g, ' ').slice(0, 400)}`);
    }
  }

  page.on('pageerror', handlePageError).on('console', handleConsoleMessage);
  try {
    await openScenario(page, scenarioOptions).finally(() => page.screenshot({ path: imagePath }));
    const screenProblems = await page.evaluate(() => window.preview.findScreenProblems());
    screenProblems.forEach(problem => problems.add(problem));
  } catch (error) {
    problems.add(getFirstLine(error.message));
  }
  page.off('pageerror', handlePageError).off('console', handleConsoleMessage);
  return [...problems];
}

module.exports = { captureVariant };
