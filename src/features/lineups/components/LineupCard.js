import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatCount';
import { selectLineupPlayers } from '../../game/setupSelectors';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';

const MAX_AVATAR_COUNT = 6;
const AVATAR_SIZE = 36;

export function LineupCard({ lineup, onPress, onOptionsPress }) {
  const players = useSelector(state => selectLineupPlayers(state, lineup.teamId, lineup.id));
  const hiddenPlayerCount = players.length - MAX_AVATAR_COUNT;
  const playerCountText = formatCount(players.length, 'player');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${lineup.name}, ${playerCountText}`}
        style={styles.summary}
        onPress={onPress}
      >
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {lineup.name}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {playerCountText} · {players.map(player => player.firstName).join(', ')}
          </AppText>
        </View>
        <View style={styles.avatars}>
          {players.slice(0, MAX_AVATAR_COUNT).map(player => (
            <PlayerAvatar key={player.id} player={player} size={AVATAR_SIZE} />
          ))}
          {hiddenPlayerCount > 0 && (
            <AppText variant="captionStrong" color="textMuted">
              +{hiddenPlayerCount}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        label={`Options for ${lineup.name}`}
        icon="dots-horizontal"
        style={styles.optionsButton}
        onPress={onOptionsPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: SPACING.md, padding: SPACING.lg },
  texts: { paddingRight: MIN_TOUCH_SIZE + SPACING.sm },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  optionsButton: { position: 'absolute', top: SPACING.lg, right: SPACING.md },
});
