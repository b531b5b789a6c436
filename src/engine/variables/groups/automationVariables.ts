import { createVariableFactory, type VariableDefinition } from '../variableDefinition';

const defineVariable = createVariableFactory(
  { group: 'Automation', source: 'automation', triggers: ['automation'] },
  ({ automation }, { name }) => automation?.get(name),
);

export const AUTOMATION_VARIABLES: readonly VariableDefinition[] = [
  defineVariable('auto.*', 'text', 'Value from an automation app', value => value),
];
