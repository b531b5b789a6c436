import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { ToastContext, type ShowToast, type ToastAction } from '../hooks/useToast';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

const TOAST_DURATION_MS = 5000;

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<{ message: string; action?: ToastAction } | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => setToast({ message, action }), []);
  const bottom = useBottomPadding({ hasToolbar: true }) - SPACING.gap;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const handleActionPress = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={showToast}>
      {children}
      <View aria-live="polite" style={[styles.container, { bottom }]}>
        {toast && (
          <View role="alert" style={[styles.toast, !toast.action && styles.passive]}>
            <AppText color="textOnToast" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <ScalePressable onPress={handleActionPress} style={styles.action}>
                <AppText variant="label" color="accentOnToast">
                  {toast.action.label}
                </AppText>
              </ScalePressable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.dialog,
    backgroundColor: COLORS.toast,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: SPACING.gap },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: 16 },
});
