import fc from 'fast-check';
import { createBattery, createSnapshot, createTemplate, LISBON_WEATHER, NOW_MS } from '../../../test/support/templates';
import type { Snapshot } from '../../types/snapshot';
import { evaluateTemplate, type ResolvedTemplate } from './evaluateTemplate';
import type { ResolvedLayer } from './resolvedLayer';

const MINUTE_MS = 60_000;

function evaluateLayer(layer: object, snapshot = createSnapshot()) {
  const template = createTemplate([{ id: 'a', ...layer }]);
  return evaluateTemplate(template, snapshot, template).layers[0]!;
}

function createText(id: string, text: string) {
  return { id, kind: 'text', props: { text } };
}

describe('values', () => {
  test('null text shows as --', () => {
    expect(evaluateLayer(createText('a', '{batt.pct}%')).values).toMatchObject({ text: '--%' });
  });

  test("a null number is the property's default", () => {
    expect(evaluateLayer({ kind: 'text', props: { size: '{batt.pct}' } }).values).toMatchObject({ size: 16 });
  });

  test('null visibility hides the layer', () => {
    expect(evaluateLayer({ kind: 'shape', visibleExpr: '{batt.pct} > 5' }).values.visibleExpr).toBe(false);
  });

  test("a number is clamped to the property's bounds", () => {
    expect(evaluateLayer({ kind: 'shape', opacity: 3, props: { width: -5 } }).values).toMatchObject({
      opacity: 1,
      width: 0,
    });
  });

  test('a constant number in text follows the locale', () => {
    expect(evaluateLayer(createText('a', '$3/2$'), createSnapshot({ locale: 'de-DE' })).values).toMatchObject({
      text: '1,5',
    });
  });

  test('an icon binding is neither rounded nor localised', () => {
    const layer = { kind: 'icon', props: { mode: 'moon', binding: '$1/16$' } };
    expect(evaluateLayer(layer, createSnapshot({ locale: 'de-DE' })).values).toMatchObject({ binding: '0.0625' });
  });

  test.each([
    ['99', 31],
    ['-1', 0],
    ['2.6', 3],
  ])('a computed series count of %s repeats %i times', (count, expectedCount) => {
    const series = evaluateLayer({ kind: 'series', props: { count, children: [{ id: 'b', kind: 'shape' }] } });
    expect(series.children).toHaveLength(expectedCount);
  });

  test('an invisible layer reports its compile errors', () => {
    const layer = evaluateLayer({ ...createText('a', '$5/$'), visibleExpr: 'false' });
    expect(layer.diagnostics).toMatchObject([{ layerId: 'a', property: 'props.text' }]);
  });
});

describe('reuse of a previous result', () => {
  const template = createTemplate(
    [
      createText('time', '{time.now}'),
      createText('date', '{time.now:D MMMM} {time.week}'),
      createText('battery', '{var.level}'),
      createText('weather', '{wx.temp} {wx.date.d1:D}'),
      createText('world', '{clock.dayOffset} {sun.rise} {sun.isAboveHorizon} {moon.illumination}'),
      createText('countdown', '{until:01-12} {until:2027-01-12T10:00}'),
      createText('system', '{sys.isDarkMode} {palette.primary} {auto.mode} {traffic.billingCycleStart:D MMM}'),
      { ...createText('conditional', '{auto.mode} {var.today}'), visibleExpr: '{var.level} > 50', x: '{time.day}' },
      { ...createText('failing', '{time.day}'), x: '{auto.mode} == "a" ? {time.now} : 0' },
      {
        id: 'series',
        kind: 'series',
        props: {
          count: '{var.level} / 25',
          children: [createText('cell', '{i}'), createText('day', '${i} + {time.day}$')],
        },
      },
    ],
    {
      variables: [
        { name: 'level', type: 'formula', value: '{batt.pct}' },
        { name: 'today', type: 'formula', value: '{time.now:D MMM}' },
      ],
    },
  );

  function reevaluate(changes: Partial<Snapshot>) {
    const first = evaluateTemplate(template, createSnapshot(), template);
    return { first, second: evaluateTemplate(template, createSnapshot(changes), template, first) };
  }

  function listValues(layers: readonly ResolvedLayer[]): unknown[] {
    return layers.map(layer => [layer.values, layer.hasFailed, layer.isWeatherStale, listValues(layer.children)]);
  }

  test('an equal snapshot gives the same layer array', () => {
    const { first, second } = reevaluate({});
    expect(second.layers).toBe(first.layers);
  });

  test('a new minute keeps the layers that do not show it', () => {
    const { first, second } = reevaluate({ nowMs: NOW_MS + MINUTE_MS });
    expect(second.layers.slice(0, 3).map((layer, index) => layer === first.layers[index])).toEqual([false, true, true]);
  });

  test('a changed variable gives the same result as a fresh evaluation', () => {
    const withLevel = (value: string) => ({
      ...template,
      variables: template.variables.map(variable => (variable.name === 'level' ? { ...variable, value } : variable)),
    });
    const first = evaluateTemplate(withLevel('30'), createSnapshot(), template);
    const second = evaluateTemplate(withLevel('80'), createSnapshot(), template, first);
    expect(listValues(second.layers)).toEqual(
      listValues(evaluateTemplate(withLevel('80'), createSnapshot(), template).layers),
    );
  });

  test('the result always equals a fresh evaluation', () => {
    const tokyo = { ...LISBON_WEATHER.locations[0]!, lat: 35.7, lon: 139.7, tz: 'Asia/Tokyo' };
    const stepArbitrary = fc.oneof<fc.Arbitrary<Partial<Snapshot>>[]>(
      fc.integer({ min: 0, max: 2000 }).map(minutes => ({ nowMs: NOW_MS + minutes * MINUTE_MS })),
      fc.integer({ min: 0, max: 40 }).map(days => ({ nowMs: NOW_MS + days * 1440 * MINUTE_MS })),
      fc.integer({ min: 0, max: 100 }).map(percent => ({ battery: createBattery(percent) })),
      fc.constantFrom('a', 'b').map(mode => ({ automation: new Map([['mode', mode]]) })),
      fc.constantFrom({ isDarkMode: true }, { locale: 'de-DE' }, { is24Hour: false }, { locations: [tokyo] }),
    );
    const property = fc.property(fc.array(stepArbitrary, { minLength: 6 }), steps => {
      let snapshot = createSnapshot(LISBON_WEATHER);
      let result: ResolvedTemplate | null = null;
      for (const step of steps) {
        snapshot = { ...snapshot, ...step };
        result = evaluateTemplate(template, snapshot, template, result);
        expect(listValues(result.layers)).toEqual(listValues(evaluateTemplate(template, snapshot, template).layers));
      }
    });
    fc.assert(property, { seed: 7, numRuns: 60 });
  });
});
