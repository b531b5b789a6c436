// The package's entry point imports React Native, which the command-line tools cannot load. This module does not.
export {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TileMode,
} from '@shopify/react-native-skia/lib/module/skia/types';
export type { Skia } from '@shopify/react-native-skia/lib/typescript/src/skia/types';
