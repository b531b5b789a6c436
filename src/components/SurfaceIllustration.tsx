import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { Backdrop } from './Backdrop';
import { SampleThumbnail } from './SampleThumbnail';

/** A sample on a wallpaper, shown until a surface has a template of its own. */
export function SurfaceIllustration(): ReactElement {
  return (
    <Backdrop name="dusk" aria-hidden style={styles.backdrop}>
      <SampleThumbnail sampleId="glance" style={styles.thumbnail} />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: SPACING.gutter },
  thumbnail: { height: 110 },
});
