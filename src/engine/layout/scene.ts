import type { TapRegion } from '../../types/frame';
import type { Box, WidgetSize } from '../../types/geometry';
import type { ExpressionError } from '../expression/expressionError';
import type { DrawCommand } from './drawCommand';

/** One visible layer, or one repetition of it. */
export interface LayerBox extends Box {
  readonly layerId: string;
  /** The indexes of the enclosing series, outermost first, from 1. */
  readonly seriesIndexes: readonly number[];
  /** The box that `anchor`, `x` and `y` refer to: the parent without its padding, or the design. */
  readonly parent: Box;
  /** True in a row or column, where `anchor` is ignored and `x`, `y` offset the layer from its slot. */
  readonly isInFlow: boolean;
  /** The evaluated properties. */
  readonly x: number;
  readonly y: number;
  readonly rotation: number;
  /** True if the text does not fit, even after shrinking, and ends in an ellipsis. */
  readonly isTextClipped: boolean;
  /** The layer list's subtitle: the shown text, `72 of 100`, `Rectangle`. */
  readonly summary: string;
}

export interface Diagnostic {
  /** Null for a variable of the template. */
  readonly layerId: string | null;
  /** A property path such as `props.text`, or `variables.NAME`. */
  readonly property: string;
  readonly error: ExpressionError;
}

export interface MissingAsset {
  /** A font and an icon set fall back to a default; a bitmap and an icon draw a placeholder. */
  readonly type: 'font' | 'bitmap' | 'iconSet' | 'icon';
  /** The font id, file name, icon set id or icon key. */
  readonly id: string;
  readonly layerId: string;
}

/** A template evaluated and laid out for one snapshot and size. Plain data. */
export interface Scene {
  readonly size: WidgetSize;
  /** The design's box in the widget. `matrix[0]` is the design-to-widget scale. */
  readonly design: Box;
  readonly commands: readonly DrawCommand[];
  /** In drawing order: a container precedes its children. */
  readonly boxes: readonly LayerBox[];
  readonly tapRegions: readonly TapRegion[];
  /** The visible text, for TalkBack. */
  readonly description: string;
  /** At most one per layer and property. */
  readonly diagnostics: readonly Diagnostic[];
  readonly missingAssets: readonly MissingAsset[];
  /** True if an asset has yet to be loaded, so that the scene is incomplete. Never true after `loadScene`. */
  readonly hasUnloadedAssets: boolean;
  /** The revision of each font and image that the scene uses, by asset key. */
  readonly assetRevisions: Readonly<Record<string, string>>;
}
