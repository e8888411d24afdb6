import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';

/** Takes the props of bottom-tabs' `tabBar`. Each tab names its icon in the `iconName` option. */
export function TeamTabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <Icon name={descriptors[route.key].options.iconName} size={24} color={color} />
            <AppText variant="tag" color={color} numberOfLines={1}>
              {route.name}
            </AppText>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  underline: { width: 18, height: 3, borderRadius: RADIUS.round },
  selectedUnderline: { backgroundColor: colors.accent },
}));
