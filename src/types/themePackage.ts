/** The content of `theme.json`, without the format version. */
export interface ThemeManifest {
  readonly id: string;
  readonly name: string;
  /** Empty if the package names none. */
  readonly author: string;
}

/** An installed package. Writing this record commits an installation: it lists what belongs to the package. */
export interface ThemePackage extends ThemeManifest {
  /** In the package's order. `path` is the template's entry in the package, and identifies it across updates. */
  readonly templates: readonly { readonly id: string; readonly path: string }[];
  readonly fontIds: readonly string[];
  readonly iconSetIds: readonly string[];
  /** The saved location that the user chose for each location id in the package. */
  readonly locationIds: Readonly<Record<string, string>>;
}
