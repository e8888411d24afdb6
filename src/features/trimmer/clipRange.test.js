import { getInitialRange, moveMarker, shiftRange } from './clipRange';

const DURATION_SEC = 204;
const buildRange = ([startSec, endSec]) => ({ startSec, endSec });

describe('moveMarker', () => {
  test.each([
    ['leaves the end when the length stays valid', [42, 57], 'start', 43, [43, 57]],
    ['leaves the start when the length stays valid', [42, 57], 'end', 67, [42, 67]],
    ['snaps to 0.1 s', [42, 57], 'start', 42.26, [42.3, 57]],
    ['moves the end to keep the minimum length', [42, 57], 'start', 60, [60, 61]],
    ['moves the start to keep the minimum length', [42, 57], 'end', 40, [39, 40]],
    ['moves the end to keep the maximum length', [42, 100], 'start', 32, [32, 92]],
    ['moves the start to keep the maximum length', [42, 100], 'end', 110, [50, 110]],
    ['stops the start at 0', [5, 20], 'start', -5, [0, 20]],
    ['stops the start 1 s before durationSec', [200, 204], 'start', 210, [203, 204]],
    ['stops the end at 1 s', [0, 5], 'end', -5, [0, 1]],
    ['stops the end at durationSec', [190, 200], 'end', 210, [190, 204]],
  ])('%s', (title, times, marker, targetSec, expectedTimes) => {
    const range = moveMarker(buildRange(times), marker, targetSec, DURATION_SEC);
    expect(range).toEqual(buildRange(expectedTimes));
  });
});

describe('shiftRange', () => {
  test.each([
    [10.04, [52, 67]],
    [-100, [0, 15]],
    [500, [189, 204]],
  ])('keeps the length for a deltaSec of %p', (deltaSec, expectedTimes) => {
    const range = shiftRange(buildRange([42, 57]), deltaSec, DURATION_SEC);
    expect(range).toEqual(buildRange(expectedTimes));
  });
});

describe('getInitialRange', () => {
  test.each([
    ['is 15 s for a new clip', { durationSec: 204 }, [0, 15]],
    ['is the whole of a shorter song', { durationSec: 8 }, [0, 8]],
    ['never rounds past durationSec', { durationSec: 8.96 }, [0, 8.9]],
    ['keeps existing times', { durationSec: 204, startSec: 42.5, endSec: 57 }, [42.5, 57]],
  ])('%s', (title, clip, expectedTimes) => {
    expect(getInitialRange(clip)).toEqual(buildRange(expectedTimes));
  });
});
