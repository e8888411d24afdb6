import { screen } from '@testing-library/react-native';

import { advanceClock } from './advanceClock';
import { buildActiveGame, buildTeam } from './builders';
import { pressControl, renderApp } from './renderApp';

/** Launches the app into an active game whose batting order is `players`. */
export function renderGame({ players, team, game, services, ...data }) {
  const activeGame = buildActiveGame({ playerIds: players.map(player => player.id), ...game });
  return renderApp({
    data: { teams: [buildTeam(team)], players, activeGames: [activeGame], ...data },
    services,
  });
}

/** Presses a button one second after the previous press, so that it is not a double tap. */
export async function pressTransportButton(name) {
  advanceClock(1000);
  await pressControl(name);
}

/** Unmounts and stops `application`, then launches a new one on the same storage and library. */
export function restartApp({ services: { storage, musicLibrary }, stopApplication }) {
  screen.unmount();
  stopApplication();
  return renderApp({ services: { storage, musicLibrary } });
}
