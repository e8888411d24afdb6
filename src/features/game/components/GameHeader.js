import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { BackButton } from '../../../components/ScreenHeader';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { endGame } from '../gameCommands';
import { formatMatchup, formatScoreLine } from '../gameText';

export function GameHeader({ game, team }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showDialog = useDialog();

  function handleEndConfirm() {
    const gameId = dispatch(endGame(team.id));
    navigation.replace('GameResult', { gameId });
  }

  function handleEndPress() {
    showDialog({
      title: 'End the game?',
      message: `The final score will be ${formatScoreLine(game)}.`,
      actions: [{ label: 'End and save score', onPress: handleEndConfirm }],
      cancelLabel: 'Keep playing',
    });
  }

  return (
    <View style={styles.header}>
      <BackButton label="Leave Game Mode" icon="chevron-down" />
      <View style={styles.titles}>
        <View style={styles.status}>
          <View style={styles.liveDot} />
          <AppText variant="label" color="danger">
            Live
          </AppText>
          <AppText variant="label" color="accentText">
            · {game.home ? 'Home' : 'Away'}
          </AppText>
        </View>
        <AppText role="heading" variant="title" isCentered numberOfLines={1}>
          {game.opponent ? formatMatchup(game) : team.name}
        </AppText>
      </View>
      <Button label="End Game" variant="outline" isSmall onPress={handleEndPress} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  liveDot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.danger },
}));
