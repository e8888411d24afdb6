import { ScrollView } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function OptionRow({ label, icon, isSelected = false, isDestructive = false, onPress }) {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon name="check" color="accentText" />}
    </Touchable>
  );
}

/**
 * A sheet of `options`: `{label, onPress, icon?, isSelected?, isDestructive?}`. The caller closes
 * it, because iOS cannot present a camera or picker while a Modal is being dismissed.
 */
export function OptionSheet({ options, ...sheetProps }) {
  const styles = useStyles();
  return (
    <BottomSheet {...sheetProps}>
      <ScrollView contentContainerStyle={styles.list}>
        {options.map(option => (
          <OptionRow key={option.label} {...option} />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { paddingHorizontal: SPACING.sm },
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.accentSubtle },
  label: { flex: 1 },
}));
