import { shallowEqual, useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { selectEditPlayerRestriction, selectHasFeature } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { usePreviewPlayback } from '../../playback/usePreviewPlayback';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { selectIntroSummary } from '../../players/introSummary';
import { formatFullName } from '../../players/playerName';
import { useRosterSongSelection } from '../../players/useRosterSongSelection';

const SOUND_CHECK = { previewId: 'soundCheck', announcementText: 'Sound check. One, two, three.' };

const selectSummary = (state, player) =>
  selectIntroSummary(state, player, selectHasFeature(state, 'announcer'));

function ProblemRow({ player, onChooseSong }) {
  const openPlans = useOpenPlans();
  const { text } = useSelector(state => selectSummary(state, player), shallowEqual);
  const restriction = useSelector(state => selectEditPlayerRestriction(state, player.id));
  return (
    <RowCard
      aria-label={`${formatFullName(player)}: ${text}. Choose a song`}
      title={formatFullName(player)}
      subtitle={`${text} · Choose a song`}
      subtitleColor="danger"
      left={<PlayerAvatar player={player} />}
      onPress={() => (restriction ? openPlans(restriction) : onChooseSong())}
    />
  );
}

function SoundCheckRow({ players }) {
  const { activePreviewId, togglePreview } = usePreviewPlayback();
  const clip = useSelector(state =>
    players.map(player => selectSummary(state, player).clip).find(Boolean),
  );
  const isPlaying = activePreviewId === SOUND_CHECK.previewId;
  return (
    <RowCard
      title="Sound check"
      subtitle="Set the speaker’s volume."
      left={<Badge icon="speaker-wireless" />}
      right={
        <IconButton
          label={isPlaying ? 'Stop sound check' : 'Play sound check'}
          icon={isPlaying ? 'stop' : 'play'}
          isAccent={isPlaying}
          onPress={() => togglePreview({ ...SOUND_CHECK, clip })}
        />
      }
    />
  );
}

/** Lists the `players` whose intro has a problem, each leading to the picker, and a sound check. */
export function ReadinessCheck({ players }) {
  const chooseSong = useRosterSongSelection();
  const problemPlayers = useSelector(
    state => players.filter(player => selectSummary(state, player).isProblem),
    shallowEqual,
  );

  return (
    <Section title="Before you start">
      {problemPlayers.map(player => (
        <ProblemRow key={player.id} player={player} onChooseSong={() => chooseSong(player)} />
      ))}
      {problemPlayers.length === 0 && (
        <RowCard
          title="Everyone’s ready"
          subtitle="Each player has something to play."
          left={<Badge icon="check-bold" />}
        />
      )}
      <SoundCheckRow players={players} />
    </Section>
  );
}
