import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { useIsPreviewActive, usePreviewCommands, usePreviewState } from '../../../hooks/editor/usePreviewState';
import type { Snapshot } from '../../../types/snapshot';
import { describePreview } from './describePreview';

/** The part of the touch target that lies over the canvas's top margin. */
const OVERLAP_DP = 10;
export const PREVIEW_BAR_HEIGHT_DP = SIZES.touchTarget - OVERLAP_DP;

interface PreviewBarProps {
  /** The canvas's snapshot. */
  snapshot: Snapshot;
}

/** Says whether the canvas shows live values. During a preview, the whole bar is the button that ends it. */
export const PreviewBar = memo(function PreviewBar({ snapshot }: PreviewBarProps): ReactElement {
  const description = describePreview(usePreviewState(), snapshot);
  const isActive = useIsPreviewActive();
  const { endPreview } = usePreviewCommands();

  if (!isActive) {
    return (
      <View style={styles.bar}>
        <View style={[styles.body, styles.liveBody]}>
          <Icon name="circle" size={8} color="accent" />
          <AppText variant="caption" style={styles.text}>
            Live
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={`Preview: ${description}. Back to live`}
      onPress={endPreview}
      style={styles.bar}
    >
      {({ pressed }) => (
        <View style={[styles.body, styles.previewBody, pressed && styles.pressed]}>
          <Icon name="clock-fast" size={16} color="textOnAccent" />
          <AppText variant="caption" color="textOnAccent" numberOfLines={1} style={styles.description}>
            Preview: {description}
          </AppText>
          <AppText variant="caption" color="textOnAccent" style={styles.action}>
            Back to live
          </AppText>
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginBottom: -OVERLAP_DP,
    paddingHorizontal: 12,
  },
  body: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: 12,
    borderRadius: RADII.chip,
  },
  liveBody: { alignSelf: 'flex-start', backgroundColor: COLORS.overlay },
  previewBody: { backgroundColor: COLORS.liveValue },
  pressed: { opacity: 0.8 },
  text: { fontWeight: '500' },
  description: { flex: 1 },
  action: { fontWeight: '700' },
});
