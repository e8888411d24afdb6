import { SPORTS } from '../sports/sports';
import { removePlayer } from './battingOrder';
import { getFirstHalf } from './scoreboard';

/** Whether an active game has ended or lost its team. */
export function isGameObsolete(game, records) {
  return game.id in records.games || !(game.teamId in records.teams);
}

/** Returns the active game without references to deleted records, and in its team's sport. */
export function reconcileGame(game, { teams, players, lineups, events }) {
  const { sport } = teams[game.teamId];
  const deletedPlayerIds = game.playerIds.filter(playerId => !(playerId in players));
  const isHalfValid = SPORTS[sport].hasHalves === (game.half !== 'none');
  return {
    ...deletedPlayerIds.reduce((order, playerId) => removePlayer(order, playerId), game),
    lineupId: game.lineupId in lineups ? game.lineupId : null,
    eventId: game.eventId in events ? game.eventId : null,
    half: isHalfValid ? game.half : getFirstHalf(sport),
  };
}
