import { createBlankTemplate } from '../../template/createBlankTemplate';
import { createLayer } from '../../template/createLayer';
import {
  convertFromCssColor,
  convertToCssColor,
  formatColor,
  listTemplateColors,
  parseColorInput,
} from './fieldColors';

test.each([
  ['#2ED373', '#FF2ED373'],
  [' 2ed373 ', '#FF2ED373'],
  ['#f80', '#FFFF8800'],
  ['802ED373', '#802ED373'],
  ['#2ED37', null],
  ['green', null],
  ['', null],
])('parseColorInput reads %j as %j', (text, expected) => {
  expect(parseColorInput(text)).toBe(expected);
});

test('formatColor omits the alpha only if it is opaque', () => {
  expect(['#FF2ED373', '#802ED373'].map(formatColor)).toEqual(['#2ED373', '#802ED373']);
});

test('convertToCssColor moves the alpha to the end', () => {
  expect(convertToCssColor('#80112233')).toBe('#11223380');
});

test('convertFromCssColor accepts a colour with or without alpha', () => {
  expect(['#11aa3380', '#11aa33'].map(convertFromCssColor)).toEqual(['#8011AA33', '#FF11AA33']);
});

test('listTemplateColors lists each literal colour in use once, variables first', () => {
  const template = {
    ...createBlankTemplate('id', { widthDp: 100, heightDp: 100 }, 0),
    variables: [{ name: 'accent', label: 'Accent', type: 'color', value: '#00FF00' }] as const,
    layers: ['#FF0000', '{var.accent}', '#FF00FF00'].map((color, index) =>
      createLayer('text', `text${index}`, { color }),
    ),
  };
  expect(listTemplateColors(template)).toEqual(['#FF00FF00', '#FFFF0000']);
});
