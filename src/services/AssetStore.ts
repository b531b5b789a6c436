/** Read-only files that ship with the app. */
export interface AssetStore {
  /** `path` is relative to `src/assets`. Rejects if the asset does not exist. */
  readAsset(path: string): Promise<Uint8Array>;
}
