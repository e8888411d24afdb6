import { screen } from '@testing-library/react-native';

import { buildClip, buildPlayer, buildTeam } from './builders';
import { pressControl, renderApp } from './renderApp';

/** Opens the Player Editor of a player who has `clip`, or no song if `clip` is null. */
export function renderPlayerWithClip(clip, services) {
  return renderApp({
    data: {
      teams: [buildTeam()],
      players: [buildPlayer({ clipId: clip?.id ?? null })],
      clips: clip ? [clip] : [],
    },
    routes: [
      { name: 'Teams' },
      { name: 'PlayerEditor', params: { teamId: 'team-1', playerId: 'player-1' } },
    ],
    services,
  });
}

/** Opens the Clip Trimmer from the Player Editor on a saved clip, by default from 42 s to 57 s. */
export async function renderTrimmer(clipOverrides, services) {
  const application = await renderPlayerWithClip(buildClip(clipOverrides), services);
  await pressControl(/^Walk-up song/);
  return application;
}

/** The displayed start and end, for example `['0:42', '0:57']`. */
export function getDisplayedTimes() {
  return screen
    .getAllByRole('radio', { name: /^(Start|End) / })
    .map(radio => radio.props.accessibilityLabel.split(' ')[1]);
}
