import { runWithAssetLock } from '../assets/assetLock';
import { removeUnusedAssets } from '../assets/removeUnusedAssets';
import type { Runtime } from '../runtime';

async function runOrRemoveIconSets<Result>(
  { repositories }: Runtime,
  operation: () => Promise<Result>,
): Promise<Result> {
  const previousIds = new Set((await repositories.iconSets.readAll()).map(({ id }) => id));
  try {
    return await operation();
  } catch (error) {
    for (const { id } of await repositories.iconSets.readAll()) {
      if (!previousIds.has(id)) await repositories.iconSets.remove(id);
    }
    throw error;
  }
}

/** `operation` stores assets, then writes the record that uses them. If it rejects, the new assets are removed. */
export async function runAssetTransaction<Result>(runtime: Runtime, operation: () => Promise<Result>): Promise<Result> {
  try {
    return await runWithAssetLock(runtime, () => runOrRemoveIconSets(runtime, operation));
  } catch (error) {
    await removeUnusedAssets(runtime);
    throw error;
  }
}
