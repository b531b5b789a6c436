import { memo, useState } from 'react';
import { Image, StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, MAX_FONT_SCALES } from '../constants/theme';
import { useTemplateImage } from '../hooks/templates/useTemplateImage';
import type { WidgetSize } from '../types/geometry';
import type { Template } from '../types/template';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TemplateThumbnailProps {
  template: Template;
  /** Defaults to the template's own size. */
  size?: WidgetSize;
  /** `marked` and `unmarked` replace unavailable data with example values; `marked` adds a badge when it does. */
  exampleData?: 'none' | 'marked' | 'unmarked';
  /** Must give the thumbnail a size. The widget is centred in it, and never enlarged. */
  style?: StyleProp<ViewStyle>;
}

export const TemplateThumbnail = memo(function TemplateThumbnail({
  template,
  size = template,
  exampleData = 'none',
  style,
}: TemplateThumbnailProps) {
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const scale = Math.min(1, bounds.width / size.widthDp, bounds.height / size.heightDp);
  const displaySize = { width: Math.round(size.widthDp * scale), height: Math.round(size.heightDp * scale) };
  const image = useTemplateImage(template, {
    size,
    displayWidthDp: displaySize.width,
    allowsExampleData: exampleData !== 'none',
  });

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A covered screen may report no size; its image is kept.
    if (layout.width > 0) setBounds(layout);
  };

  return (
    <View testID="thumbnail" onLayout={handleLayout} style={[styles.thumbnail, style]}>
      {image === null && <View style={[styles.skeleton, displaySize]} />}
      {image === 'failed' && <Icon name="image-broken-variant" size={32} color="textSecondary" />}
      {image !== null && image !== 'failed' && (
        <View style={displaySize}>
          <Image source={{ uri: image.uri }} alt={image.description} fadeDuration={0} style={displaySize} />
          {image.hasExampleData && exampleData === 'marked' && (
            <AppText variant="small" maxFontSizeMultiplier={MAX_FONT_SCALES.singleLine} style={styles.badge}>
              Example
            </AppText>
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
  skeleton: { borderRadius: 20, backgroundColor: COLORS.pressed },
  badge: {
    position: 'absolute',
    top: -11,
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: COLORS.overlay,
  },
});
