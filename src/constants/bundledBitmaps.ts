/** `AssetStore` paths that a bitmap layer's `file` can hold. Stored templates name them, so none may be removed. */
export const BUNDLED_BITMAP_PATHS: readonly string[] = ['pictures/mountains.jpg'];
