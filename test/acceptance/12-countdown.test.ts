import { advanceMinutes, createWidgetRuntime, getShownText, placeText } from '../support/placedWidgets';

test.each(['2027-12-14T00:00:00Z', '2027-12-14T12:30:00Z', '2027-12-14T23:59:00Z'])(
  'at %s, ten days before the target, the widget reads 10 days',
  async nowUtc => {
    const runtime = createWidgetRuntime({ nowUtc, timeZone: 'Europe/London' });
    expect(getShownText(runtime, await placeText(runtime, '{until:2027-12-24}'))).toBe('10 days');
  },
);

test('the widget counts down at local midnight', async () => {
  const runtime = createWidgetRuntime({ nowUtc: '2027-12-14T14:59:00Z', timeZone: 'Asia/Tokyo' });
  const hostId = await placeText(runtime, '{until:2027-12-24}');
  await advanceMinutes(runtime, 1);
  expect(getShownText(runtime, hostId)).toBe('9 days');
});
