import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatCount';
import { selectEditTeamRestriction } from '../../plans/tierRules';
import { selectTeamPlayers } from '../../records/recordSelectors';
import { formatEventTime } from '../../schedule/eventText';
import { selectNextEvent } from '../../schedule/scheduleSelectors';
import { SPORTS } from '../../sports/sports';
import { selectSongWarning } from '../teamSelectors';

export function TeamCard({ team }) {
  const navigation = useNavigation();
  const playerCount = useSelector(state => selectTeamPlayers(state, team.id).length);
  const isReadOnly = useSelector(state => selectEditTeamRestriction(state, team.id) !== null);
  const nextEvent = useSelector(state => selectNextEvent(state, team.id));
  const songWarning = useSelector(state => selectSongWarning(state, team.id));

  const sport = SPORTS[team.sport];
  const subtitle = `${sport.label} · ${formatCount(playerCount, 'player')}`;
  const nextEventLabel = nextEvent && `Next game ${formatEventTime(nextEvent.startsAt)}`;
  const tagLabels = isReadOnly ? ['Read-only'] : [nextEventLabel, songWarning].filter(Boolean);

  return (
    <Card
      aria-label={[team.name, subtitle, ...tagLabels].join(', ')}
      style={styles.card}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
    >
      <Badge icon={sport.icon} size={56} />
      <View style={styles.texts}>
        <AppText variant="title" color={isReadOnly ? 'textMuted' : 'text'} numberOfLines={2}>
          {team.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
        <View style={styles.tags}>
          {tagLabels.map(label => (
            <Tag
              key={label}
              label={label}
              tone={isReadOnly ? 'neutral' : 'accent'}
              style={styles.tag}
            />
          ))}
        </View>
      </View>
      <Icon name={isReadOnly ? 'lock' : 'chevron-right'} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  tag: { marginTop: SPACING.xs },
});
