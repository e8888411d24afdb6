import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { MaxFontScaleContext } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../store/ServicesContext';
import { SPACING } from '../../../theme/theme';
import { SPORTS } from '../../sports/sports';
import { AtBatCard } from '../components/AtBatCard';
import { GameHeader } from '../components/GameHeader';
import { GameToolbar } from '../components/GameToolbar';
import { Scoreboard } from '../components/Scoreboard';
import { TransportBar } from '../components/TransportBar';
import { UpcomingCard } from '../components/UpcomingCard';
import {
  selectCurrentBatter,
  selectOpenedGame,
  selectOpenedTeam,
  selectUpcomingBatters,
} from '../gameSelectors';

const MIN_REGULAR_LAYOUT_HEIGHT = 700;

// The screen does not scroll, so larger text would push the transport buttons off it.
const MAX_FONT_SCALE = 1.3;

function GameLayout({ game, team }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const batter = useSelector(selectCurrentBatter);
  const [onDeck, inTheHole] = useSelector(selectUpcomingBatters);
  const [atBatLabel, onDeckLabel, inTheHoleLabel] = SPORTS[team.sport].cardLabels;
  const isCompact = height - insets.top - insets.bottom < MIN_REGULAR_LAYOUT_HEIGHT;

  return (
    <View style={styles.layout}>
      <GameHeader game={game} team={team} />
      <Scoreboard game={game} team={team} isCompact={isCompact} />
      <AtBatCard label={atBatLabel} game={game} player={batter} isCompact={isCompact} />
      {batter && (
        <View style={styles.upcoming}>
          <UpcomingCard label={onDeckLabel} player={onDeck} isCompact={isCompact} />
          <UpcomingCard label={inTheHoleLabel} player={inTheHole} isCompact={isCompact} />
        </View>
      )}
      <GameToolbar team={team} />
      <TransportBar isCompact={isCompact} />
    </View>
  );
}

export function GameModeScreen({ navigation }) {
  const { keepAwake } = useServices();
  const game = useSelector(selectOpenedGame);
  const team = useSelector(selectOpenedTeam);
  const hasGame = game !== null;

  useFocusEffect(
    useCallback(() => {
      if (!hasGame) {
        navigation.popToTop();
        return undefined;
      }
      keepAwake.setKeepAwake(true);
      return () => keepAwake.setKeepAwake(false);
    }, [hasGame, keepAwake, navigation]),
  );

  return (
    <Screen>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {hasGame && <GameLayout game={game} team={team} />}
      </MaxFontScaleContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  upcoming: { flexDirection: 'row', gap: SPACING.sm },
});
