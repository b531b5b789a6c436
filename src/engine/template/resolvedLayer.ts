import type {
  Anchor,
  BitmapProps,
  BooleanField,
  IconProps,
  NumberField,
  ProgressProps,
  SeriesProps,
  ShapeProps,
  TextProps,
} from '../../types/layer';
import type { Diagnostic } from '../layout/scene';
import type { CompiledLayer } from './compileTemplate';

type Resolve<Props> = {
  readonly [Key in keyof Props]: NumberField extends Props[Key]
    ? number
    : BooleanField extends Props[Key]
      ? boolean
      : Props[Key];
};

/** Colours are `#AARRGGBB`. The gradient and shadow values may be read only if the layer has the effect. */
export interface CommonValues {
  readonly visibleExpr: boolean;
  readonly x: number;
  readonly y: number;
  readonly anchor: Anchor;
  readonly rotation: number;
  readonly color: string;
  readonly opacity: number;
  readonly 'gradient.startColor': string;
  readonly 'gradient.endColor': string;
  readonly 'gradient.angle': number;
  readonly 'shadow.color': string;
  readonly 'shadow.blur': number;
  readonly 'shadow.x': number;
  readonly 'shadow.y': number;
}

type ProgressRangeKey = 'min' | 'max' | 'value';

export type TextValues = CommonValues & Resolve<TextProps>;
export type ShapeValues = CommonValues & Resolve<ShapeProps>;
export type BitmapValues = CommonValues & Resolve<BitmapProps>;
export type IconValues = CommonValues & Resolve<IconProps>;
export type ProgressValues = CommonValues &
  Resolve<Omit<ProgressProps, ProgressRangeKey>> &
  Readonly<Record<ProgressRangeKey, number | null>>;
/** Only a series has `count`. */
export type ContainerValues = CommonValues & Resolve<Omit<SeriesProps, 'children'>>;

/** One layer, or one repetition of it, with its fields evaluated. It keeps its identity while nothing in it changes. */
export interface ResolvedLayer {
  readonly compiled: CompiledLayer;
  /** Of the type for the layer's kind. A field with an error has its default, or `ERR` if it is the shown text. */
  readonly values: CommonValues;
  readonly diagnostics: readonly Diagnostic[];
  /** True if a field other than the shown text has an error, so that `ERR` is drawn in the layer's place. */
  readonly hasFailed: boolean;
  readonly isWeatherStale: boolean;
  /** The children of every repetition, in order. Empty if the layer is invisible or has failed. */
  readonly children: readonly ResolvedLayer[];
}
