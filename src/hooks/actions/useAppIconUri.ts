import type { Runtime } from '../../tasks/runtime';
import { useLoadedValue } from '../useLoadedValue';

function readAppIcon({ services }: Runtime, packageName: string): Promise<string | null> {
  return services.actionRunner.readAppIcon(packageName);
}

/** Null while loading, and for an app whose icon cannot be read. */
export function useAppIconUri(packageName: string): string | null {
  return useLoadedValue(readAppIcon, packageName).value;
}
