import { EXAMPLE_DEVICE_STATE } from '../../dev/fakes/deviceState';
import { createTestRuntime } from '../support/createTestRuntime';
import { decodePixels, findPixels } from '../support/pixels';
import { placeTemplate } from '../support/placeTemplate';
import { createTemplate } from '../support/templates';

test('a progress bar from 0 to 100 that shows a battery level of 40 is 40% filled', async () => {
  const runtime = createTestRuntime({ battery: { ...EXAMPLE_DEVICE_STATE.battery!, percent: 40 } });
  const props = { min: 0, max: 100, value: '{batt.pct}', width: 180, trackColor: '#FF000000' };
  const hostId = await placeTemplate(
    runtime,
    createTemplate([{ id: 'bar', kind: 'progress', color: '#FF00FF00', props }]),
  );

  const pixels = decodePixels(runtime.services.widgetHost.getWidget(hostId).frame!.variants[0]!.webpBase64);
  const filledCount = findPixels(pixels, ([, green, , alpha]) => alpha > 127 && green > 127).count;
  expect(filledCount / findPixels(pixels).count).toBeCloseTo(0.4, 2);
});
