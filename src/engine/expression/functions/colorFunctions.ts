import { mixColors, setAlpha } from '../colors';
import { defineFunction, type TypedFunction } from './functionDeclaration';
import { COLOR, NUMBER } from './parameters';

export const COLOR_FUNCTIONS: readonly TypedFunction[] = [
  defineFunction<[string, number]>({
    name: 'setAlpha',
    group: 'Colour',
    parameterNames: ['color', 'opacity'],
    description: 'Colour with another opacity',
    example: 'setAlpha("#2ED373", 0.5)',
    parameterTypes: [COLOR, NUMBER],
    compute: ([color, opacity]) => setAlpha(color, opacity),
  }),
  defineFunction<[string, string, number]>({
    name: 'mixColors',
    group: 'Colour',
    parameterNames: ['from', 'to', 'fraction'],
    description: 'Blend of two colours',
    example: 'mixColors("#FF0000", "#00FF00", 0.5)',
    parameterTypes: [COLOR, COLOR, NUMBER],
    compute: ([from, to, fraction]) => mixColors(from, to, fraction),
  }),
];
