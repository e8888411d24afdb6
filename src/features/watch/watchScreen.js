import { selectHasLoadFailed, selectIsStoreReady } from '../../store/storageStatusSlice';
import {
  selectCurrentBatter,
  selectOpenedGame,
  selectOpenedTeam,
  selectUpcomingBatters,
} from '../game/gameSelectors';
import { selectGameHasFeature } from '../plans/tierRules';
import {
  selectHasTeamMusic,
  selectIsIntroPlaying,
  selectPlayback,
} from '../playback/playbackSlice';
import { formatFullName, formatJersey } from '../players/playerName';
import { selectClip } from '../records/recordSelectors';
import { SPORTS } from '../sports/sports';

const NOTICES = {
  loadFailed: { icon: 'phone', title: 'Open Fanfare on your phone', message: null },
  noGame: { icon: 'game', title: 'Start a game on your phone', message: null },
  locked: { icon: 'lock', title: 'Watch control needs Pro', message: 'See Plans on your phone.' },
  noBatter: { icon: 'game', title: 'Nobody’s up', message: 'Open Lineup on your phone.' },
};

function selectNotice(state) {
  if (selectHasLoadFailed(state)) {
    return NOTICES.loadFailed;
  }
  if (!selectOpenedGame(state)) {
    return NOTICES.noGame;
  }
  if (!selectGameHasFeature(state, 'watch')) {
    return NOTICES.locked;
  }
  return selectCurrentBatter(state) ? null : NOTICES.noBatter;
}

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

function selectTeamMusicBanner(state) {
  const { mode, clipId } = selectPlayback(state);
  return {
    label: mode === 'paused' ? 'Paused' : 'Now playing',
    // The clip can be replaced in the team editor while it plays.
    title: selectClip(state, clipId)?.title ?? 'Team music',
  };
}

function selectGameScreen(state) {
  const batter = selectCurrentBatter(state);
  const [nextBatter] = selectUpcomingBatters(state);
  const [batterLabel, nextBatterLabel] = SPORTS[selectOpenedTeam(state).sport].cardLabels;
  return {
    batterKey: `${selectOpenedGame(state).id}:${batter.id}`,
    batterLabel: joinParts([batterLabel.toUpperCase(), formatJersey(batter)], ' · '),
    batterName: formatFullName(batter),
    nextBatterText:
      nextBatter === batter
        ? null
        : joinParts([`${nextBatterLabel}:`, formatJersey(nextBatter), nextBatter.firstName], ' '),
    isIntroPlaying: selectIsIntroPlaying(state),
    teamMusic: selectHasTeamMusic(state) ? selectTeamMusicBanner(state) : null,
  };
}

/**
 * Returns what the watch shows, as `{notice, game}` with exactly one of them set. Returns null
 * while storage is loading, because the empty initial state would read as "no game".
 */
export function selectWatchScreen(state) {
  if (!selectIsStoreReady(state) && !selectHasLoadFailed(state)) {
    return null;
  }
  const notice = selectNotice(state);
  return { notice, game: notice ? null : selectGameScreen(state) };
}
