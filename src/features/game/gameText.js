import { formatFullName } from '../players/playerName';
import { SPORTS } from '../sports/sports';
import { getOutcome } from './scoreboard';

const OUTCOME_LABELS = { won: 'Won', lost: 'Lost', tied: 'Tied' };
const HALF_LABELS = { top: 'Top', bottom: 'Bottom' };
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** Game Setup accepts an empty opponent. */
export function formatOpponent({ opponent }) {
  return opponent || 'Opponent';
}

/** `vs Hawks` or `at Hawks`, for a game or a schedule event. */
export function formatMatchup(game) {
  return `${game.home ? 'vs' : 'at'} ${formatOpponent(game)}`;
}

/** `Won 8–6`, with the team's own score first. */
export function formatResult(game) {
  return `${OUTCOME_LABELS[getOutcome(game)]} ${game.usScore}–${game.themScore}`;
}

/** The props of the Tag that shows a finished game's result. */
export function buildResultTag(game) {
  return { label: formatResult(game), tone: getOutcome(game) === 'won' ? 'accent' : 'neutral' };
}

/** `Bottom 3rd` or `Quarter 2`. */
export function formatPeriod({ period, half }, sport) {
  return half === 'none'
    ? `${SPORTS[sport].periodLabel} ${period}`
    : `${HALF_LABELS[half]} ${period}${ORDINAL_SUFFIXES[period] ?? 'th'}`;
}

/** `5–2 vs Hawks`, with the team's own score first. */
export function formatScoreLine(game) {
  return `${game.usScore}–${game.themScore} ${formatMatchup(game)}`;
}

/** The accessible name of a batter's card: `On Deck: Mason Okafor, number 12`. */
export function formatBatterLabel(cardLabel, player) {
  const jerseyPhrase = player.jersey === null ? '' : `, number ${player.jersey}`;
  return `${cardLabel}: ${formatFullName(player)}${jerseyPhrase}`;
}
