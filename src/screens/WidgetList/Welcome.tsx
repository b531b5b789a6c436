import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Backdrop } from '../../components/Backdrop';
import { Button } from '../../components/Button';
import { SampleThumbnail } from '../../components/SampleThumbnail';
import { StepList } from '../../components/StepList';
import { PLACEMENT_STEPS } from '../../constants/placementSteps';
import { RADII, SPACING } from '../../constants/theme';

/** On a shorter screen, the row of small samples would push the button behind the toolbar. */
const MIN_FULL_COLLAGE_HEIGHT_DP = 720;
const SMALL_SAMPLE_IDS = ['battery-ring', 'analog-clock', 'countdown'];

interface WelcomeProps {
  onBrowse: () => void;
}

export function Welcome({ onBrowse }: WelcomeProps): ReactElement {
  const hasSmallSamples = useSafeAreaFrame().height >= MIN_FULL_COLLAGE_HEIGHT_DP;

  return (
    <View style={styles.welcome}>
      <Backdrop aria-hidden style={styles.backdrop}>
        <View style={styles.collage}>
          <SampleThumbnail sampleId="glance" style={styles.wideSample} />
          {hasSmallSamples && (
            <View style={styles.sampleRow}>
              {SMALL_SAMPLE_IDS.map(sampleId => (
                <SampleThumbnail key={sampleId} sampleId={sampleId} style={styles.smallSample} />
              ))}
            </View>
          )}
        </View>
      </Backdrop>
      <AppText role="heading" variant="heading">
        {'Make your home\nscreen yours'}
      </AppText>
      <StepList steps={PLACEMENT_STEPS} />
      <Button label="Browse designs" variant="secondary" onPress={onBrowse} />
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: SPACING.section },
  backdrop: { alignItems: 'center', paddingVertical: '8%', borderRadius: RADII.sheet },
  collage: { width: '74%', maxWidth: 320, gap: SPACING.gap },
  wideSample: { aspectRatio: 360 / 170 },
  sampleRow: { flexDirection: 'row', gap: SPACING.gap },
  smallSample: { flex: 1, aspectRatio: 1 },
});
