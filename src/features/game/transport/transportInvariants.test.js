import fc from 'fast-check';

import { advanceClock } from '../../../../test/advanceClock';
import { flushPromises } from '../../../../test/fakes/flushPromises';
import { startPlaybackGame } from '../../../../test/startPlaybackGame';
import { selectClip } from '../../records/recordSelectors';
import { libraryChanged } from '../../songs/songsSlice';
import {
  goToNextBatter,
  goToPreviousBatter,
  playTeamMusic,
  stopPlayback,
  toggleIntro,
} from './transportCommands';

jest.useFakeTimers();

const SEED = 20270110;
const RUN_COUNT = 200;

const COMMANDS = {
  play: toggleIntro(),
  teamMusic: playTeamMusic('preGame'),
  stop: stopPlayback(),
  next: goToNextBatter(),
  back: goToPreviousBatter(),
};

const buildStep = (weight, type, values) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...values }),
});

const stepArbitrary = fc.oneof(
  buildStep(8, 'command', { name: fc.constant('play') }),
  buildStep(8, 'command', { name: fc.constantFrom(...Object.keys(COMMANDS)) }),
  buildStep(12, 'reply', { index: fc.nat(9), isFailure: fc.constant(false) }),
  buildStep(2, 'reply', { index: fc.nat(9), isFailure: fc.constant(true) }),
  buildStep(20, 'replyInOrder', { replyCount: fc.nat(15) }),
  buildStep(5, 'endUtterance', { isFailure: fc.boolean() }),
  buildStep(8, 'elapse', { durationMs: fc.constantFrom(150, 300, 9500, 15_000) }),
  buildStep(1, 'playerEvent', { eventType: fc.constantFrom('progress', 'ended', 'error') }),
  buildStep(1, 'interrupt'),
);

/** Native calls take effect at once, but each reply waits in the returned array. */
function deferNativeReplies({ audioPlayer, backgroundAudio, musicLibrary }) {
  const pendingReplies = [];
  const rejectCall = () => Promise.reject(new Error('Native call failed'));

  function deferReply(service, methodName, getFailure = rejectCall) {
    const callMethod = service[methodName].bind(service);
    service[methodName] = (...parameters) => {
      const result = callMethod(...parameters);
      return new Promise(resolve => {
        pendingReplies.push(isFailure => resolve(isFailure ? getFailure() : result));
      });
    };
  }

  ['load', 'seekTo', 'setVolume', 'play', 'pause'].forEach(name => deferReply(audioPlayer, name));
  deferReply(musicLibrary, 'resolveItem');
  deferReply(backgroundAudio, 'activateAudioSession', () => false);
  return pendingReplies;
}

/** Runs `steps`, and returns what was audible after each step and at each start of a sound. */
async function collectObservations({ steps, autoAdvance }) {
  const game = await startPlaybackGame({ autoAdvance });
  const { store, audioPlayer, textToSpeech, backgroundAudio } = game;
  const pendingReplies = deferNativeReplies(game);
  const observations = [];
  let lastCommandName = null;
  let msSinceCommand = 0;
  let isNewClip = true;

  function recordObservation(details) {
    const sources = game.listAudibleSources();
    const batterName = game.getBatterName();
    observations.push({ sources, batterName, lastCommandName, msSinceCommand, ...details });
  }

  function observeCalls(service, methodName, getDetails) {
    const callMethod = service[methodName].bind(service);
    service[methodName] = (...parameters) => {
      const result = callMethod(...parameters);
      recordObservation({ isStart: true, ...getDetails?.() });
      return result;
    };
  }

  function consumeClipStart() {
    const { url, positionSec, volume } = audioPlayer;
    const { startSec } = selectClip(store.getState(), url.replace('library://', ''));
    const clipStart = isNewClip ? { offsetSec: positionSec - startSec, volume } : null;
    isNewClip = false;
    return { clipStart };
  }

  observeCalls(audioPlayer, 'play', consumeClipStart);
  observeCalls(textToSpeech, 'speak');
  observeCalls(textToSpeech, 'resume');

  const stepHandlers = {
    command({ name }) {
      const { source, mode } = game.playbackController.getState();
      const isPauseOrResume =
        (name === 'play' && source === 'intro') ||
        (name === 'teamMusic' && source === 'preGame' && mode === 'paused');
      isNewClip ||= !isPauseOrResume;
      lastCommandName = name;
      msSinceCommand = 0;
      advanceClock(300);
      store.dispatch(COMMANDS[name]);
    },
    reply: ({ index, isFailure }) =>
      pendingReplies.splice(index % pendingReplies.length, 1)[0]?.(isFailure),
    async replyInOrder({ replyCount }) {
      for (let index = 0; index < replyCount && pendingReplies.length > 0; index++) {
        pendingReplies.shift()(false);
        await flushPromises();
      }
    },
    endUtterance: ({ isFailure }) =>
      isFailure ? textToSpeech.failUtterance() : textToSpeech.finishUtterance(),
    async elapse({ durationMs }) {
      await audioPlayer.advancePlayback(durationMs / 1000);
      await backgroundAudio.advanceTime(durationMs);
      msSinceCommand += durationMs;
    },
    async playerEvent({ eventType }) {
      await audioPlayer.emitEvent({ type: eventType, positionSec: 56.9 });
      // Clears "Song missing", so that the rest of the run still plays clips.
      store.dispatch(libraryChanged());
    },
    interrupt() {
      lastCommandName = 'interrupt';
      return backgroundAudio.interruptAudio();
    },
  };

  for (const step of steps) {
    await stepHandlers[step.type](step);
    await flushPromises();
    recordObservation({ isStart: false });
  }
  game.stopApplication();
  return observations;
}

const isPlayCommand = name => name === 'play' || name === 'teamMusic';
const isStopFade = ({ lastCommandName, msSinceCommand, isStart }) =>
  lastCommandName === 'stop' && msSinceCommand < 300 && !isStart;

const INVARIANTS = {
  'two sources never sound together': ({ sources }) => sources.length <= 1,
  'nothing starts after Stop, Next, Back or an interruption': ({ isStart, lastCommandName }) =>
    !isStart || isPlayCommand(lastCommandName),
  'only the Stop fade outlasts those commands': observation =>
    observation.sources.length === 0 ||
    isPlayCommand(observation.lastCommandName) ||
    isStopFade(observation),
  'the wrong player is never heard': ({ sources, batterName, lastCommandName }) =>
    lastCommandName !== 'play' ||
    sources.every(source => source.toLowerCase().endsWith(batterName.toLowerCase())),
  'a clip starts at startSec and at full volume': ({ clipStart }) =>
    !clipStart || (clipStart.offsetSec === 0 && clipStart.volume === 1),
};

function listViolations(observation) {
  return Object.keys(INVARIANTS)
    .filter(invariant => !INVARIANTS[invariant](observation))
    .map(invariant => ({ invariant, observation }));
}

test('keeps every invariant under random commands with late and failing native replies', async () => {
  const runArbitrary = fc.record({
    steps: fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    autoAdvance: fc.boolean(),
  });
  let clipStartCount = 0;

  await fc.assert(
    fc.asyncProperty(runArbitrary, async run => {
      const observations = await collectObservations(run);
      clipStartCount += observations.filter(({ clipStart }) => clipStart).length;
      expect(observations.flatMap(listViolations)).toEqual([]);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );

  // Guards against step weights under which nothing plays and every invariant holds trivially.
  expect(clipStartCount).toBeGreaterThan(RUN_COUNT);
});
