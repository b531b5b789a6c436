import { useMemo, type ReactElement } from 'react';
import { escapeText } from '../engine/editing/fields/fieldValues';
import { createLayer } from '../engine/template/createLayer';
import type { IconMode } from '../types/layer';
import { LayerImage } from './LayerImage';

interface IconSampleProps {
  iconSetId: string;
  mode: IconMode;
  binding: string;
  isNight?: boolean;
  sizeDp?: number;
}

export function IconSample({ iconSetId, mode, binding, isNight = false, sizeDp = 30 }: IconSampleProps): ReactElement {
  const layer = useMemo(
    () =>
      createLayer('icon', 'icon-sample', {
        props: { set: escapeText(iconSetId), mode, binding: escapeText(binding), isNight, size: sizeDp },
      }),
    [iconSetId, mode, binding, isNight, sizeDp],
  );
  return <LayerImage layer={layer} widthDp={sizeDp} heightDp={sizeDp} />;
}
