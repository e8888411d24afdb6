import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { SplitCard } from '../../../components/SplitCard';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';
import { selectEditPlayerRestriction, selectHasFeature } from '../../plans/tierRules';
import { buildAnnouncementText } from '../../playback/announcement';
import { SPORTS } from '../../sports/sports';
import { selectIntroSummary } from '../introSummary';
import { formatFullName, formatJersey } from '../playerName';
import { PlayerAvatar } from './PlayerAvatar';

function formatSummary({ text, clip }) {
  return clip ? `${text} · ${formatTime(clip.endSec - clip.startSec)}` : text;
}

function PlayerTexts({ player, summary, isReadOnly }) {
  // A photo covers the number in the avatar.
  const details = [player.photoPath && formatJersey(player), player.position].filter(Boolean);
  // A player who has no song yet is a normal step of setup, not an error.
  const summaryColor = summary.isProblem && player.clipId ? 'danger' : 'textMuted';
  return (
    <View style={styles.texts}>
      <View style={[styles.line, styles.nameLine]}>
        <AppText
          variant="bodyStrong"
          color={isReadOnly ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={styles.shrinkingText}
        >
          {formatFullName(player)}
        </AppText>
        {details.map(detail => (
          <AppText key={detail} variant="captionStrong" color="textMuted" style={styles.detail}>
            · {detail}
          </AppText>
        ))}
      </View>
      <View style={styles.line}>
        <Icon name={summary.icon} size={15} color={summaryColor} />
        <AppText
          variant="caption"
          color={summaryColor}
          numberOfLines={1}
          style={styles.shrinkingText}
        >
          {formatSummary(summary)}
        </AppText>
      </View>
    </View>
  );
}

/** Opens the player. Its button previews the intro, or chooses a song when nothing can play. */
export function PlayerRow({ player, sport, isPreviewing, onTogglePreview, onChooseSong }) {
  const navigation = useNavigation();
  const isReadOnly = useSelector(state => selectEditPlayerRestriction(state, player.id) !== null);
  const canAnnounce = useSelector(state => selectHasFeature(state, 'announcer'));
  const summary = useSelector(
    state => selectIntroSummary(state, player, canAnnounce),
    shallowEqual,
  );
  const fullName = formatFullName(player);
  const announcementText =
    canAnnounce && player.announceEnabled ? buildAnnouncementText(player, sport) : null;

  function renderAction() {
    if (isReadOnly) {
      return <Icon name="lock" size={20} color="textMuted" style={styles.lock} />;
    }
    if (!summary.clip && !announcementText) {
      return (
        <IconButton
          label={`Choose a song for ${fullName}`}
          icon="music-note-plus"
          onPress={() => onChooseSong(player)}
        />
      );
    }
    return (
      <IconButton
        label={isPreviewing ? 'Stop preview' : `Preview ${fullName}`}
        icon={isPreviewing ? 'stop' : 'play'}
        isAccent={isPreviewing}
        onPress={() =>
          onTogglePreview({ previewId: player.id, clip: summary.clip, announcementText })
        }
      />
    );
  }

  const labelParts = [
    fullName,
    formatJersey(player),
    SPORTS[sport].positions[player.position],
    summary.text,
    isReadOnly && 'Read-only',
  ];

  return (
    <SplitCard
      label={labelParts.filter(Boolean).join(', ')}
      action={renderAction()}
      isSelected={isPreviewing}
      onPress={() =>
        navigation.navigate('PlayerEditor', { teamId: player.teamId, playerId: player.id })
      }
    >
      <PlayerAvatar player={player} size={48} />
      <PlayerTexts player={player} summary={summary} isReadOnly={isReadOnly} />
    </SplitCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  nameLine: { alignItems: 'baseline' },
  detail: { flexShrink: 0 },
  shrinkingText: { flexShrink: 1 },
  lock: { width: MIN_TOUCH_SIZE, textAlign: 'center' },
});
