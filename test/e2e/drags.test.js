const assert = require('node:assert/strict');
const { after, before, describe, test } = require('node:test');

const { startPreview } = require('./support/startPreview');

const MOVE_COUNT = 20;
const ROW_HEIGHT = 68;

/** Drags one finger from the center of `locator`. */
async function performTouchDrag(locator, { deltaX = 0, deltaY = 0 }) {
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let index = 0; index <= MOVE_COUNT; index += 1) {
    const x = box.x + box.width / 2 + (deltaX * index) / MOVE_COUNT;
    const y = box.y + box.height / 2 + (deltaY * index) / MOVE_COUNT;
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

describe('touch drags', () => {
  let preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.stopPreview());

  async function openEndMarker() {
    const song = { libraryItemId: 'song-1', title: 'Rally', artist: 'Duo', durationSec: 204 };
    const params = { clipRequest: {}, clip: { ...song, startSec: 42, endSec: 57 } };
    const page = await preview.openApp({ routes: [{ name: 'ClipTrimmer', params }] });
    return page.getByRole('slider', { name: 'End marker' });
  }

  test('a horizontal drag moves a trim marker', async () => {
    const marker = await openEndMarker();

    await performTouchDrag(marker, { deltaX: 90 });

    await assert.doesNotReject(
      marker.page().getByRole('radio', { name: 'End 1:02', checked: true }).waitFor(),
    );
  });

  test('a vertical drag leaves a trim marker unchanged', async () => {
    const marker = await openEndMarker();

    await performTouchDrag(marker, { deltaX: 40, deltaY: -140 });

    assert.equal(await marker.getAttribute('aria-valuetext'), '0:57');
  });

  test('a drag on a handle reorders a lineup', async () => {
    const params = { teamId: 'comets', lineupId: 'lineup-1' };
    const page = await preview.openApp({ routes: [{ name: 'LineupBuilder', params }] });

    const handle = page.getByRole('button', { name: 'Move Aria Delgado' });
    await performTouchDrag(handle, { deltaY: 2.2 * ROW_HEIGHT });

    await assert.doesNotReject(
      page.getByRole('switch').nth(2).and(page.getByLabel('Include Aria Delgado')).waitFor(),
    );
  });
});
