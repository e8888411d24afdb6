import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { flushPromises } from '../../test/fakes/flushPromises';

const ANNOUNCEMENT = 'Now batting, number 7, Aria';

// The library's own JavaScript runs; only its native module is replaced.
const engine = { addListener() {}, removeListeners() {} };
NativeModules.TextToSpeech = engine;
const { createTextToSpeech } = require('./textToSpeech');

function mockEngine(platform) {
  let utteranceCount = 0;
  Object.assign(engine, {
    queue: [],
    addListener: jest.fn(),
    getInitStatus: async () => 'success',
    setDefaultRate: jest.fn(),
    setDefaultPitch: jest.fn(),
    setDefaultVoice: jest.fn(),
    voices: async () => [{ id: 'english', language: 'en-US', quality: 300 }],
    async speak(text) {
      // Android derives the ID from the text, so a repeated text repeats its ID.
      const utteranceId = platform === 'ios' ? ++utteranceCount : `hash(${text})`;
      engine.queue.push({ utteranceId, text });
      return utteranceId;
    },
    async stop() {
      engine.queue = [];
    },
  });
}

const listQueuedTexts = () => engine.queue.map(({ text }) => text);

function emitWordProgress(word) {
  const [{ utteranceId, text }] = engine.queue;
  const indexField = Platform.OS === 'ios' ? 'location' : 'start';
  DeviceEventEmitter.emit('tts-progress', { utteranceId, [indexField]: text.indexOf(word) });
}

async function startSpeaking(text = ANNOUNCEMENT) {
  const textToSpeech = createTextToSpeech();
  const onResolved = jest.fn();
  const onRejected = jest.fn();
  textToSpeech.speak(text).then(onResolved, onRejected);
  await flushPromises();
  return { textToSpeech, onResolved, onRejected };
}

async function pauseAndResume(textToSpeech) {
  textToSpeech.pause();
  textToSpeech.resume();
  await flushPromises();
}

function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockEngine(platform);
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('sets the announcer voice, rate and pitch', async () => {
    await startSpeaking();
    expect(engine.setDefaultVoice).toHaveBeenCalledWith('english');
    expect(engine.setDefaultRate).toHaveBeenCalledWith(0.45, false);
    expect(engine.setDefaultPitch).toHaveBeenCalledWith(0.9);
  });

  test('speaks with the default voice when configuration fails', async () => {
    engine.setDefaultVoice.mockRejectedValue(new Error('not_found'));
    await startSpeaking();
    expect(listQueuedTexts()).toEqual([ANNOUNCEMENT]);
  });

  test('resolves at tts-finish, not when the text is queued', async () => {
    const { onResolved } = await startSpeaking();
    expect(onResolved).not.toHaveBeenCalled();
    DeviceEventEmitter.emit('tts-finish', engine.queue[0]);
    await flushPromises();
    expect(onResolved).toHaveBeenCalled();
  });

  test('rejects when the engine refuses the text', async () => {
    engine.speak = () => Promise.reject(new Error('no_engine'));
    const { onRejected } = await startSpeaking();
    expect(onRejected).toHaveBeenCalledWith(new Error('no_engine'));
  });

  test('is silent and unsettled while paused', async () => {
    const { textToSpeech, onResolved } = await startSpeaking();
    textToSpeech.pause();
    await flushPromises();
    expect(listQueuedTexts()).toEqual([]);
    expect(onResolved).not.toHaveBeenCalled();
  });

  test('resumes from the interrupted word after each of two pauses', async () => {
    const { textToSpeech } = await startSpeaking();
    emitWordProgress('number');
    await pauseAndResume(textToSpeech);
    expect(listQueuedTexts()).toEqual(['number 7, Aria']);
    emitWordProgress('Aria');
    await pauseAndResume(textToSpeech);
    expect(listQueuedTexts()).toEqual(['Aria']);
  });

  test('restarts the sentence when the engine reports no progress', async () => {
    const { textToSpeech } = await startSpeaking();
    await pauseAndResume(textToSpeech);
    expect(listQueuedTexts()).toEqual([ANNOUNCEMENT]);
  });

  test('ignores the late tts-cancel of a paused utterance', async () => {
    const { textToSpeech, onResolved } = await startSpeaking();
    const [pausedUtterance] = engine.queue;
    await pauseAndResume(textToSpeech);
    DeviceEventEmitter.emit('tts-cancel', pausedUtterance);
    await flushPromises();
    expect(onResolved).not.toHaveBeenCalled();
  });

  test('replaces the current text instead of queueing', async () => {
    const { textToSpeech } = await startSpeaking();
    textToSpeech.speak('Now batting, Ben');
    await flushPromises();
    expect(listQueuedTexts()).toEqual(['Now batting, Ben']);
  });

  test('never speaks a text that was stopped before the engine was ready', async () => {
    const textToSpeech = createTextToSpeech();
    textToSpeech.speak(ANNOUNCEMENT);
    textToSpeech.stop();
    await flushPromises();
    expect(listQueuedTexts()).toEqual([]);
  });

  test.each([
    ['<speak>Aria</speak>', 'speak Aria /speak'],
    ['Aria [[volm 0]]', 'Aria volm 0'],
    ['`vs1 \u001b\\pause\\ Aria', 'vs1 pause Aria'],
    ['J&J', 'J and J'],
    ["Zoë O'Neil-Núñez Jr.", "Zoë O'Neil-Núñez Jr."],
    ['Ah-REE-ah', 'Ah-REE-ah'],
  ])('speaks %j as the plain text %j', async (text, expectedText) => {
    await startSpeaking(text);
    expect(listQueuedTexts()).toEqual([expectedText]);
  });
});

test('rejects at tts-error on android', async () => {
  setPlatform('android');
  const { onRejected } = await startSpeaking();
  DeviceEventEmitter.emit('tts-error', engine.queue[0]);
  await flushPromises();
  expect(onRejected).toHaveBeenCalled();
});

test('does not subscribe to the unsupported tts-error on ios', async () => {
  setPlatform('ios');
  await startSpeaking();
  expect(engine.addListener).toHaveBeenCalledWith('tts-finish');
  expect(engine.addListener).not.toHaveBeenCalledWith('tts-error');
});
