import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';

/** A modal panel as tall as its content. Content that can overflow supplies its own list. */
export function BottomSheet({ isVisible, title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A Modal is outside the app's gesture root on Android. */}
      <GestureHandlerRootView style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.dismissArea} onPress={onClose} />
        <SlideIn offsetY={64} style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {children}
        </SlideIn>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
}));
