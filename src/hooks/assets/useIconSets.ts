import { useMemo } from 'react';
import { BUNDLED_ICON_SETS } from '../../engine/icons/bundledIconSets';
import type { IconSet } from '../../types/assets';
import { useStoredData } from '../useStoredData';

/** The bundled icon sets, then the user's. */
export function useIconSets(): readonly IconSet[] {
  const userIconSets = useStoredData('iconSets');
  return useMemo(() => [...BUNDLED_ICON_SETS, ...userIconSets], [userIconSets]);
}
