import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { SlideIn } from './SlideIn';

const DialogContext = createContext(null);

/**
 * Returns `showDialog({title, message, actions, cancelLabel})`. Each action is
 * `{label, variant?, onPress}`. Any button closes the dialog; so does Android's back button.
 */
export function useDialog() {
  return useContext(DialogContext);
}

function Dialog({ title, message, actions = [], cancelLabel = 'Cancel', onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleActionPress(action) {
    onClose();
    action.onPress();
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      <SlideIn role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          {actions.map(action => (
            <Button
              key={action.label}
              label={action.label}
              variant={action.variant}
              onPress={() => handleActionPress(action)}
            />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </ScrollView>
      </SlideIn>
    </View>
  );
}

// The dialog is an overlay and not a Modal, because iOS drops a Modal that opens while a sheet closes.
export function DialogProvider({ children }) {
  const styles = useStyles();
  const [dialog, setDialog] = useState(null);
  const closeDialog = useCallback(() => setDialog(null), []);
  const showDialog = useCallback(nextDialog => {
    Keyboard.dismiss();
    setDialog(nextDialog);
  }, []);

  return (
    <DialogContext value={showDialog}>
      <View collapsable={false} aria-hidden={dialog !== null} style={styles.app}>
        {children}
      </View>
      {dialog && <Dialog {...dialog} onClose={closeDialog} />}
    </DialogContext>
  );
}

const useStyles = createStylesHook(colors => ({
  app: { flex: 1 },
  backdrop: { justifyContent: 'flex-end', padding: SPACING.md, backgroundColor: colors.backdrop },
  dialog: {
    maxHeight: '92%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
