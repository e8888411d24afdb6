// Captures and checks every scenario. docs/development.md lists the options.
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { launchChromium } = require('../../test/e2e/support/launchChromium');
const { loadApp } = require('../../test/e2e/support/loadApp');
const { startStaticPreview } = require('../preview/server/startStaticPreview');
const { captureVariant } = require('./captureVariant');
const { saveSheet } = require('./saveSheet');
const { ALL_VARIANTS, QUICK_VARIANTS } = require('./variants');

const MAX_PAGE_COUNT = 4;
const STEP_TIMEOUT_MS = 15_000;
const NAVIGATION_TIMEOUT_MS = 60_000;
const OPTIONS = {
  only: { type: 'string', multiple: true, default: [''] },
  out: { type: 'string', default: 'screenshots' },
  quick: { type: 'boolean', default: false },
  url: { type: 'string' },
};

async function openPage(browser) {
  const context = await browser.newContext({ deviceScaleFactor: 2, locale: 'en-US' });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  return context.newPage();
}

async function listScenarioNames(page, baseUrl, prefixes) {
  await loadApp(page, baseUrl);
  const allNames = await page.evaluate(() => window.preview.scenarioNames);
  const names = allNames.filter(name => prefixes.some(prefix => name.startsWith(prefix)));
  if (names.length === 0) {
    throw new Error(`No scenario name starts with "${prefixes.join('" or "')}".`);
  }
  return names;
}

async function captureScenario(page, scenarioName, { baseUrl, out, quick }) {
  const captures = [];
  for (const variant of quick ? QUICK_VARIANTS : ALL_VARIANTS) {
    const imagePath = path.join(out, scenarioName, `${variant.name}.png`);
    const problems = await captureVariant(page, { baseUrl, scenarioName, variant, imagePath });
    captures.push({ variant, imagePath, problems });
  }
  const sheetCaptures = QUICK_VARIANTS.map(variant =>
    captures.find(capture => capture.variant === variant),
  );
  await saveSheet(page, sheetCaptures, path.join(out, `${scenarioName}.png`));
  return captures;
}

/** Prints each distinct problem with the variants that have it, and returns their count. */
function reportProblems(scenarioName, captures) {
  const problems = new Set(captures.flatMap(capture => capture.problems));
  console.log(`${problems.size === 0 ? 'pass' : 'FAIL'}  ${scenarioName}`);
  for (const problem of problems) {
    const variantNames = captures
      .filter(capture => capture.problems.includes(problem))
      .map(capture => capture.variant.name);
    const scope = variantNames.length === captures.length ? 'all' : variantNames.join(', ');
    console.log(`        ${problem} [${scope}]`);
  }
  return problems.size;
}

async function captureScenarios(browser, options) {
  const pageCount = options.quick ? 1 : Math.min(MAX_PAGE_COUNT, os.availableParallelism());
  const pages = await Promise.all(Array.from({ length: pageCount }, () => openPage(browser)));
  const scenarioNames = await listScenarioNames(pages[0], options.baseUrl, options.only);

  const queue = [...scenarioNames];
  let problemCount = 0;
  async function drainQueue(page) {
    while (queue.length > 0) {
      const scenarioName = queue.shift();
      const captures = await captureScenario(page, scenarioName, options);
      problemCount += reportProblems(scenarioName, captures);
    }
  }
  await Promise.all(pages.map(drainQueue));

  console.log(
    `\nScenarios: ${scenarioNames.length}. Problems: ${problemCount}. Pictures: ${path.resolve(options.out)}`,
  );
  process.exitCode = problemCount === 0 ? 0 : 1;
}

async function main() {
  const { values: options } = parseArgs({ options: OPTIONS });
  // Hinting rounds glyph widths to whole pixels, so text would be wider or narrower than on a phone.
  const browser = await launchChromium({ args: ['--font-render-hinting=none'] });
  const { url: baseUrl, stopServer } = await startStaticPreview({ previewUrl: options.url });
  await captureScenarios(browser, { ...options, baseUrl });
  await browser.close();
  stopServer();
}

main().catch(error => {
  console.error(error.message);
  // Playwright ends Chromium when this process exits.
  process.exit(1);
});
