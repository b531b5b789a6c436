import { screen } from '@testing-library/react-native';
import { createTestRuntime, lapsePro, unlockPro } from '../../test/support/createTestRuntime';
import { renderComponent } from '../../test/support/renderComponent';
import { pressButton, pressControl, typeText } from '../../test/support/userActions';
import { ActionField } from './ActionField';

const OPEN_CLOCK = { type: 'openApp', target: 'com.google.android.deskclock' };

async function renderField(action, prepareRuntime?) {
  const runtime = createTestRuntime();
  const onChange = jest.fn();
  await unlockPro(runtime);
  await prepareRuntime?.(runtime);
  await renderComponent(runtime, <ActionField label="Tap action" action={action} onChange={onChange} />);
  return { onChange, actionRunner: runtime.services.actionRunner };
}

async function chooseType(name, action = null) {
  const field = await renderField(action);
  await pressButton(/Tap action/);
  await pressControl('radio', name);
  return field;
}

test.each([
  [/Open the calendar/, 'openCalendar'],
  [/Refresh widgets/, 'refresh'],
])('%s needs no target', async (name, type) => {
  const { onChange } = await chooseType(name);
  expect(onChange.mock.calls).toEqual([[{ type, target: '' }]]);
});

test('choosing the current action changes nothing', async () => {
  const { onChange } = await chooseType(/Refresh widgets/, { type: 'refresh', target: '' });
  expect(onChange).not.toHaveBeenCalled();
});

test('an app is found by its name', async () => {
  const { onChange } = await chooseType(/Open an app/);
  await typeText('Search apps', 'wiki');
  await pressControl('radio', /Wikipedia/);
  expect(onChange).toHaveBeenCalledWith({ type: 'openApp', target: 'org.wikipedia' });
});

test('a search without results says so', async () => {
  await chooseType(/Open an app/);
  await typeText('Search apps', 'qqq');
  expect(screen.getByText('No app with that name')).toBeOnTheScreen();
});

test('a failed app list can be loaded again', async () => {
  const { actionRunner } = await renderField(null);
  jest.spyOn(actionRunner, 'listApps').mockRejectedValueOnce(new Error('Package manager has died'));
  await pressButton(/Tap action/);
  await pressControl('radio', /Open an app/);
  await pressButton('Try again');
  expect(await screen.findByRole('radio', { name: /Calculator/ })).toBeOnTheScreen();
});

test('a task name is trimmed', async () => {
  const { onChange } = await chooseType(/Run an automation task/);
  await typeText('Task name', ' Lights off ');
  await pressButton('Use this task');
  expect(onChange).toHaveBeenCalledWith({ type: 'automationTask', target: 'Lights off' });
});

test('a blank task name is refused', async () => {
  const { onChange } = await chooseType(/Run an automation task/);
  await pressButton('Use this task');
  expect(screen.getByText('Enter the task’s name.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('an action can be removed', async () => {
  const { onChange } = await renderField(OPEN_CLOCK);
  await pressButton(/Tap action/);
  await pressButton('Remove action');
  expect(onChange).toHaveBeenCalledWith(null);
});

test('"Try it" runs the action', async () => {
  const { actionRunner } = await renderField(OPEN_CLOCK);
  await pressButton('Try it');
  expect(actionRunner.state.get().startedActions).toEqual([OPEN_CLOCK]);
});

test('an uninstalled app is reported without trying it', async () => {
  await renderField(OPEN_CLOCK, ({ services }) => services.actionRunner.uninstallApp(OPEN_CLOCK.target));
  expect(await screen.findByText(/This app isn’t on your phone/)).toBeOnTheScreen();
});

test('trying a task without an automation app says what to install', async () => {
  const { actionRunner } = await renderField({ type: 'automationTask', target: 'Lights off' });
  actionRunner.uninstallApp('net.dinglisch.android.taskerm');
  await pressButton('Try it');
  expect(screen.getByText(/There’s no automation app/)).toBeOnTheScreen();
});

test('a lapsed user sees the action, and why it cannot be changed', async () => {
  await renderField(OPEN_CLOCK, lapsePro);
  expect(await screen.findByText('Open Clock')).toBeOnTheScreen();
  expect(screen.getByText(/Changing it needs Inlay Pro/)).toBeOnTheScreen();
});
