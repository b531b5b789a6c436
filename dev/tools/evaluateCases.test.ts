import { createSkia } from '../fakes/createSkia';
import { evaluateCases } from './evaluateCases';

const skia = createSkia(global.CanvasKit);
const nowUtc = '2027-01-10T09:41:00Z';

test('each source gives its text and its error message', async () => {
  const state = { nowUtc, battery: { percent: 40 }, automation: { Step: '2' }, variables: { half: '${batt.pct}/2$' } };
  expect(await evaluateCases([{ state, sources: ['${var.half}*{auto.step}$', '$5/$'] }], skia)).toEqual([
    [
      { text: '40', error: null },
      { text: 'ERR', error: 'A value is missing after /' },
    ],
  ]);
});

test('each state starts fresh', async () => {
  const sources = ['{wx.tempUnit}'];
  const cases = [
    { state: { nowUtc, units: 'imperial' }, sources },
    { state: { nowUtc }, sources },
  ];
  expect((await evaluateCases(cases, skia)).flat().map(result => result.text)).toEqual(['°F', '°C']);
});

test.each([
  [{}, /must be \[\{state, sources\}\]/],
  [[{ state: {}, sources: [] }], /nowUtc/],
  [[{ state: { nowUtc, timeZone: 'Berlin' }, sources: [] }], /IANA time zones, received "Berlin"/],
])('the input %j is refused with its cause', async (input, message) => {
  await expect(evaluateCases(input, skia)).rejects.toThrow(message);
});
