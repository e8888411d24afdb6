import { screen } from '@testing-library/react-native';

import { buildTeam } from './builders';
import { FakeMusicLibrary } from './fakes/FakeMusicLibrary';
import { renderApp } from './renderApp';

const CLIP_REQUEST = {
  returnRouteName: 'PlayerEditor',
  field: 'clip',
  teamId: 'team-1',
  playerId: 'player-1',
  ownerLabel: 'Aria · #7',
};

export const PICKER_SONGS = [
  { title: 'Thunder Alley', artist: 'The Night Owls', album: 'After Dark', trackNumber: 1 },
  { title: 'Big Swing', artist: 'The Night Owls', album: 'After Dark', trackNumber: 2 },
  { title: 'Bombazo', artist: 'Los Cañones', album: 'Caliente', trackNumber: 1 },
].map((tags, index) => ({ libraryItemId: `song-${index + 1}`, durationSec: 204, ...tags }));

/** Opens the picker for `player-1`. Other options configure the default FakeMusicLibrary. */
export function renderSongPicker({ data, musicLibrary, ...libraryOptions } = {}) {
  return renderApp({
    data: { teams: [buildTeam()], ...data },
    routes: [{ name: 'SongPicker', params: { clipRequest: CLIP_REQUEST } }],
    services: {
      musicLibrary:
        musicLibrary ?? new FakeMusicLibrary({ songs: PICKER_SONGS, ...libraryOptions }),
    },
  });
}

/** Returns the titles of the mounted playable songs. */
export function listSongTitles() {
  return screen
    .queryAllByRole('button', { name: /^Preview / })
    .map(button => button.props.accessibilityLabel.replace('Preview ', ''));
}
