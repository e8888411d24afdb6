import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { acceptPress } from './pressGuard';

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({
  role = 'button',
  disabled = false,
  style,
  onPress,
  ...pressableProps
}) {
  const controlId = useId();

  function handlePress(event) {
    if (acceptPress(controlId, event?.nativeEvent)) {
      onPress(event);
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={onPress && handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
