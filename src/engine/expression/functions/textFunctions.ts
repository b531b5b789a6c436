import { defineFunction, type TypedFunction } from './functionDeclaration';
import { DISPLAY_TEXT, NUMBER, TEXT } from './parameters';

function sliceCodePoints(text: string, firstIndex: number, count: number): string {
  const startIndex = Math.trunc(firstIndex) - 1;
  return Array.from(text)
    .slice(Math.max(0, startIndex), Math.max(0, startIndex + Math.trunc(count)))
    .join('');
}

export const TEXT_FUNCTIONS: readonly TypedFunction[] = [
  defineFunction<readonly string[]>({
    name: 'joinText',
    group: 'Text',
    parameterNames: ['text...'],
    description: 'Join pieces of text',
    example: 'joinText("Day ", 5)',
    parameterTypes: [DISPLAY_TEXT],
    compute: texts => texts.join(''),
  }),
  defineFunction<[string]>({
    name: 'toUpperCase',
    group: 'Text',
    parameterNames: ['text'],
    description: 'Capital letters',
    example: 'toUpperCase("Monday")',
    parameterTypes: [TEXT],
    compute: ([text]) => text.toUpperCase(),
  }),
  defineFunction<[string]>({
    name: 'toLowerCase',
    group: 'Text',
    parameterNames: ['text'],
    description: 'Small letters',
    example: 'toLowerCase("Monday")',
    parameterTypes: [TEXT],
    compute: ([text]) => text.toLowerCase(),
  }),
  defineFunction<[string, number, number]>({
    name: 'sliceText',
    group: 'Text',
    parameterNames: ['text', 'firstIndex', 'count'],
    description: 'Part of a text',
    example: 'sliceText("Monday", 1, 3)',
    parameterTypes: [TEXT, NUMBER, NUMBER],
    compute: ([text, firstIndex, count]) => sliceCodePoints(text, firstIndex, count),
  }),
  defineFunction<[string, string]>({
    name: 'containsText',
    group: 'Text',
    parameterNames: ['text', 'substring'],
    description: 'Whether a text contains another',
    example: 'containsText("Team lunch", "lunch")',
    parameterTypes: [TEXT, TEXT],
    compute: ([text, substring]) => text.toLowerCase().includes(substring.toLowerCase()),
  }),
];
