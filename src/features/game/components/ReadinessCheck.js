import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { selectEditPlayerRestriction, selectHasFeature } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { usePreviewPlayback } from '../../playback/usePreviewPlayback';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { selectIntroSummary } from '../../players/introSummary';
import { formatFullName, formatOwnerLabel } from '../../players/playerName';
import { playerSaved } from '../../records/recordsSlice';
import { useClipSelection } from '../../songs/useClipSelection';

const SOUND_CHECK = { previewId: 'soundCheck', announcementText: 'Sound check. One, two, three.' };

const selectSummary = (state, player) =>
  selectIntroSummary(state, player, selectHasFeature(state, 'announcer'));

function ProblemRow({ player, onChooseClip }) {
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
      onPress={() => (restriction ? openPlans(restriction) : onChooseClip())}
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
  const dispatch = useDispatch();
  const problemPlayers = useSelector(
    state => players.filter(player => selectSummary(state, player).isProblem),
    shallowEqual,
  );
  const openClipEditor = useClipSelection((playerId, clip) =>
    dispatch(playerSaved({ player: players.find(player => player.id === playerId), clip })),
  );

  function chooseClip(player) {
    const { id: playerId, teamId } = player;
    openClipEditor({
      field: playerId,
      clip: null,
      teamId,
      playerId,
      ownerLabel: formatOwnerLabel(player),
    });
  }

  return (
    <Section title="Before you start">
      {problemPlayers.map(player => (
        <ProblemRow key={player.id} player={player} onChooseClip={() => chooseClip(player)} />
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
