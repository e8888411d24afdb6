const assert = require('node:assert/strict');
const { after, afterEach, before, beforeEach, describe, it } = require('node:test');

const { startPreview } = require('./support/startPreview');

describe('preview panel', () => {
  let preview;
  let page;

  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.stopPreview());

  beforeEach(async () => {
    page = await preview.browser.newPage();
    await page.goto(preview.url);
  });
  afterEach(() => page.close());

  async function pressResetButton(name) {
    await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name }).click()]);
  }

  async function isSampleTeamShown() {
    const app = page.frameLocator('#app-frame');
    await app.getByRole('button').first().waitFor();
    return app.getByText('Comets').filter({ visible: true }).first().isVisible();
  }

  it('seeds the sample data on the first visit', async () => {
    assert.equal(await isSampleTeamShown(), true);
  });

  it('removes the data on Fresh install', async () => {
    await pressResetButton('Fresh install');

    assert.equal(await isSampleTeamShown(), false);
  });

  it('restores the data on Sample data', async () => {
    await pressResetButton('Fresh install');
    await pressResetButton('Sample data');

    assert.equal(await isSampleTeamShown(), true);
  });
});
