import { getSliderStep, parseNumberInput } from './fieldNumbers';

test.each([
  ['1,5', 1.5],
  [' -2.25 ', -2.25],
  ['−3', -3],
  [',5', 0.5],
  ['7.', 7],
])('parseNumberInput reads %j as %d', (text, value) => {
  expect(parseNumberInput(text, [-10, 10])).toEqual({ value });
});

test.each(['', '-', '1,2,3', 'ten'])('parseNumberInput refuses %j', text => {
  expect(parseNumberInput(text, [-10, 10])).toEqual({ error: 'Enter a number.' });
});

test('parseNumberInput names the bounds that a number exceeds', () => {
  expect(parseNumberInput('11', [0, 10])).toEqual({ error: 'Enter a number from 0 to 10.' });
});

test.each([
  [0, 400, 1],
  [1, 7, 1],
  [0, 1, 0.01],
  [0.7, 2.5, 0.01],
  [5, 5, 1],
])('the slider from %d to %d has a step of %d', (min, max, step) => {
  expect(getSliderStep(min, max)).toBe(step);
});
