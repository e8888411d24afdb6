import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SplitCard } from '../../../components/SplitCard';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../theme/theme';
import { buildResultTag, formatMatchup } from '../../game/gameText';
import { formatEventDate, formatEventTime, formatTimeOfDay } from '../eventText';
import { DateTile } from './DateTile';

function buildTag({ event, game, isLive }) {
  if (isLive) {
    return { label: 'Live', tone: 'danger' };
  }
  if (game) {
    return buildResultTag(game);
  }
  return event.home ? { label: 'Home', tone: 'accent' } : { label: 'Away', tone: 'neutral' };
}

/** `game` is the event's finished game, or null. */
export function EventRow({ event, game, isLive, onPress, onEditPress }) {
  const { startsAt, location } = event;
  const matchup = formatMatchup(event);
  const date = formatEventDate(startsAt);
  const tag = buildTag({ event, game, isLive });
  const labelParts = [matchup, date, formatTimeOfDay(startsAt), location, tag.label];

  return (
    <SplitCard
      label={labelParts.filter(Boolean).join(', ')}
      action={<IconButton label={`Edit ${matchup}, ${date}`} icon="pencil" onPress={onEditPress} />}
      onPress={onPress}
    >
      <DateTile date={startsAt} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {matchup}
          </AppText>
          <Tag {...tag} />
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {[formatEventTime(startsAt), location].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </SplitCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
});
