const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
    .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Launches the installed Chromium, headless. `launchOptions` are Playwright's. */
function launchChromium(launchOptions) {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  return chromium.launch({ executablePath, ...launchOptions });
}

module.exports = { launchChromium };
