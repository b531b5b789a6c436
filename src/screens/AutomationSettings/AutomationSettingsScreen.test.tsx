import { act, screen } from '@testing-library/react-native';
import { createWidgetRuntime, getShownText, placeText } from '../../../test/support/placedWidgets';
import { pressControl, renderScreen } from '../../../test/support/renderScreen';
import { AutomationSettingsScreen } from './AutomationSettingsScreen';

async function renderEnabled(variableNames: string[] = []) {
  const runtime = createWidgetRuntime();
  const { automation } = runtime.services;
  await automation.setEnabled(true);
  variableNames.forEach(name => automation.sendVariable(name, '8200'));
  const hostId = await placeText(runtime, '{auto.steps}');
  await renderScreen(runtime, <AutomationSettingsScreen />);
  return { runtime, automation, hostId };
}

test('variables are refused until the switch is turned on', async () => {
  const runtime = createWidgetRuntime();
  await renderScreen(runtime, <AutomationSettingsScreen />);
  expect(runtime.services.automation.sendVariable('steps', '1')).toBe(false);
  await pressControl(runtime, 'switch', 'Receive variables');
  expect(runtime.services.automation.sendVariable('steps', '1')).toBe(true);
});

test('the token can be copied', async () => {
  const { runtime, automation } = await renderEnabled();
  await pressControl(runtime, 'radio', 'Broadcast');
  await pressControl(runtime, 'button', 'Copy token');
  expect(runtime.services.clipboard.state.get().text).toBe(automation.state.get().token);
});

test('the token is replaced only after a confirmation', async () => {
  const { runtime, automation } = await renderEnabled();
  const oldToken = automation.state.get().token;
  await pressControl(runtime, 'radio', 'Broadcast');
  await pressControl(runtime, 'button', 'New token');
  expect(automation.state.get().token).toBe(oldToken);
  await pressControl(runtime, 'button', 'Replace token');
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
  await pressControl(runtime, 'button', /^steps/);
  expect(runtime.services.clipboard.state.get().text).toBe('{auto.steps}');
});

test('deleting a variable removes it from the list and from widgets', async () => {
  const { runtime, hostId } = await renderEnabled(['steps']);
  await pressControl(runtime, 'button', 'Delete steps');
  await pressControl(runtime, 'button', 'Delete');
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  expect(getShownText(runtime, hostId)).toBe('--');
});

test('deleting all includes the variables beyond the first page', async () => {
  const { runtime, automation } = await renderEnabled(Array.from({ length: 25 }, (_, index) => `value${index}`));
  await pressControl(runtime, 'button', 'Delete all');
  await pressControl(runtime, 'button', 'Delete');
  expect(await automation.listVariables()).toEqual([]);
});
