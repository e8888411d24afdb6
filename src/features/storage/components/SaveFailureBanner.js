import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../store/ServicesContext';
import { selectStorageStatus } from '../../../store/storageStatusSlice';
import { SPACING, createStylesHook } from '../../../theme/theme';

/** After a failed write, takes the top inset for a banner and moves `children` below it. */
export function SaveFailureBanner({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { persistence } = useServices();
  const { hasWriteFailed } = useSelector(selectStorageStatus);
  return (
    <>
      {hasWriteFailed && (
        <View style={[styles.banner, { paddingTop: insets.top + SPACING.xs }]}>
          <Icon name="content-save-alert" color="danger" />
          <AppText
            role="alert"
            variant="caption"
            maxFontSizeMultiplier={1.3}
            style={styles.message}
          >
            Changes aren’t saved yet. Free up some space.
          </AppText>
          <Button label="Retry" variant="outline" isSmall onPress={persistence.flushWrites} />
        </View>
      )}
      <SafeAreaInsetsContext value={hasWriteFailed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.dangerSubtle,
  },
  message: { flex: 1 },
}));
