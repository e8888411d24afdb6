import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A row of `options`, `{value, label, accessibleLabel?}`, as radio buttons or as tabs. */
export function PillGroup({ label, options, value, onChange, isTabList = false, style }) {
  const styles = useStyles();
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const roleProps = isTabList
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.label}
            aria-label={option.accessibleLabel ?? option.label}
            style={[styles.pill, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
            {...roleProps}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  group: { flexDirection: 'row', gap: SPACING.sm },
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
