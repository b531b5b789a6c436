import type { IconMode } from './layer';

export interface Font {
  readonly id: string;
  readonly name: string;
  /** The regular weight: an `AssetStore` path if `origin` is `bundled`, otherwise a `FileStore` path. */
  readonly path: string;
  /** `imported` fonts arrived embedded in a template file. */
  readonly origin: 'bundled' | 'folder' | 'theme' | 'imported';
  /** Paths by weight, if the family has several. */
  readonly weightPaths?: Readonly<Record<number, string>>;
}

export interface IconSet {
  readonly id: string;
  readonly name: string;
  readonly type: 'ttf' | 'png';
  readonly mode: IconMode;
  readonly origin: 'bundled' | 'user' | 'theme';
  /** The font of the set's glyphs; null if it has only images. */
  readonly fontId: string | null;
  /** Glyph or image file name by icon key. A value that ends in `.png` or `.jpg` is an image. */
  readonly map: Readonly<Record<string, string>>;
}
