import type { WidgetSize } from '../../../types/geometry';
import type { VariableDefinition } from '../variableDefinition';

function defineDimension(path: string, label: string, dimension: keyof WidgetSize): VariableDefinition {
  return {
    path,
    type: 'number',
    group: 'Template',
    label,
    triggers: [],
    createResolver: () => context => context.widgetSize[dimension],
  };
}

export const WIDGET_VARIABLES: readonly VariableDefinition[] = [
  defineDimension('widget.width', 'Widget width', 'widthDp'),
  defineDimension('widget.height', 'Widget height', 'heightDp'),
];
