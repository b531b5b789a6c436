import { existsSync } from 'node:fs';
import { BUNDLED_ICON_SETS } from './bundledIconSets';
import { findIconKey, getKeyBinding, ICON_KEYS, UNKNOWN_ICON_KEY } from './iconKeys';

function getSet(id: string) {
  return BUNDLED_ICON_SETS.find(iconSet => iconSet.id === id)!;
}

test.each([
  ['weather-outline', '800', false, '800'],
  ['weather-outline', '800', true, '800n'],
  ['weather-outline', '803', true, '802n'],
  ['weather-outline', '501', true, '500'],
  ['weather-outline', '232', false, '200'],
  ['weather-outline', '42', false, 'unknown'],
  ['battery-outline', '72', false, '70'],
  ['battery-outline', '150', false, '100'],
  ['battery-outline', '--', false, 'unknown'],
  ['moon-outline', '0.99', false, '0'],
  ['moon-outline', '0,26', false, '0.25'],
  ['symbols', ' Airplane takeoff', false, 'airplane-takeoff'],
  ['symbols', 'constructor', false, null],
])('%s with binding %j, night %s, selects %s', (id, binding, isNight, expectedKey) => {
  expect(findIconKey(getSet(id), binding, isNight)).toBe(expectedKey);
});

test("a set's icon for an exact weather code wins over the code's group", () => {
  expect(findIconKey({ ...getSet('weather-outline'), map: { 500: 'a', 501: 'b' } }, '501', false)).toBe('501');
});

test.each(BUNDLED_ICON_SETS)('$id maps every key of its mode', ({ mode, map }) => {
  const missingKeys = ICON_KEYS[mode].filter(({ key }) => key !== UNKNOWN_ICON_KEY && !map[key]);
  expect(missingKeys).toEqual([]);
});

test('every bundled image exists', () => {
  const paths = BUNDLED_ICON_SETS.flatMap(({ type, map }) => (type === 'png' ? Object.values(map) : []));
  expect(paths.filter(path => !existsSync(`${__dirname}/../../assets/${path}`))).toEqual([]);
});

test.each(BUNDLED_ICON_SETS)('getKeyBinding selects each key of $id', iconSet => {
  const keys = Object.keys(iconSet.map);
  const bindings = keys.map(key => getKeyBinding(iconSet.mode, key));
  expect(bindings.map(({ binding, isNight }) => findIconKey(iconSet, binding, isNight))).toEqual(keys);
});
