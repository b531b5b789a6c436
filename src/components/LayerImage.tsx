import { memo, useMemo } from 'react';
import { Image, View } from 'react-native';
import { createBlankTemplate } from '../engine/template/createBlankTemplate';
import { useTemplateImage } from '../hooks/templates/useTemplateImage';
import type { Layer } from '../types/layer';

interface LayerImageProps {
  /** Drawn again whenever its identity changes. */
  layer: Layer;
  widthDp: number;
  heightDp: number;
}

/** One layer as the renderer draws it. Fonts and icon sets exist only there, so a native view cannot show them. */
export const LayerImage = memo(function LayerImage({ layer, widthDp, heightDp }: LayerImageProps) {
  const template = useMemo(
    () => ({ ...createBlankTemplate(layer.id, { widthDp, heightDp }, 0), layers: [layer] }),
    [layer, widthDp, heightDp],
  );
  const image = useTemplateImage(template, { size: template, displayWidthDp: widthDp, allowsExampleData: false });
  const size = { width: widthDp, height: heightDp };

  return (
    <View aria-hidden style={size}>
      {image !== null && image !== 'failed' && <Image source={{ uri: image.uri }} fadeDuration={0} style={size} />}
    </View>
  );
});
