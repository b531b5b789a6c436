import { readFileSync } from 'node:fs';
import { createExpressionSnapshot, displaySource } from '../../../test/support/expressions';
import { ALL_SOURCE_DEPENDENCIES, VARIABLES } from '../variables/catalog';
import { applyExampleData } from '../variables/exampleData';
import { FUNCTIONS } from './functions/functionCatalog';
import { formatSignature } from './functions/functionDeclaration';

const FUNCTION_ROWS = FUNCTIONS.map(declaration => [
  `\`${formatSignature(declaration)}\``,
  declaration.description,
  `\`${declaration.example}\``,
]);

const VARIABLE_ROWS = VARIABLES.map(
  ({ path, hasLocation, type, label, triggers, isRunningClock, permissions = [] }) => [
    `\`${(hasLocation ? path.replace('.', '.[LOC.]') : path).replaceAll('#', 'N').replace('*', 'NAME')}\``,
    label.replaceAll('#', 'N'),
    type,
    (isRunningClock ? ['minute', ...triggers] : triggers).join(', '),
    permissions.join(', '),
  ],
);

/** Returns the body rows of every table whose first heading is `firstHeading`. */
function readTableRows(firstHeading: string) {
  return readFileSync(`${__dirname}/../../../docs/expressions.md`, 'utf8')
    .split('\n\n')
    .filter(block => block.startsWith(`| ${firstHeading} `))
    .flatMap(table => table.trim().split('\n').slice(2))
    .map(line =>
      line
        .split('|')
        .slice(1, -1)
        .map(cell => cell.trim()),
    );
}

test('the function table equals the function declarations', () => {
  expect(readTableRows('Function')).toEqual(FUNCTION_ROWS);
});

test('the variable tables equal the catalog', () => {
  expect(readTableRows('Variable')).toEqual(VARIABLE_ROWS);
});

test.each(readTableRows('Field').map(row => row.slice(0, 2)))('the example %s shows %s', (source, expected) => {
  const { snapshot } = applyExampleData(createExpressionSnapshot(), ALL_SOURCE_DEPENDENCIES);
  expect(displaySource(source.slice(1, -1), snapshot)).toBe(expected.slice(1, -1));
});
