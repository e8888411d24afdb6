import { formatCount } from '../../utils/formatCount';
import { selectActiveGame } from '../game/gameSelectors';
import {
  selectTeam,
  selectTeamEvents,
  selectTeamFinishedGames,
  selectTeamLineups,
  selectTeamPlayers,
} from '../records/recordSelectors';
import { selectClipStatus } from '../songs/songsSlice';

/** Why some of the team's players have no song that can play, or null when all have one. */
export function selectSongWarning(state, teamId) {
  const statuses = selectTeamPlayers(state, teamId).map(({ clipId }) =>
    clipId ? selectClipStatus(state, clipId) : 'missing',
  );
  if (statuses.includes('noPermission')) {
    return 'Music access is off';
  }
  const missingCount = statuses.filter(status => status === 'missing').length;
  const verb = missingCount === 1 ? 'needs' : 'need';
  return missingCount === 0 ? null : `${formatCount(missingCount, 'player')} ${verb} a song`;
}

/** `a`, `a and b`, `a, b and c`. Hermes has no Intl.ListFormat. */
function formatList(items) {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Tells the operator what is deleted with the team. */
export function selectDeletionMessage(state, teamId) {
  const players = selectTeamPlayers(state, teamId);
  const team = selectTeam(state, teamId);
  const clipIds = [
    team?.preGameClipId,
    team?.betweenClipId,
    ...players.map(({ clipId }) => clipId),
  ];
  const countsByNoun = {
    player: players.length,
    photo: players.filter(player => player.photoPath).length,
    'song clip': clipIds.filter(Boolean).length,
    lineup: selectTeamLineups(state, teamId).length,
    'scheduled game': selectTeamEvents(state, teamId).length,
    'past result': selectTeamFinishedGames(state, teamId).length,
  };
  const items = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  if (selectActiveGame(state, teamId)) {
    items.push('the game in progress');
  }
  return items.length === 0
    ? 'This can’t be undone.'
    : `This also deletes ${formatList(items)}. It can’t be undone.`;
}
