import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { selectToast, toastHidden } from '../store/toastSlice';
import { SPACING } from '../theme/theme';
import { Notice } from './Notice';
import { SlideIn } from './SlideIn';

const TOAST_DURATION_MS = 4000;

/** Shows the latest `toastShown` notice above every screen, without blocking touches. */
export function Toast() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message ?? ''}`);
    const timeoutId = setTimeout(() => dispatch(toastHidden()), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <SlideIn offsetY={-16} style={[styles.toast, { top: insets.top + SPACING.xs }]}>
      <Notice title={toast.title} message={toast.message} />
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
});
