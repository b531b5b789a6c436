import type { Evaluator } from '../../expression/types';
import type { VariableDefinition } from '../variableDefinition';

function defineDimension(path: string, label: string, resolve: Evaluator): VariableDefinition {
  return { path, type: 'number', group: 'Template', label, triggers: [], createResolver: () => resolve };
}

export const WIDGET_VARIABLES: readonly VariableDefinition[] = [
  defineDimension('widget.width', 'Widget width', context => context.widgetSize.widthDp),
  defineDimension('widget.height', 'Widget height', context => context.widgetSize.heightDp),
];
