import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import dawnImage from '../assets/images/backdrop-dawn.png';
import duskImage from '../assets/images/backdrop-dusk.png';
import forestImage from '../assets/images/backdrop-forest.png';

const BACKDROP_IMAGES = { forest: forestImage, dusk: duskImage, dawn: dawnImage };

export type BackdropName = keyof typeof BACKDROP_IMAGES;

interface BackdropProps extends ViewProps {
  /** `forest` and `dusk` are dark; `dawn` is light. */
  name?: BackdropName;
}

/** A wallpaper behind a widget preview. */
export function Backdrop({ name = 'forest', style, children, ...viewProps }: BackdropProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.backdrop, style]}>
      <Image source={BACKDROP_IMAGES[name]} resizeMode="stretch" fadeDuration={0} aria-hidden style={styles.image} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
  image: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, width: 'auto', height: 'auto' },
});
