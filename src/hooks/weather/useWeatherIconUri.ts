import { fromUint8Array } from 'js-base64';
import { BUNDLED_ICON_SETS } from '../../engine/icons/bundledIconSets';
import { findIconKey } from '../../engine/icons/iconKeys';
import type { Runtime } from '../../tasks/runtime';
import { useLoadedValue } from '../useLoadedValue';
import { useReportFailure } from '../useReportFailure';

function findIconPath(code: number, isDay: boolean): string | undefined {
  const iconSet = BUNDLED_ICON_SETS.find(({ mode, type }) => mode === 'weather' && type === 'png');
  const key = iconSet && findIconKey(iconSet, String(code), !isDay);
  return key ? iconSet.map[key] : undefined;
}

async function readIconUri({ services }: Runtime, path: string | undefined): Promise<string | null> {
  if (path === undefined) return null;
  return `data:image/png;base64,${fromUint8Array(await services.assetStore.readAsset(path))}`;
}

/** A `data:` URI of the bundled colour icon for a condition id; null while it loads or if there is none. */
export function useWeatherIconUri(code: number, isDay: boolean): string | null {
  return useLoadedValue(readIconUri, findIconPath(code, isDay), useReportFailure()).value;
}
