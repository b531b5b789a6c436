import { useMemo, type ReactElement } from 'react';
import { escapeText } from '../engine/editing/fields/fieldValues';
import { createLayer } from '../engine/template/createLayer';
import { LayerImage } from './LayerImage';

/** Leaves room for the ascenders and descenders of a script font. */
const HEIGHT_PER_FONT_SIZE = 2;

interface FontSampleProps {
  text: string;
  fontId: string;
  weight?: number;
  fontSize?: number;
  widthDp?: number;
  alignment?: 'left' | 'center';
}

export function FontSample({
  text,
  fontId,
  weight = 400,
  fontSize = 18,
  widthDp = 200,
  alignment = 'left',
}: FontSampleProps): ReactElement {
  const layer = useMemo(
    () =>
      createLayer('text', 'font-sample', {
        anchor: 'left',
        props: {
          text: escapeText(text),
          font: escapeText(fontId),
          weight,
          size: fontSize,
          width: widthDp,
          alignment,
          maxLines: 1,
        },
      }),
    [text, fontId, weight, fontSize, widthDp, alignment],
  );
  return <LayerImage layer={layer} widthDp={widthDp} heightDp={fontSize * HEIGHT_PER_FONT_SIZE} />;
}
