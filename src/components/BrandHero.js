import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import mark from '../assets/icon/mark.json';
import { RADIUS, createStylesHook, useTheme } from '../theme/theme';

const MAX_TILE_SIZE = 140;
const MARK_SCALE = 0.84;
const RINGS = [
  { scale: 4, opacity: { dark: 0.045, light: 0.08 } },
  { scale: 3, opacity: { dark: 0.06, light: 0.12 } },
  { scale: 2, opacity: { dark: 0.11, light: 0.2 } },
];

/** Fills the free height with the app's mark. Its rings extend behind the neighboring content. */
export function BrandHero() {
  const styles = useStyles();
  const { name: themeName, colors } = useTheme();
  const [tileSize, setTileSize] = useState(MAX_TILE_SIZE);

  function handleLayout(event) {
    setTileSize(Math.min(Math.round(event.nativeEvent.layout.height * 0.55), MAX_TILE_SIZE));
  }

  return (
    <View aria-hidden style={styles.hero} onLayout={handleLayout}>
      {RINGS.map(({ scale, opacity }) => (
        <View
          key={scale}
          style={[
            styles.shape,
            { width: tileSize * scale, height: tileSize * scale, opacity: opacity[themeName] },
          ]}
        />
      ))}
      <View
        style={[styles.shape, { width: tileSize, height: tileSize, borderRadius: tileSize * 0.28 }]}
      >
        <Svg width={tileSize * MARK_SCALE} height={tileSize * MARK_SCALE} viewBox={mark.viewBox}>
          {mark.paths.map(path => (
            <Path key={path} d={path} fill={colors.onAccent} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  hero: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  shape: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
