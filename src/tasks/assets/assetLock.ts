import type { Repositories } from '../../storage/createRepositories';
import type { Unsubscribe } from '../../types/subscription';
import type { Template } from '../../types/template';
import { createSerialQueue, type EnqueueOperation } from '../../utils/createSerialQueue';
import type { Runtime } from '../runtime';

/** Returns templates that exist only in memory and whose assets must be kept, or `all` to keep every asset. */
export type AssetHolder = () => readonly Template[] | 'all';

interface AssetLock {
  readonly enqueue: EnqueueOperation;
  readonly holders: Set<AssetHolder>;
}

const locksByRepositories = new WeakMap<Repositories, AssetLock>();

function getAssetLock({ repositories }: Runtime): AssetLock {
  const lock = locksByRepositories.get(repositories) ?? { enqueue: createSerialQueue(), holders: new Set() };
  locksByRepositories.set(repositories, lock);
  return lock;
}

/**
 * Excludes `removeUnusedAssets` while `operation` runs. Store an asset and write the record that names it in one
 * operation. The lock is not re-entrant.
 */
export function runWithAssetLock<Result>(runtime: Runtime, operation: () => Promise<Result>): Promise<Result> {
  return getAssetLock(runtime).enqueue(operation);
}

export function addAssetHolder(runtime: Runtime, holder: AssetHolder): Unsubscribe {
  const { holders } = getAssetLock(runtime);
  holders.add(holder);
  return () => void holders.delete(holder);
}

export function listHeldTemplates(runtime: Runtime): readonly Template[] | 'all' {
  const results = [...getAssetLock(runtime).holders].map(getHeldTemplates => getHeldTemplates());
  return results.every(result => result !== 'all') ? results.flat() : 'all';
}
