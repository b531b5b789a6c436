import { useMemo, type ReactElement } from 'react';
import { escapeText } from '../engine/editing/fieldValues';
import { createLayer } from '../engine/template/createLayer';
import type { IconMode } from '../types/layer';
import { LayerImage } from './LayerImage';

const SAMPLE_SIZE_DP = 30;

interface IconSampleProps {
  iconSetId: string;
  mode: IconMode;
  binding: string;
}

export function IconSample({ iconSetId, mode, binding }: IconSampleProps): ReactElement {
  const layer = useMemo(
    () =>
      createLayer('icon', 'icon-sample', {
        props: { set: escapeText(iconSetId), mode, binding: escapeText(binding), size: SAMPLE_SIZE_DP },
      }),
    [iconSetId, mode, binding],
  );
  return <LayerImage layer={layer} widthDp={SAMPLE_SIZE_DP} heightDp={SAMPLE_SIZE_DP} />;
}
