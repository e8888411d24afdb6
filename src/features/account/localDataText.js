import { formatCount } from '../../utils/formatCount';

/** `3 teams, 33 players`. */
export function selectLocalDataSummary({ records }) {
  const teamCount = Object.keys(records.teams).length;
  const playerCount = Object.keys(records.players).length;
  return `${formatCount(teamCount, 'team')}, ${formatCount(playerCount, 'player')}`;
}
