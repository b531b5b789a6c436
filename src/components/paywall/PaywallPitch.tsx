import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Backdrop } from '../Backdrop';
import { Icon, type IconName } from '../Icon';
import { SampleThumbnail } from '../SampleThumbnail';

const SAMPLE_IDS = ['moon-phase', 'countdown', 'morning'];

/** Below this screen height, the full layout would push the buttons out of view. */
const MIN_FULL_LAYOUT_HEIGHT_DP = 760;

const BENEFITS: readonly { icon: IconName; label: string }[] = [
  { icon: 'gesture-tap', label: 'Tap actions on any layer' },
  { icon: 'lock-outline', label: 'Lock a finished widget' },
  { icon: 'swap-vertical', label: 'Import and export designs' },
  { icon: 'palette-outline', label: 'Theme packages and Lawnchair' },
  { icon: 'advertisements-off', label: 'No ads' },
];

interface PaywallPitchProps {
  /** False leaves room for a notice. */
  hasCollage: boolean;
}

export function PaywallPitch({ hasCollage }: PaywallPitchProps): ReactElement {
  const isCompact = useSafeAreaFrame().height < MIN_FULL_LAYOUT_HEIGHT_DP;

  return (
    <>
      {hasCollage && (
        <Backdrop name="dusk" aria-hidden style={[styles.collage, isCompact && styles.compactCollage]}>
          {SAMPLE_IDS.map(sampleId => (
            <SampleThumbnail
              key={sampleId}
              sampleId={sampleId}
              style={isCompact ? styles.compactSample : styles.sample}
            />
          ))}
        </Backdrop>
      )}
      <View>
        <AppText role="heading" variant="heading">
          Inlay Pro
        </AppText>
        <AppText color="textSecondary">Pay once. Keep it for good.</AppText>
      </View>
      <View style={isCompact ? styles.compactBenefits : styles.benefits}>
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <Icon name={icon} size={22} color="accent" />
            <AppText style={styles.benefitLabel}>{label}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  collage: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: 16,
    borderRadius: RADII.card,
  },
  compactCollage: { padding: SPACING.gap },
  sample: { flex: 1, maxWidth: 92, aspectRatio: 1 },
  compactSample: { flex: 1, maxWidth: 80, aspectRatio: 1 },
  benefits: { gap: 15, paddingVertical: SPACING.smallGap },
  compactBenefits: { gap: SPACING.smallGap },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardPadding },
  benefitLabel: { flex: 1 },
});
