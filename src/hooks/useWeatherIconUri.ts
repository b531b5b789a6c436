import { fromUint8Array } from 'js-base64';
import { useEffect, useState } from 'react';
import { BUNDLED_ICON_SETS } from '../engine/icons/bundledIconSets';
import { findIconKey } from '../engine/icons/iconKeys';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

function findIconPath(code: number, isDay: boolean): string | undefined {
  const iconSet = BUNDLED_ICON_SETS.find(({ mode, type }) => mode === 'weather' && type === 'png');
  const key = iconSet && findIconKey(iconSet, String(code), !isDay);
  return key ? iconSet.map[key] : undefined;
}

/** A `data:` URI of the bundled colour icon for a condition id; null while it loads or if there is none. */
export function useWeatherIconUri(code: number, isDay: boolean): string | null {
  const { assetStore } = useRuntime().services;
  const reportFailure = useReportFailure();
  const [icon, setIcon] = useState<{ path: string; uri: string } | null>(null);
  const path = findIconPath(code, isDay);

  useEffect(() => {
    if (path === undefined) return;
    assetStore
      .readAsset(path)
      .then(bytes => setIcon({ path, uri: `data:image/png;base64,${fromUint8Array(bytes)}` }), reportFailure);
  }, [assetStore, path, reportFailure]);

  return icon !== null && icon.path === path ? icon.uri : null;
}
