import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isWorkletFunction } from 'react-native-worklets';

import { performAction, pressControl } from '../../../test/renderApp';
import { getDisplayedTimes, renderTrimmer } from '../../../test/trimmerSupport';

/** Sizes the zoomed bar to 10 points per second, and the song bar to 1 point per second. */
async function renderMeasuredTrimmer() {
  const application = await renderTrimmer();
  const buildLayoutEvent = width => ({ nativeEvent: { layout: { width } } });
  fireEvent(screen.getByTestId('zoomed-bar'), 'layout', buildLayoutEvent(250));
  fireEvent(screen.getByLabelText('Position in the song'), 'layout', buildLayoutEvent(204));
  return application;
}

function performPan(testId, { x = 0, translations }) {
  const events = [
    { state: State.BEGAN, x, translationX: 0 },
    { state: State.ACTIVE, x, translationX: 0 },
    ...translations.map(translationX => ({ translationX })),
    { state: State.END },
  ];
  return performAction(() => fireGestureHandler(getByGestureTestId(testId), events));
}

test.each([
  ['snaps a marker to 0.1 s', 'start-pan', { translations: [25.4] }, ['0:44.5', '0:57']],
  ['stops a marker at the viewport edge', 'end-pan', { translations: [400] }, ['0:42', '1:02']],
  ['restores a displaced marker', 'start-pan', { translations: [180, 10] }, ['0:43', '0:57']],
  ['shifts the range by its thumb', 'range-pan', { x: 55, translations: [30] }, ['1:12', '1:27']],
  ['centers a distant range first', 'range-pan', { x: 127.5, translations: [5] }, ['2:05', '2:20']],
])('a pan %s', async (title, testId, pan, expectedTimes) => {
  await renderMeasuredTrimmer();

  await performPan(testId, pan);

  expect(getDisplayedTimes()).toEqual(expectedTimes);
});

test('a dragged marker becomes the active marker', async () => {
  await renderMeasuredTrimmer();

  await performPan('end-pan', { translations: [10] });

  expect(screen.getByRole('radio', { name: 'End 0:58' })).toBeChecked();
});

test('a drag during playback restarts the clip at its new start', async () => {
  const { services } = await renderMeasuredTrimmer();
  await pressControl('Play Clip');

  await performPan('range-pan', { x: 55, translations: [10, 30] });

  expect(services.audioPlayer.getAudibleTrack().positionSec).toBe(72);
});

test('a tap on the song bar centers the range there', async () => {
  await renderMeasuredTrimmer();

  const events = [{ state: State.ACTIVE, x: 127.5 }];
  await performAction(() => fireGestureHandler(getByGestureTestId('range-tap'), events));

  expect(getDisplayedTimes()).toEqual(['2:00', '2:15']);
});

/** Returns `{name, isWorklet}` for each captured function that `worklet` calls, transitively. */
function listCalledFunctions(worklet) {
  const { code } = worklet.__initData;
  const capturedNames = code.match(/\[([\w,]+)\]=this\.__closure/)?.[1].split(',') ?? [];
  return capturedNames.flatMap((name, index) => {
    if (!code.includes(`${name}(`)) {
      return [];
    }
    const callee = worklet.__closure[index];
    const isWorklet = isWorkletFunction(callee);
    return [{ name, isWorklet }, ...(isWorklet ? listCalledFunctions(callee) : [])];
  });
}

// Calling any other function throws on a phone's UI runtime, which Jest and browsers do not have.
test('gesture callbacks call only worklets and scheduleOnRN', async () => {
  await renderMeasuredTrimmer();

  const calledFunctions = ['start-pan', 'end-pan', 'range-pan', 'range-tap']
    .flatMap(testId => Object.entries(getByGestureTestId(testId).config))
    .filter(([key]) => key.startsWith('on'))
    .flatMap(([, callback]) => listCalledFunctions(callback))
    .filter(({ name }) => name !== 'scheduleOnRN');

  expect(calledFunctions).toContainEqual({ name: 'roundToTenth', isWorklet: true });
  expect(calledFunctions.filter(({ isWorklet }) => !isWorklet)).toEqual([]);
});
