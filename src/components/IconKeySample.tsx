import type { ReactElement } from 'react';
import { getKeyBinding } from '../engine/icons/iconKeys';
import type { IconSet } from '../types/assets';
import { IconSample } from './IconSample';

interface IconKeySampleProps {
  iconSet: IconSet;
  iconKey: string;
  sizeDp: number;
}

/** The icon that a layer shows for one key of the set. */
export function IconKeySample({ iconSet, iconKey, sizeDp }: IconKeySampleProps): ReactElement {
  const { id, mode, fontId, map } = iconSet;
  // The layer names only the set, so a changed entry needs a new instance to be drawn again.
  return (
    <IconSample
      key={`${fontId}/${map[iconKey]}`}
      iconSetId={id}
      mode={mode}
      sizeDp={sizeDp}
      {...getKeyBinding(mode, iconKey)}
    />
  );
}
