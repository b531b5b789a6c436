import { DEFAULT_TEMPLATE_NAME } from '../../constants/defaultTemplateName';
import type { WidgetSize } from '../../types/geometry';
import type { Template } from '../../types/template';
import { createLayer } from './createLayer';

export const TEMPLATE_FORMAT_VERSION = 1;

/** Returns a template whose only layer is a dark card, on which a new layer's default white is visible. */
export function createBlankTemplate(id: string, size: WidgetSize, nowMs: number): Template {
  const background = createLayer('shape', 'background', {
    name: 'Background',
    color: '#FF101513',
    props: { width: '{widget.width}', height: '{widget.height}', cornerRadius: 26 },
  });
  return {
    id,
    name: DEFAULT_TEMPLATE_NAME,
    source: 'user',
    themeId: null,
    category: '',
    widthDp: size.widthDp,
    heightDp: size.heightDp,
    scaleMode: 'fit',
    variables: [],
    layers: [background],
    version: TEMPLATE_FORMAT_VERSION,
    updatedAt: new Date(nowMs).toISOString(),
  };
}
