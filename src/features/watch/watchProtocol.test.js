import fs from 'node:fs';
import path from 'node:path';

import { startApplication } from '../../../test/startApplication';
import { startPlaybackGame } from '../../../test/startPlaybackGame';
import { playTeamMusic } from '../game/transport/transportCommands';
import { COMMAND_ACTIONS, PROTOCOL_VERSION } from './watchProtocol';

jest.useFakeTimers();

function listFieldNames(value) {
  return value !== null && typeof value === 'object'
    ? Object.entries(value).flatMap(([name, child]) => [name, ...listFieldNames(child)])
    : [];
}

/** Collects the names from one reply that has a game with team music and one that has a notice. */
async function listStateFieldNames() {
  const game = await startPlaybackGame();
  await game.dispatchAndWait(playTeamMusic('preGame'));
  const gameReply = await game.watchConnection.deliverCommand('requestState');
  const { services } = await startApplication();
  const noticeReply = await services.watchConnection.deliverCommand('requestState');
  return [...listFieldNames(gameReply), ...listFieldNames(noticeReply)];
}

// No compiler sees both sides of the protocol, so these tests compare the source text.
describe.each([
  {
    filePath: 'ios/FanfareWatch/WatchProtocol.swift',
    fieldPattern: /let (\w+):/g,
    actionPattern: /(?:case|,) (\w+)/g,
  },
  {
    filePath: 'android/wear/src/main/java/app/fanfare/wear/WatchProtocol.kt',
    fieldPattern: /(?:get|opt)\w+\("(\w+)"\)/g,
    actionPattern: /[A-Z]\("(\w+)"\)/g,
  },
])('$filePath', ({ filePath, fieldPattern, actionPattern }) => {
  const sourceText = fs.readFileSync(path.join(__dirname, '../../..', filePath), 'utf8');
  const listMatches = pattern => [...sourceText.matchAll(pattern)].map(match => match[1]);

  test('has the same protocol version as the phone', () => {
    expect(listMatches(/protocol_?version = (\d+)/gi)).toEqual([String(PROTOCOL_VERSION)]);
  });

  test('decodes every field that the phone sends', async () => {
    expect(listMatches(fieldPattern)).toEqual(expect.arrayContaining(await listStateFieldNames()));
  });

  test('names every action that the phone accepts', () => {
    expect(listMatches(actionPattern)).toEqual(expect.arrayContaining(COMMAND_ACTIONS));
  });
});
