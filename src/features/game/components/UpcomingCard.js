import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SlideIn } from '../../../components/SlideIn';
import { SPACING } from '../../../theme/theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { formatJersey } from '../../players/playerName';
import { formatBatterLabel } from '../gameText';
import { useBatterIntro } from '../useBatterIntro';

/** The On Deck or In The Hole card. */
export function UpcomingCard({ label, player, isCompact }) {
  const { text, isProblem } = useBatterIntro(player);
  // A photo covers the avatar's jersey number.
  const jerseySuffix =
    player.photoPath && player.jersey !== null ? ` · ${formatJersey(player)}` : '';

  return (
    <Card
      accessible
      aria-label={`${formatBatterLabel(label, player)}, ${text}`}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.label}>
        {label}
        {jerseySuffix}
      </AppText>
      <SlideIn key={player.id} offsetY={8} style={styles.row}>
        <PlayerAvatar player={player} size={isCompact ? 36 : 44} />
        <View style={styles.texts}>
          <AppText variant={isCompact ? 'bodyStrong' : 'title'} numberOfLines={1}>
            {player.firstName}
          </AppText>
          <AppText
            variant={isCompact ? 'tag' : 'caption'}
            color={isProblem ? 'danger' : 'textMuted'}
            allowFontScaling={!isCompact}
            numberOfLines={1}
          >
            {text}
          </AppText>
        </View>
      </SlideIn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 6, padding: SPACING.md, paddingRight: SPACING.sm },
  compactCard: { gap: 0, paddingVertical: 6 },
  label: { letterSpacing: 0.6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
