import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SlideIn } from '../../../components/SlideIn';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { clampNumber } from '../../../utils/clampNumber';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { getBattingPlayerIds } from '../battingOrder';
import { formatBatterLabel } from '../gameText';
import { estimateNameWidthEm } from '../nameWidth';
import { IntroProgress } from './IntroProgress';

// The card uses the first of these that its height allows.
const CARD_SIZES = [
  { minHeight: 264, avatarSize: 88, jerseyFontSize: 64, nameFontSize: 44, isSingleLine: false },
  { minHeight: 176, avatarSize: 64, jerseyFontSize: 32, nameFontSize: 32, isSingleLine: false },
  { minHeight: 0, avatarSize: 34, jerseyFontSize: 24, nameFontSize: 28, isSingleLine: true },
];
const MIN_NAME_FONT_SIZE = 20;

// The screen's margins, the card's padding, and the gap beside the avatar.
const NAME_HORIZONTAL_INSET = 5 * SPACING.lg;

function buildFontStyle(fontSize, lineHeightRatio) {
  return {
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    letterSpacing: -fontSize / 60,
  };
}

function BatterName({ player, width, maxFontSize, isSingleLine }) {
  const widthEm = Math.max(...[player.firstName, player.lastName ?? ''].map(estimateNameWidthEm));
  const fittingFontSize = Math.floor(width / widthEm);
  const fontSize = clampNumber(fittingFontSize, MIN_NAME_FONT_SIZE, maxFontSize);
  const textProps = {
    variant: 'hero',
    color: 'onAccent',
    allowFontScaling: false,
    style: buildFontStyle(fontSize, 1.14),
  };
  const wrapsFirstName = !isSingleLine && fittingFontSize < MIN_NAME_FONT_SIZE;
  return (
    <View style={{ width }}>
      <AppText {...textProps} numberOfLines={wrapsFirstName ? 2 : 1}>
        {player.firstName}
      </AppText>
      {player.lastName && !isSingleLine ? (
        <AppText {...textProps} numberOfLines={1}>
          {player.lastName}
        </AppText>
      ) : null}
    </View>
  );
}

function JerseyNumber({ jersey, fontSize }) {
  const styles = useStyles();
  const textProps = { variant: 'hero', color: 'onAccent', allowFontScaling: false };
  return (
    <View aria-hidden style={styles.jersey}>
      <AppText {...textProps} style={buildFontStyle(fontSize / 2, 1.5)}>
        #
      </AppText>
      <AppText {...textProps} style={buildFontStyle(fontSize, 1.05)}>
        {jersey}
      </AppText>
    </View>
  );
}

/** Takes the height that the rest of Game Mode leaves. `player` is null when nobody is batting. */
export function AtBatCard({ label, game, player, isCompact }) {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const [sizes, setSizes] = useState(CARD_SIZES[isCompact ? 1 : 0]);
  const { avatarSize, jerseyFontSize, nameFontSize, isSingleLine } = sizes;

  function handleLayout({ nativeEvent: { layout } }) {
    setSizes(CARD_SIZES.find(({ minHeight }) => layout.height >= minHeight));
  }

  if (!player) {
    return (
      <View style={[styles.card, styles.emptyCard]}>
        <AppText variant="display" color="onAccent" isCentered>
          Nobody’s up
        </AppText>
        <AppText color="onAccent" isCentered>
          Open Lineup to add a player.
        </AppText>
      </View>
    );
  }

  const battingPlayerIds = getBattingPlayerIds(game);
  return (
    <View style={styles.card} onLayout={handleLayout}>
      <View style={styles.topRow}>
        <AppText variant="label" color="onAccent">
          {label} · {battingPlayerIds.indexOf(player.id) + 1} of {battingPlayerIds.length}
        </AppText>
        {player.jersey !== null && (
          <JerseyNumber jersey={player.jersey} fontSize={jerseyFontSize} />
        )}
      </View>
      <SlideIn
        key={player.id}
        offsetY={24}
        accessible
        aria-label={formatBatterLabel(label, player)}
        style={[styles.batter, sizes === CARD_SIZES[0] && styles.tallBatter]}
      >
        <PlayerAvatar player={player} size={avatarSize} showsInitials isOnAccent />
        <BatterName
          player={player}
          width={windowWidth - NAME_HORIZONTAL_INSET - avatarSize}
          maxFontSize={nameFontSize}
          isSingleLine={isSingleLine}
        />
      </SlideIn>
      <IntroProgress player={player} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flex: 1,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accent,
  },
  emptyCard: { justifyContent: 'center', gap: SPACING.xs },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  jersey: { flexDirection: 'row', alignItems: 'flex-start', marginTop: -SPACING.xs },
  batter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  tallBatter: { paddingBottom: SPACING.xl },
}));
