import { selectClip } from '../records/recordSelectors';
import { selectClipStatus } from '../songs/songsSlice';

const SUMMARIES = {
  missing: { icon: 'alert-circle', text: 'Song missing', isProblem: true, clip: null },
  noPermission: { icon: 'alert-circle', text: 'Music access is off', isProblem: true, clip: null },
  announcementOnly: { icon: 'bullhorn', text: 'Announcement only', isProblem: false, clip: null },
  nothingToPlay: { icon: 'music-off', text: 'No song yet', isProblem: true, clip: null },
};

/**
 * What Play will do for `player`: `{icon, text, isProblem, clip}`, with `clip` set only when it
 * can play. `canAnnounce` says whether the plan has the announcer. Compare results with shallowEqual.
 */
export function selectIntroSummary(state, player, canAnnounce) {
  const clip = selectClip(state, player.clipId);
  const kindWithoutClip =
    canAnnounce && player.announceEnabled ? 'announcementOnly' : 'nothingToPlay';
  const kind = clip ? selectClipStatus(state, clip.id) : kindWithoutClip;
  return kind === 'available'
    ? { icon: 'music', text: clip.title, isProblem: false, clip }
    : SUMMARIES[kind];
}
