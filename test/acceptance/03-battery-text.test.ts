import { advanceMinutes, changeDevice, createWidgetRuntime, getShownText, placeText } from '../support/placedWidgets';

test('a text layer with {batt.pct}% shows the battery level of the device', async () => {
  const runtime = createWidgetRuntime({ battery: { percent: 40, isCharging: false } });
  expect(getShownText(runtime, await placeText(runtime, '{batt.pct}%'))).toBe('40%');
});

test('the text follows each step of charging within a minute', async () => {
  const runtime = createWidgetRuntime({ battery: { percent: 40, isCharging: false } });
  const hostId = await placeText(runtime, '{batt.pct}%');
  for (const percent of [41, 42, 43]) {
    await changeDevice(runtime, { battery: { percent, isCharging: true } });
    expect(getShownText(runtime, hostId)).toBe(`${percent}%`);
    await advanceMinutes(runtime, 1);
  }
});
