// Longer than the app's double-tap window, within which a click at the previous point is ignored.
const PRESS_INTERVAL_MS = 320;

/** Clicks `locator` at a person's pace. */
async function pressControl(locator) {
  await locator.page().waitForTimeout(PRESS_INTERVAL_MS);
  await locator.click();
}

module.exports = { pressControl };
