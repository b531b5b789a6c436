import {
  createExpressionSnapshot,
  createLocation,
  displaySource,
  type Environment,
} from '../../../test/support/expressions';
import { compileField } from '../expression/compileField';
import { createRootScope } from '../expression/scope';
import { applyExampleData } from './exampleData';
import { createExampleWeather } from './exampleReadings';

const oslo = createLocation('loc5', 59.9, 10.8, 'Europe/Oslo');

function displayWithExamples(source: string, environment: Environment = {}) {
  const { dependencies } = compileField(source, 'text', createRootScope());
  const { snapshot, exampleSources } = applyExampleData(createExpressionSnapshot(environment), dependencies);
  return [displaySource(source, snapshot), [...exampleSources].sort()];
}

test('with no locations, the weather is that of an example city', () => {
  expect(displayWithExamples('{wx.name} {wx.temp}')).toEqual(['Lisbon 18', ['locations', 'weather']]);
});

test('each missing location gets another city', () => {
  const [text] = displayWithExamples('{clock.loc2.name}, {clock.name}, {clock.current.name}');
  expect(String(text).split(', ').sort()).toEqual(['Lisbon', 'New York', 'Tokyo']);
});

test('a saved location keeps its name and gets an example forecast', () => {
  expect(displayWithExamples('{wx.name} {wx.max.d5}', { locations: [oslo] })).toEqual(['Oslo 21', ['weather']]);
});

test('an expired cache is replaced', () => {
  const weather = [createExampleWeather(oslo, 1, 0)];
  expect(displayWithExamples('{wx.temp}', { locations: [oslo], weather })).toEqual(['18', ['weather']]);
});

test('a current cache is kept', () => {
  const weather = [createExampleWeather(oslo, 1, createExpressionSnapshot().nowMs)];
  expect(displayWithExamples('{wx.temp}', { locations: [oslo], weather })).toEqual(['7', []]);
});

test('only the unavailable sources in use are filled', () => {
  expect(displayWithExamples('{cal.eventCount}')).toEqual(['3', ['calendar']]);
});

test('an empty calendar is real data', () => {
  expect(displayWithExamples('{cal.eventCount}', { calendar: [] })).toEqual(['0', []]);
});
