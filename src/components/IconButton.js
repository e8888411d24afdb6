import { MIN_TOUCH_SIZE, RADIUS, createStylesHook } from '../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is its accessible name. */
export function IconButton({ label, icon, isAccent = false, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isAccent && styles.accent, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={isAccent ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceRaised,
  },
  accent: { backgroundColor: colors.accent },
}));
