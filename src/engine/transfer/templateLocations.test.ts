import { createTemplate } from '../../../test/support/templates';
import { listLocationIds, mapLocationIds, suggestLocationMapping } from './templateLocations';

const createTextTemplate = (text, layerChanges = {}, templateChanges = {}) =>
  createTemplate([{ id: 'text', kind: 'text', props: { text }, ...layerChanges }], templateChanges);
const LOCATION_VARIABLES = { variables: [{ name: 'city', type: 'location', value: 'loc3' }] };

describe('listLocationIds', () => {
  test('lists references and location variables in numeric order', () => {
    const template = createTextTemplate('{wx.loc10.temp} {wx.LOC2.temp}', {}, LOCATION_VARIABLES);
    expect(listLocationIds([template])).toEqual(['loc2', 'loc3', 'loc10']);
  });

  test('includes hidden layers', () => {
    expect(listLocationIds([createTextTemplate('{wx.loc2.temp}', { isHidden: true })])).toEqual(['loc2']);
  });

  test('ignores plain text that spells an id', () => {
    expect(listLocationIds([createTextTemplate('wx.loc2.temp')])).toEqual([]);
  });
});

describe('mapLocationIds', () => {
  test('swaps two ids', () => {
    const mapping = new Map(Object.entries({ loc1: 'loc2', loc2: 'loc1' }));
    const template = mapLocationIds(createTextTemplate('{wx.loc1.temp} {wx.loc2.temp}'), mapping);
    expect(template.layers[0].props.text).toBe('{wx.loc2.temp} {wx.loc1.temp}');
  });

  test('replaces the value of a location variable', () => {
    const template = mapLocationIds(createTextTemplate('', {}, LOCATION_VARIABLES), new Map([['loc3', 'loc1']]));
    expect(template.variables[0].value).toBe('loc1');
  });
});

test.each([
  ['the choice of the user', ['loc4'], { loc4: 'loc5' }, ['loc5']],
  ['the location of the same id', ['loc5'], {}, ['loc5']],
  ['the locations in order, then the first', ['loc1', 'loc2', 'loc3'], {}, ['loc4', 'loc5', 'loc4']],
])('suggestLocationMapping suggests %s', (_, ids, choices, expectedIds) => {
  expect([...suggestLocationMapping(ids, [{ id: 'loc4' }, { id: 'loc5' }], choices).values()]).toEqual(expectedIds);
});
