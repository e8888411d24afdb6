import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SlideIn } from '../../../components/SlideIn';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { clampNumber } from '../../../utils/clampNumber';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { getBattingPlayerIds } from '../battingOrder';
import { formatBatterLabel } from '../gameText';
import { IntroProgress } from './IntroProgress';

const MIN_TALL_CARD_HEIGHT = 264;
const TALL_SIZES = { avatarSize: 88, jerseyFontSize: 64, maxNameFontSize: 44 };
const SHORT_SIZES = { avatarSize: 64, jerseyFontSize: 32, maxNameFontSize: 32 };
const MIN_NAME_FONT_SIZE = 20;

// The mean advance width of Outfit ExtraBold's letters, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;

// The screen's margins, the card's padding, and the gap beside the avatar.
const NAME_HORIZONTAL_INSET = 5 * SPACING.lg;

function buildFontStyle(fontSize, lineHeightRatio) {
  return {
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    letterSpacing: -fontSize / 60,
  };
}

function BatterName({ player, width, maxFontSize }) {
  const characterCount = Math.max(player.firstName.length, player.lastName?.length ?? 0);
  const fittingFontSize = Math.floor(width / (characterCount * CHARACTER_WIDTH_RATIO));
  const fontSize = clampNumber(fittingFontSize, MIN_NAME_FONT_SIZE, maxFontSize);
  const textProps = {
    variant: 'hero',
    color: 'onAccent',
    allowFontScaling: false,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.7,
    style: buildFontStyle(fontSize, 1.14),
  };
  return (
    <View style={{ width }}>
      <AppText {...textProps} numberOfLines={fittingFontSize < MIN_NAME_FONT_SIZE ? 2 : 1}>
        {player.firstName}
      </AppText>
      {player.lastName ? (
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
  const [isTall, setIsTall] = useState(!isCompact);
  const { avatarSize, jerseyFontSize, maxNameFontSize } = isTall ? TALL_SIZES : SHORT_SIZES;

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
    <View
      style={styles.card}
      onLayout={event => setIsTall(event.nativeEvent.layout.height >= MIN_TALL_CARD_HEIGHT)}
    >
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
        style={[styles.batter, isTall && styles.tallBatter]}
      >
        <PlayerAvatar player={player} size={avatarSize} showsInitials isOnAccent />
        <BatterName
          player={player}
          width={windowWidth - NAME_HORIZONTAL_INSET - avatarSize}
          maxFontSize={maxNameFontSize}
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
