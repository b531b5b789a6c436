import { useMemo, type ReactElement } from 'react';
import { escapeText } from '../engine/editing/fieldValues';
import { createLayer } from '../engine/template/createLayer';
import { LayerImage } from './LayerImage';

const SAMPLE_SIZE = { widthDp: 200, heightDp: 36 };

interface FontSampleProps {
  text: string;
  fontId: string;
  weight?: number;
}

export function FontSample({ text, fontId, weight = 400 }: FontSampleProps): ReactElement {
  const layer = useMemo(
    () =>
      createLayer('text', 'font-sample', {
        anchor: 'left',
        props: {
          text: escapeText(text),
          font: escapeText(fontId),
          weight,
          size: 18,
          width: SAMPLE_SIZE.widthDp,
          maxLines: 1,
        },
      }),
    [text, fontId, weight],
  );
  return <LayerImage layer={layer} {...SAMPLE_SIZE} />;
}
