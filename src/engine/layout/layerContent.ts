import type { IconSet } from '../../types/assets';
import type { Point } from '../../types/geometry';
import type { ResolvedLayer } from '../template/resolvedLayer';
import type { Figure, TextBlock, TextFigure } from './drawCommand';
import type { MissingAsset } from './scene';

/** Ignores `maxLines`. Lengths are in em. */
export interface TextMetrics {
  /** The widest line if the text is not wrapped. */
  readonly widthEm: number;
  readonly longestWordEm: number;
  readonly heightEm: number;
  /** From the top of the paragraph to the first baseline. */
  readonly baselineEm: number;
  readonly lineCount: number;
}

export type TextAppearance = Pick<TextFigure, 'fill' | 'alignment'>;

/** `appearance` does not affect the metrics. With it, the renderer can usually draw the paragraph that it measured. */
export type MeasureText = (block: TextBlock, appearance: TextAppearance) => TextMetrics;

export interface LayoutEnvironment {
  readonly measureText: MeasureText;
  readonly findIconSet: (iconSetId: string) => IconSet | null;
  /** Whether moon icons are mirrored. */
  readonly isSouthernHemisphere: boolean;
}

/** A layer's size and what it draws, independent of its position. */
export interface LayerContent {
  readonly width: number;
  readonly height: number;
  readonly figures: readonly Figure[];
  readonly summary: string;
  /** From the top edge. Omitted means the bottom edge. */
  readonly baseline?: number;
  /** How far the figures can extend beyond the box. */
  readonly overhang?: number;
  readonly isTextClipped?: boolean;
  readonly isMirrored?: boolean;
  readonly missingAsset?: Omit<MissingAsset, 'layerId'>;
  readonly children?: readonly PlacedLayer[];
}

export interface MeasuredLayer {
  readonly resolved: ResolvedLayer;
  /** The index among `ResolvedLayer.children`, which also holds the invisible layers. */
  readonly childIndex: number;
  readonly content: LayerContent;
}

export interface PlacedLayer extends MeasuredLayer {
  /** The top left corner before rotation, within the parent's content box. */
  readonly origin: Point;
}
