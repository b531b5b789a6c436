import { createLayer } from '../../src/engine/template/createLayer';
import { addLocation } from '../../src/tasks/locations/savedLocations';
import { createTestRuntime, type TestRuntime } from '../support/createTestRuntime';
import { OSLO } from '../support/locations';
import { advanceMinutes, createTextWidgetTemplate, getShownText } from '../support/placedWidgets';
import { placeTemplate } from '../support/placeTemplate';
import { readFrameAlphas } from '../support/readFrameAlphas';

const MINUTES_PER_HOUR = 60;
const TEMPERATURE_PATTERN = /^-?\d+°$/;

let runtime: TestRuntime;
let hostId: number;
beforeEach(async () => {
  runtime = createTestRuntime();
  await addLocation(runtime, OSLO);
  const layers = [createLayer('text', 'text', { props: { text: '{wx.temp:0}°' } })];
  hostId = await placeTemplate(runtime, createTextWidgetTemplate('', { layers }));
  setConnection('Offline');
});

function setConnection(type: 'Offline' | 'Wi-Fi') {
  runtime.device.update({ network: { ...runtime.device.get().network!, type } });
}

/** The opacity of the most opaque pixel that the widget shows, from 0 to 1. */
function getTextOpacity() {
  return readFrameAlphas(runtime, hostId).alphas.reduce((peak, alpha) => Math.max(peak, alpha)) / 255;
}

test('cached weather is at full opacity after 3 h offline', async () => {
  await advanceMinutes(runtime, 3 * MINUTES_PER_HOUR);
  expect(getShownText(runtime, hostId)).toMatch(TEMPERATURE_PATTERN);
  expect(getTextOpacity()).toBe(1);
});

test('cached weather is dimmed after 4 h offline', async () => {
  const cachedText = getShownText(runtime, hostId);
  await advanceMinutes(runtime, 4 * MINUTES_PER_HOUR);
  expect(getShownText(runtime, hostId)).toBe(cachedText);
  expect(getTextOpacity()).toBeCloseTo(0.5, 1);
});

test('weather shows "--" after 24 h offline', async () => {
  await advanceMinutes(runtime, 24 * MINUTES_PER_HOUR);
  expect(getShownText(runtime, hostId)).toBe('--°');
});

test('weather is fresh again within the update interval of reconnecting', async () => {
  await advanceMinutes(runtime, 4 * MINUTES_PER_HOUR);
  setConnection('Wi-Fi');
  await advanceMinutes(runtime, 30);
  expect(getTextOpacity()).toBe(1);
});
