import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { selectFinishedGame, selectTeam } from '../../records/recordSelectors';
import { gameDeleted } from '../../records/recordsSlice';
import { formatEventDate } from '../../schedule/eventText';
import { RecordSummary } from '../components/RecordSummary';
import { formatOpponent } from '../gameText';
import { getOutcome } from '../scoreboard';

const OUTCOME_HEADLINES = {
  won: { icon: 'trophy', title: 'That’s a win!' },
  lost: { icon: 'hand-clap', title: 'Good game' },
  tied: { icon: 'handshake', title: 'All tied up' },
};

function ScoreRow({ name, score }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${name} ${score}`} style={styles.scoreRow}>
      <AppText variant="heading" color="onAccent" numberOfLines={1} style={styles.teamName}>
        {name}
      </AppText>
      <AppText variant="hero" color="onAccent" isTabular allowFontScaling={false}>
        {score}
      </AppText>
    </View>
  );
}

export function GameResultScreen({ navigation, route }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const game = useSelector(state => selectFinishedGame(state, route.params.gameId));
  const team = useSelector(state => selectTeam(state, game?.teamId));

  function handleDeleteConfirm() {
    navigation.goBack();
    dispatch(gameDeleted({ gameId: game.id }));
  }

  if (!game) {
    return null;
  }
  const { icon, title } = OUTCOME_HEADLINES[getOutcome(game)];

  return (
    <Screen>
      <ScreenHeader
        label={formatEventDate(game.startedAt)}
        title="Final score"
        right={
          <DeleteButton
            label="Delete result"
            name="this result"
            message="It comes off the team’s record. It can’t be undone."
            onConfirm={handleDeleteConfirm}
          />
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.headline}>
          <Badge icon={icon} size={72} />
          <AppText role="heading" variant="display" isCentered>
            {title}
          </AppText>
        </View>
        <View style={styles.scoreCard}>
          <AppText variant="label" color="onAccent">
            {game.home ? 'Home game' : 'Away game'}
          </AppText>
          <ScoreRow name={team.name} score={game.usScore} />
          <View style={styles.divider} />
          <ScoreRow name={formatOpponent(game)} score={game.themScore} />
        </View>
        <RecordSummary teamId={team.id} />
      </ScrollView>
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  headline: { alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
  scoreCard: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accent,
  },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  teamName: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.onAccentSubtle },
}));
