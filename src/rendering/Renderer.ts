import type { SkCanvas } from '@shopify/react-native-skia';
import type { DrawCommand } from '../engine/layout/drawCommand';
import type { Scene } from '../engine/layout/scene';
import type { FrameImage } from '../types/frame';
import type { Point, WidgetSize } from '../types/geometry';
import type { Snapshot } from '../types/snapshot';
import type { Template } from '../types/template';

export interface SceneOptions {
  /** False builds the scene from nothing, and leaves the cached scene of this template and size as it is. */
  readonly isCached: boolean;
}

/** Draws the Editor's canvas, thumbnails and placed widgets. */
export interface Renderer {
  /** Loads the fonts, images and icon sets that the scene needs. Draw the scene before the next `releaseAssets`. */
  loadScene(template: Template, snapshot: Snapshot, size: WidgetSize, options?: SceneOptions): Promise<Scene>;
  /**
   * Uses only the assets that are loaded; call `loadScene` if `hasUnloadedAssets` is true. Returns the previous scene
   * object of this template and size if no value has changed.
   */
  buildScene(template: Template, snapshot: Snapshot, size: WidgetSize): Scene;
  /** Draws in widget dp under the canvas's current matrix, clipped to the widget. */
  drawScene(canvas: SkCanvas, scene: Scene): void;
  /** Returns the `#AARRGGBB` colours that are drawn behind each of the commands at its points, which are in widget dp. */
  readBackdrops(
    scene: Scene,
    pointsByCommand: ReadonlyMap<DrawCommand, readonly Point[]>,
  ): ReadonlyMap<DrawCommand, readonly string[]>;
  /** Returns a PNG in base64, with `density` pixels per dp. */
  encodeScene(scene: Scene, density: number): string;
  /**
   * `baseScene` is the scene of the last full image, at the same density. Returns a patch against it if the changed
   * rectangle is small, otherwise a full image. Never returns `unchanged`.
   */
  encodeFrameImage(scene: Scene, baseScene: Scene | null, density: number): FrameImage;
  /** Compares the size, draw commands, asset revisions, tap regions and description. */
  areScenesEqual(first: Scene, second: Scene): boolean;
  /** Disposes of the surface and of every font and image that `scenesToKeep` do not use. */
  releaseAssets(scenesToKeep: Iterable<Scene>): void;
  /** Call after the user's fonts, icon sets or bitmap files change. */
  invalidateUserAssets(): void;
  /** The bytes that the surface, typefaces and images hold outside the JavaScript heap. */
  getRetainedBytes(): number;
}
