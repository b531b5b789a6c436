import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../constants/theme';
import { useAdBanner } from '../hooks/billing/useAdBanner';

interface AdBannerProps {
  /** `anchored` is the last child of a screen, above the navigation bar. `inline` follows the items of a list. */
  placement?: 'anchored' | 'inline';
}

/** Takes no space until an ad has loaded. */
export function AdBanner({ placement = 'anchored' }: AdBannerProps): ReactElement | null {
  const slot = useAdBanner();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.smallGap;
  const [hasAd, setHasAd] = useState(false);
  if (!slot) return null;

  const spacingStyle = placement === 'anchored' ? [styles.anchored, { paddingBottom }] : styles.inline;

  return (
    <View testID="ad-slot" style={hasAd && spacingStyle}>
      <View onLayout={event => setHasAd(event.nativeEvent.layout.height > 0)} style={styles.banner}>
        <slot.Banner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center' },
  anchored: { paddingTop: SPACING.smallGap, borderTopWidth: 1, borderColor: COLORS.divider },
  inline: { paddingTop: SPACING.section },
});
