import { act, screen } from '@testing-library/react-native';
import { createWidgetRuntime, getShownText, placeText } from '../../../test/support/placedWidgets';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressButton, pressControl } from '../../../test/support/userActions';
import { AutomationSettingsScreen } from './AutomationSettingsScreen';

async function renderEnabled(variableNames: string[] = []) {
  const runtime = createWidgetRuntime();
  const { automation } = runtime.services;
  await automation.setEnabled(true);
  variableNames.forEach(name => automation.sendVariable(name, '8200'));
  const hostId = await placeText(runtime, '{auto.steps}');
  await renderComponent(runtime, <AutomationSettingsScreen />);
  return { runtime, automation, hostId };
}

test('variables are refused until the switch is turned on', async () => {
  const runtime = createWidgetRuntime();
  await renderComponent(runtime, <AutomationSettingsScreen />);
  expect(runtime.services.automation.sendVariable('steps', '1')).toBe(false);
  await pressControl('switch', 'Receive variables');
  expect(runtime.services.automation.sendVariable('steps', '1')).toBe(true);
});

test('the token can be copied', async () => {
  const { runtime, automation } = await renderEnabled();
  await pressControl('radio', 'Broadcast');
  await pressButton('Copy token');
  expect(runtime.services.clipboard.state.get().text).toBe(automation.state.get().token);
});

test('the token is replaced only after a confirmation', async () => {
  const { automation } = await renderEnabled();
  const oldToken = automation.state.get().token;
  await pressControl('radio', 'Broadcast');
  await pressButton('New token');
  expect(automation.state.get().token).toBe(oldToken);
  await pressButton('Replace token');
  expect(screen.queryByText(oldToken)).toBeNull();
  expect(screen.getByText(automation.state.get().token)).toBeOnTheScreen();
});

test('a variable that arrives while the screen is open is listed', async () => {
  const { automation } = await renderEnabled();
  await act(async () => automation.sendVariable('song', 'Clair de lune'));
  expect(await screen.findByText('Clair de lune')).toBeOnTheScreen();
});

test('tapping a variable copies its reference', async () => {
  const { runtime } = await renderEnabled(['steps']);
  await pressButton(/^steps/);
  expect(runtime.services.clipboard.state.get().text).toBe('{auto.steps}');
});

test('deleting a variable removes it from the list and from widgets', async () => {
  const { runtime, hostId } = await renderEnabled(['steps']);
  await pressButton('Delete steps');
  await pressButton('Delete');
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  expect(getShownText(runtime, hostId)).toBe('--');
});

test('deleting all includes the variables beyond the first page', async () => {
  const { automation } = await renderEnabled(Array.from({ length: 25 }, (_, index) => `value${index}`));
  await pressButton('Delete all');
  await pressButton('Delete');
  expect(await automation.listVariables()).toEqual([]);
});
