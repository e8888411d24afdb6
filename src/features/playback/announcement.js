import { formatFullName } from '../players/playerName';
import { SPORTS } from '../sports/sports';

/** Returns the spoken introduction, for example "Now batting, number 7, Aria Chen". */
export function buildAnnouncementText(player, sport) {
  const numberPhrase = Number.isInteger(player.jersey) ? `number ${player.jersey}` : null;
  const spokenName = player.pronunciation?.trim() || formatFullName(player);
  return [SPORTS[sport].announcementPrefix, numberPhrase, spokenName].filter(Boolean).join(', ');
}
