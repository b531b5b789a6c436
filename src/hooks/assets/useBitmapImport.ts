import { describeBitmapRejection } from '../../constants/assetRejectionTexts';
import { runWithAssetLock } from '../../tasks/assets/assetLock';
import { setIconImage } from '../../tasks/assets/iconSetEdits';
import { pickImageBytes } from '../../tasks/assets/pickImageBytes';
import { storeBitmap, type Bitmap, type BitmapResult } from '../../tasks/assets/storeBitmap';
import { useReportFailure } from '../useReportFailure';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

/** Each command resolves to null if the user cancels or the image is refused; the hook shows the reason. */
export interface BitmapImport {
  /** For the Editor: no unused file is removed while it is open. */
  importBitmap(): Promise<Bitmap | null>;
  importIconImage(iconSetId: string, iconKey: string): Promise<Bitmap | null>;
}

export function useBitmapImport(): BitmapImport {
  const runtime = useRuntime();
  const showToast = useToast();
  const reportFailure = useReportFailure();

  async function pickAndStore(storeBytes: (bytes: Uint8Array) => Promise<BitmapResult>): Promise<Bitmap | null> {
    try {
      const image = await pickImageBytes(runtime);
      const result = image?.type === 'picked' ? await storeBytes(image.bytes) : image;
      if (result?.type === 'accepted') return result.bitmap;
      if (result) showToast(describeBitmapRejection(result));
    } catch (error) {
      reportFailure(error);
    }
    return null;
  }

  return {
    importBitmap: () => pickAndStore(bytes => runWithAssetLock(runtime, () => storeBitmap(runtime, bytes))),
    importIconImage: (iconSetId, iconKey) => pickAndStore(bytes => setIconImage(runtime, iconSetId, iconKey, bytes)),
  };
}
