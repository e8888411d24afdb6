import { selectGameHasFeature } from '../../plans/tierRules';
import { buildAnnouncementText } from '../../playback/announcement';
import { buildTrack } from '../../playback/buildTrack';
import { showFailureNotice } from '../../playback/failureNotices';
import { formatFullName, formatJersey } from '../../players/playerName';
import { selectClip } from '../../records/recordSelectors';
import { selectClipStatus } from '../../songs/songsSlice';
import { batterAdvanced } from '../activeGamesSlice';
import { selectCurrentBatter, selectOpenedTeam } from '../gameSelectors';
import { selectAutoAdvance } from '../settingsSlice';

const CLIP_STATUS_FAILURES = { missing: 'songMissing', noPermission: 'noPermission' };

/** Returns the clip if it can play, or the failure reason if it is set but cannot. */
function selectPlayableClip(state, clipId) {
  const clip = selectClip(state, clipId);
  if (!clip) {
    return { clip: null, clipFailure: null };
  }
  const clipFailure = CLIP_STATUS_FAILURES[selectClipStatus(state, clipId)] ?? null;
  return { clip: clipFailure ? null : clip, clipFailure };
}

/** Returns what Play would do for the current batter, or null if there is no batter. */
export function selectCurrentIntro(state) {
  const player = selectCurrentBatter(state);
  if (!player) {
    return null;
  }
  const announcementText =
    player.announceEnabled && selectGameHasFeature(state, 'announcer')
      ? buildAnnouncementText(player, selectOpenedTeam(state).sport)
      : null;
  return { player, announcementText, ...selectPlayableClip(state, player.clipId) };
}

export function selectTeamMusic(state, source) {
  const team = selectOpenedTeam(state);
  const clipId = source === 'preGame' ? team.preGameClipId : team.betweenClipId;
  return { team, source, ...selectPlayableClip(state, clipId) };
}

function handleIntroEnd(endReason, { announcementText }) {
  return (dispatch, getState) => {
    // An intro whose song turns out to be missing is complete once it has been announced.
    const isComplete =
      endReason === 'completed' || (endReason === 'songMissing' && announcementText !== null);
    if (!isComplete && endReason !== 'stopped') {
      showFailureNotice(dispatch, endReason);
    } else if (selectAutoAdvance(getState())) {
      dispatch(batterAdvanced({ teamId: selectOpenedTeam(getState()).id, step: 1 }));
    }
  };
}

export function buildIntroRequest(dispatch, intro) {
  const { player, announcementText, clip } = intro;
  const title = [formatJersey(player), formatFullName(player)].filter(Boolean).join(' ');
  return {
    source: 'intro',
    playerId: player.id,
    announcementText,
    track: clip && buildTrack(dispatch, clip),
    metadata: { title, artist: clip?.title ?? 'No song' },
    onPhaseEnd: endReason => showFailureNotice(dispatch, endReason),
    onEnd: endReason => dispatch(handleIntroEnd(endReason, intro)),
  };
}

export function buildTeamMusicRequest(dispatch, { team, source, clip }) {
  return {
    source,
    announcementText: null,
    track: buildTrack(dispatch, clip),
    metadata: { title: clip.title, artist: team.name },
    onEnd: endReason => showFailureNotice(dispatch, endReason),
  };
}
