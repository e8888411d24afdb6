const assert = require('node:assert/strict');
const { after, afterEach, before, beforeEach, describe, it } = require('node:test');

const { loadApp } = require('./support/loadApp');
const { startPreview } = require('./support/startPreview');

const INDEX_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ#';
const ROW_POINT = { x: 150, y: 420 };

describe('song picker with 20,000 songs', () => {
  let preview;
  let page;

  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.stopPreview());

  beforeEach(async () => {
    page = await preview.browser.newPage({ viewport: { width: 390, height: 844 } });
    await loadApp(page, preview.url, { scenario: 'song-picker-large-library' });
    await page.getByRole('slider', { name: 'Jump to letter' }).waitFor();
  });
  afterEach(() => page.close());

  async function dragIndex(startLetter, endLetter) {
    const box = await page.getByRole('slider', { name: 'Jump to letter' }).boundingBox();
    const getLetterY = letter =>
      box.y + ((INDEX_LETTERS.indexOf(letter) + 0.5) * box.height) / INDEX_LETTERS.length;
    await page.mouse.move(box.x + box.width / 2, getLetterY(startLetter));
    await page.mouse.down();
    await page.mouse.move(box.x - box.width, getLetterY(endLetter), { steps: 5 });
    await page.mouse.up();
  }

  /** Resolves with the label of the row at ROW_POINT once it matches `pattern`. */
  async function waitForRowLabel(pattern) {
    const handle = await page.waitForFunction(
      ([{ x, y }, labelPattern]) => {
        const label = document.elementFromPoint(x, y).closest('[aria-label]')?.ariaLabel ?? '';
        return labelPattern.test(label) && label;
      },
      [ROW_POINT, pattern],
    );
    return handle.jsonValue();
  }

  async function openAndCloseTrimmer() {
    await page.mouse.click(ROW_POINT.x, ROW_POINT.y);
    await page.getByRole('button', { name: 'Use this clip' }).waitFor();
    await page.getByRole('button', { name: 'Go back' }).click();
    await page.getByRole('tab', { name: 'Songs' }).waitFor();
  }

  it('follows a drag that leaves the A–Z index', async () => {
    await dragIndex('C', 'R');

    assert.ok(await waitForRowLabel(/^(The )?R/));
  });

  it('mounts only the rows near the viewport', async () => {
    await dragIndex('A', 'M');
    await waitForRowLabel(/^(The )?M/);

    const mountedRowCount = await page.locator('[aria-label^="Preview "]').count();

    assert.ok(mountedRowCount < 50, `mountedRowCount is ${mountedRowCount}`);
  });

  it('keeps the scroll position after returning from the trimmer', async () => {
    await dragIndex('A', 'M');
    const expectedLabel = await waitForRowLabel(/^(The )?M/);

    await openAndCloseTrimmer();

    assert.equal(await waitForRowLabel(/\d:\d\d$/), expectedLabel);
  });

  it('keeps the query after returning from the trimmer', async () => {
    await page.getByLabel('Search your music').fill('thunder');
    await waitForRowLabel(/^Thunder/);

    await openAndCloseTrimmer();

    assert.equal(await page.getByLabel('Search your music').inputValue(), 'thunder');
  });

  it('keeps rendering when a slow phone receives keystrokes faster than it lists results', async () => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    const searchField = page.getByLabel('Search your music');

    for (const delay of [40, 120, 200]) {
      await searchField.fill('');
      await searchField.pressSequentially('thunder cafe zoe', { delay });
    }

    assert.deepEqual(pageErrors, []);
  });

  it('shows search results from the top of the list', async () => {
    await dragIndex('A', 'W');
    await waitForRowLabel(/^(The )?W/);

    await page.getByLabel('Search your music').pressSequentially('cafe', { delay: 100 });

    assert.ok(await waitForRowLabel(/^Café/));
  });
});
