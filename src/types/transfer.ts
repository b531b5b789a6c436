import type { IconSet } from './assets';
import type { Template } from './template';
import type { ThemeManifest } from './themePackage';

/** Content is read on demand, so that one asset at a time is in memory. */
export interface BundleFile {
  /** A font id or a bitmap's file name, as the bundle's templates and icon sets refer to it. */
  readonly id: string;
  readBytes(): Promise<Uint8Array>;
}

export interface BundleFont extends BundleFile {
  readonly name: string;
}

export type BundleIconSet = Omit<IconSet, 'origin'>;

/** The assets that travel with templates, in a template file or a theme package. */
export interface AssetBundle {
  readonly fonts: readonly BundleFont[];
  readonly bitmaps: readonly BundleFile[];
  readonly iconSets: readonly BundleIconSet[];
}

export interface TemplateFile {
  readonly template: Template;
  readonly assets: AssetBundle;
}

export interface ThemeArchive {
  readonly manifest: ThemeManifest;
  /** Each template's `id` is its path in the package. */
  readonly templates: readonly Template[];
  readonly assets: AssetBundle;
}

/** Why a file was not read or written, in the user's words. */
export interface Refusal {
  readonly title: string;
  readonly message: string;
  /** Names the entry or property at fault, for the file's author. */
  readonly detail?: string;
}

export interface Refused {
  readonly type: 'refused';
  readonly refusal: Refusal;
}

export type ExportResult = { readonly type: 'saved' | 'cancelled' } | Refused;
