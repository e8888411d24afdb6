import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

// Multiplying by the golden angle gives consecutive IDs distant hues.
const GOLDEN_ANGLE_DEGREES = 137;

function calculateHue(seed) {
  return [...seed].reduce(
    (hue, character) => ((hue + character.charCodeAt(0)) * GOLDEN_ANGLE_DEGREES) % 360,
    0,
  );
}

/** A cover for a song that has no artwork. The same `seed` always gives the same colors. */
export function DrawnArtwork({ seed, size }) {
  const gradientId = useId();
  const hue = calculateHue(seed);

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={`hsl(${hue}, 70%, 50%)`} />
          <Stop offset="1" stopColor={`hsl(${(hue + 50) % 360}, 62%, 22%)`} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      <Circle cx="70" cy="30" r="22" fill={`hsl(${(hue + 40) % 360}, 90%, 68%)`} />
    </Svg>
  );
}
