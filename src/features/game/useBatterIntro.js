import { shallowEqual, useSelector } from 'react-redux';

import { selectGameHasFeature } from '../plans/tierRules';
import { selectIntroSummary } from '../players/introSummary';

/** The intro summary of `player` under the opened game's tier, with `hasAnnouncement` added. */
export function useBatterIntro(player) {
  const canAnnounce = useSelector(state => selectGameHasFeature(state, 'announcer'));
  const summary = useSelector(
    state => selectIntroSummary(state, player, canAnnounce),
    shallowEqual,
  );
  return { ...summary, hasAnnouncement: canAnnounce && player.announceEnabled };
}
