import { act, screen } from '@testing-library/react-native';
import { createTestRuntime, unlockPro } from '../support/createTestRuntime';
import { placeAndEdit, saveTemplate } from '../support/editorScreen';
import { createTextWidgetTemplate } from '../support/placedWidgets';
import { pressButton, pressControl } from '../support/userActions';

test('tapping a locked widget opens the calendar and not the Editor', async () => {
  const runtime = createTestRuntime();
  const { widgetHost } = runtime.services;
  await unlockPro(runtime);
  const hostId = await placeAndEdit(runtime, createTextWidgetTemplate('Hello'));

  await pressControl('tab', 'Widget');
  await pressButton(/Tap action/);
  await pressControl('radio', /Open the calendar/);
  await pressButton('Lock');
  await saveTemplate();
  await pressButton('Back');
  await act(async () => widgetHost.tapWidget(hostId));

  expect(widgetHost.state.get().executedActions).toEqual([{ type: 'openCalendar', target: '' }]);
  expect(screen.getByRole('heading', { name: 'Your widgets' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
