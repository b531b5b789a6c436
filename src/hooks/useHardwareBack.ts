import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useStableCallback } from './useStableCallback';

/**
 * While `isEnabled` and the screen is not covered, Back calls `onBack` instead of leaving the screen. The handler
 * enabled last runs first. A `Sheet` does not need this.
 */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useStableCallback(onBack);
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused, handleBack]);
}
