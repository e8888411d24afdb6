const assert = require('node:assert/strict');
const { test } = require('node:test');

const { startPreview } = require('./support/startPreview');

test('a double tap on Start opens Game Mode without pressing Play', async context => {
  const preview = await startPreview();
  context.after(preview.stopPreview);
  const page = await preview.openApp({
    routes: [{ name: 'Teams' }, { name: 'GameSetup', params: { teamId: 'comets' } }],
  });
  await page.clock.setFixedTime(Date.now());

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page
    .getByRole('button', { name: 'Play', exact: true })
    .and(page.locator(':hover'))
    .waitFor();
  await page.mouse.down();
  await page.mouse.up();

  assert.equal(await page.evaluate(() => window.preview.store.getState().playback.mode), 'idle');
});
