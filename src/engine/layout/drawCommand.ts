import type { Box, Matrix, Rectangle } from '../../types/geometry';

export interface LinearGradient {
  readonly startColor: string;
  readonly endColor: string;
  /** Degrees clockwise from 12 o'clock. */
  readonly angle: number;
}

/** A colour as `#AARRGGBB`, or a gradient across the figure's layer. */
export type Fill = string | LinearGradient;

export interface DropShadow {
  readonly color: string;
  readonly blur: number;
  readonly x: number;
  readonly y: number;
}

export interface Stroke {
  readonly color: string;
  /** Drawn inside the outline. */
  readonly width: number;
}

/** What determines the shaping and line breaks of a text. Lengths are in em, so it holds for any font size. */
export interface TextBlock {
  readonly text: string;
  readonly fontId: string;
  readonly weight: number;
  readonly letterSpacingEm: number;
  readonly lineHeight: number;
  /** 0 is unlimited. */
  readonly maxLines: number;
  /** 0 disables wrapping. */
  readonly maxWidthEm: number;
}

export interface TextFigure {
  readonly type: 'text';
  readonly block: TextBlock;
  readonly fontSize: number;
  readonly alignment: 'left' | 'center' | 'right';
  /** The paragraph's box within the layer. */
  readonly left: number;
  readonly top: number;
  readonly paragraphWidthEm: number;
  readonly fill: Fill;
}

export interface ShapeFigure {
  readonly type: 'rectangle' | 'ellipse' | 'triangle';
  readonly cornerRadius: number;
  readonly fill: Fill;
  readonly stroke: Stroke | null;
}

export interface ArcFigure {
  readonly type: 'arc';
  readonly startAngle: number;
  readonly sweepAngle: number;
  readonly thickness: number;
  readonly isRounded: boolean;
  readonly fill: Fill;
}

/** The part of a bar, continuous or in segments, from its left edge to `fraction` of its width. */
export interface BarFigure {
  readonly type: 'bar';
  readonly fraction: number;
  readonly segmentCount: number;
  readonly isRounded: boolean;
  readonly fill: Fill;
}

export interface ImageReference {
  /** `bundled` selects the `AssetStore`, `user` the `FileStore`. */
  readonly origin: 'bundled' | 'user';
  readonly path: string;
}

export interface ImageFigure {
  readonly type: 'image';
  /** Null draws a placeholder, as does a file that is missing or invalid. */
  readonly image: ImageReference | null;
  readonly fit: 'cover' | 'contain';
  readonly cornerRadius: number;
}

/** What is drawn within a layer's box. */
export type Figure = TextFigure | ShapeFigure | ArcFigure | BarFigure | ImageFigure;

export interface DrawCommand {
  readonly layerId: string;
  /** Drawn in order, within the box from the origin to `width`, `height`. */
  readonly figures: readonly Figure[];
  readonly width: number;
  readonly height: number;
  /** Layer-local coordinates to widget dp. */
  readonly matrix: Matrix;
  /** Includes the opacity of the ancestors. */
  readonly opacity: number;
  readonly shadow: DropShadow | null;
  readonly clips: readonly Box[];
  /** How far the figures can extend beyond the box. */
  readonly overhang: number;
  /** In widget dp. Contains every pixel that the command can change. */
  readonly bounds: Rectangle;
}

/** A shadow's `blur` is twice the Gaussian's standard deviation, as in CSS. */
export const SIGMA_PER_BLUR = 0.5;
const SHADOW_EXTENT_SIGMAS = 3;

/** Returns how far a command's figures and their shadow can extend beyond its box. */
export function getCommandMargin(overhang: number, shadow: DropShadow | null): number {
  if (shadow === null) {
    return overhang;
  }
  const offset = Math.max(Math.abs(shadow.x), Math.abs(shadow.y));
  return overhang + offset + shadow.blur * SIGMA_PER_BLUR * SHADOW_EXTENT_SIGMAS;
}
