import { screen } from '@testing-library/react-native';
import { PERMISSION_TEXTS } from '../src/constants/permissionTexts';
import { PERMISSION_IDS } from '../src/types/permission';
import { createTestRuntime } from './support/createTestRuntime';
import { placeAndEdit } from './support/editorScreen';
import { createTextWidgetTemplate } from './support/placedWidgets';
import { pressButton, typeText } from './support/userActions';

test.each([
  ['{wx.current.temp}', ['location']],
  ['{net.ssid}', ['wifiName']],
  ['{cal.next.title}', ['calendar']],
  ['{notif.lastCaller}', ['missedCalls', 'callerName']],
  ['{notif.unreadSms}', ['messages']],
  ['{traffic.total.today}', ['usageAccess']],
  ['{batt.pct}', []],
])('with every permission denied, the Editor of %s has chips for %j', async (text, expectedPermissions) => {
  const runtime = createTestRuntime({ deniedPermissions: [...PERMISSION_IDS] });
  await placeAndEdit(runtime, createTextWidgetTemplate(text));
  const offeredPermissions = PERMISSION_IDS.filter(id =>
    screen.queryByRole('button', { name: PERMISSION_TEXTS[id].label }),
  );
  expect(offeredPermissions).toEqual(expectedPermissions);
});

describe('a field', () => {
  beforeEach(async () => {
    await placeAndEdit(createTestRuntime({ deniedPermissions: ['calendar'] }), createTextWidgetTemplate('Hello'));
    await pressButton('Add text');
  });

  test('shows -- until the chip below it grants the permission', async () => {
    await typeText('Text', '{cal.next.title}');
    expect(await screen.findByText('Shows --')).toBeOnTheScreen();
    await pressButton('Allow calendar');
    expect(await screen.findByText('Shows Brunch with Maya')).toBeOnTheScreen();
  });

  test('marks example weather as such', async () => {
    await typeText('Text', '{wx.temp}');
    expect(await screen.findByText(/^An example until/)).toBeOnTheScreen();
  });
});
