import type { Action } from './action';
import type { TemplateVariable } from './templateVariable';

/** Source in the expression language. */
export type TextField = string;
/** `#RRGGBB`, `#AARRGGBB`, or source that evaluates to either. */
export type ColorField = string;
export type NumberField = number | string;
export type BooleanField = boolean | string;

export type Anchor =
  'topLeft' | 'top' | 'topRight' | 'left' | 'center' | 'right' | 'bottomLeft' | 'bottom' | 'bottomRight';

/** `baseline` aligns text in a row; in a column it equals `start`. */
export type Alignment = 'start' | 'center' | 'end' | 'baseline';
export type IconMode = 'static' | 'weather' | 'battery' | 'moon';

export interface Gradient {
  readonly startColor: ColorField;
  readonly endColor: ColorField;
  /** Direction from start to end, in degrees clockwise from 12 o'clock. */
  readonly angle: NumberField;
}

export interface Shadow {
  readonly color: ColorField;
  readonly blur: NumberField;
  readonly x: NumberField;
  readonly y: NumberField;
}

/**
 * Lengths are in design dp: the template's own coordinates, before it is scaled to a widget. Angles are in degrees
 * clockwise from 12 o'clock.
 */
interface LayerBase<Kind extends string, Props> {
  /** Unique within the template. */
  readonly id: string;
  readonly kind: Kind;
  /** Empty if the user has not named the layer. */
  readonly name: string;
  /** Equals the layer's index among its siblings after parsing. A higher order draws later. */
  readonly order: number;
  readonly x: NumberField;
  readonly y: NumberField;
  readonly anchor: Anchor;
  readonly rotation: NumberField;
  readonly color: ColorField;
  /** 0 to 1. */
  readonly opacity: NumberField;
  /** Empty means always visible. */
  readonly visibleExpr: string;
  /** The layer list's visibility toggle, which leaves `visibleExpr` intact. */
  readonly isHidden: boolean;
  readonly tapAction: Action | null;
  readonly props: Props;
}

interface PaintEffects {
  /** Replaces `color` when set. */
  readonly gradient: Gradient | null;
  readonly shadow: Shadow | null;
}

interface VariableDeclarations {
  /** Variables visible to the descendants. A series evaluates them once per index. */
  readonly variables: readonly TemplateVariable[];
}

export interface TextProps {
  readonly text: TextField;
  /** A font id. */
  readonly font: TextField;
  /** 100 to 900. */
  readonly weight: NumberField;
  readonly size: NumberField;
  /** 0 fits the content. */
  readonly width: NumberField;
  readonly alignment: 'left' | 'center' | 'right';
  /** 0 is unlimited. */
  readonly maxLines: NumberField;
  readonly overflow: 'ellipsis' | 'shrink';
  readonly letterSpacing: NumberField;
  /** Multiple of `size`. */
  readonly lineHeight: NumberField;
  readonly textCase: 'none' | 'upper' | 'lower' | 'title';
}

export interface ShapeProps {
  readonly type: 'rectangle' | 'ellipse' | 'arc' | 'triangle' | 'line';
  readonly width: NumberField;
  readonly height: NumberField;
  readonly cornerRadius: NumberField;
  readonly strokeWidth: NumberField;
  readonly strokeColor: ColorField;
  readonly startAngle: NumberField;
  readonly sweepAngle: NumberField;
}

export interface BitmapProps {
  /** File name in the bitmap directory. A stored bitmap is never modified. */
  readonly file: TextField;
  readonly width: NumberField;
  readonly height: NumberField;
  readonly fit: 'cover' | 'contain';
  readonly cornerRadius: NumberField;
}

export interface IconProps {
  /** An icon set id. */
  readonly set: TextField;
  readonly mode: IconMode;
  /** An icon name, weather code, battery percentage or moon phase, by `mode`. */
  readonly binding: TextField;
  readonly size: NumberField;
  readonly isNight: BooleanField;
}

export interface ProgressProps {
  readonly style: 'linear' | 'arc' | 'segments';
  readonly min: NumberField;
  readonly max: NumberField;
  readonly value: NumberField;
  readonly width: NumberField;
  readonly height: NumberField;
  readonly thickness: NumberField;
  readonly trackColor: ColorField;
  readonly startAngle: NumberField;
  readonly sweepAngle: NumberField;
  readonly segmentCount: NumberField;
  readonly isRounded: BooleanField;
}

export interface GroupProps {
  readonly children: readonly Layer[];
  readonly layout: 'overlay' | 'row' | 'column';
  readonly gap: NumberField;
  readonly padding: NumberField;
  /** Cross-axis alignment in a row or column. */
  readonly alignment: Alignment;
  /** 0 fits the content. */
  readonly width: NumberField;
  /** 0 fits the content. */
  readonly height: NumberField;
  readonly isClipped: BooleanField;
}

export interface SeriesProps extends GroupProps {
  readonly count: NumberField;
  readonly indexName: string;
}

export type TextLayer = LayerBase<'text', TextProps> & PaintEffects;
export type ShapeLayer = LayerBase<'shape', ShapeProps> & PaintEffects;
export type BitmapLayer = LayerBase<'bitmap', BitmapProps>;
export type IconLayer = LayerBase<'icon', IconProps>;
export type ProgressLayer = LayerBase<'progress', ProgressProps> & PaintEffects;
export type GroupLayer = LayerBase<'group', GroupProps> & VariableDeclarations;
export type SeriesLayer = LayerBase<'series', SeriesProps> & VariableDeclarations;

export type ContainerLayer = GroupLayer | SeriesLayer;
export type Layer = TextLayer | ShapeLayer | BitmapLayer | IconLayer | ProgressLayer | ContainerLayer;
export type LayerKind = Layer['kind'];
