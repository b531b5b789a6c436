import { act, screen } from '@testing-library/react-native';
import { createTestRuntime, unlockPro } from '../../../../test/support/createTestRuntime';
import { renderEditorPanel } from '../../../../test/support/renderEditorPanel';
import { createTemplate } from '../../../../test/support/templates';
import { pressButton, pressControl, typeText } from '../../../../test/support/userActions';
import { ActionField } from '../../../components/ActionField';
import { WidgetTab } from './WidgetTab';

const template = createTemplate([]);

test('a preset sets both sides', async () => {
  const { getTemplate } = await renderEditorPanel(<WidgetTab />, { template });
  await pressControl('radio', '4 × 2');
  expect(getTemplate()).toMatchObject({ widthDp: 360, heightDp: 170 });
});

test('an exact width is stored', async () => {
  const { getTemplate } = await renderEditorPanel(<WidgetTab />, { template });
  await typeText('Width (dp)', '250');
  expect(getTemplate().widthDp).toBe(250);
});

test('an empty name is refused and the last name is kept', async () => {
  const { getTemplate } = await renderEditorPanel(<WidgetTab />, { template });
  await typeText('Design name', ' ');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(getTemplate().name).toBe('Test');
});

test('a free user cannot lock a widget', async () => {
  const { getDraft } = await renderEditorPanel(<WidgetTab />, { template });
  await pressControl('switch', 'Lock widget');
  expect(screen.getByRole('heading', { name: /Inlay Pro/ })).toBeOnTheScreen();
  expect(getDraft().locked).toBe(false);
});

test('a free user can unlock a widget', async () => {
  const { getDraft } = await renderEditorPanel(<WidgetTab />, { template, locked: true });
  await pressControl('switch', 'Lock widget');
  expect(getDraft().locked).toBe(false);
});

test('setting an action offers to lock the widget', async () => {
  const runtime = createTestRuntime();
  await unlockPro(runtime);
  const { getDraft } = await renderEditorPanel(<WidgetTab />, { template }, runtime);
  act(() => screen.UNSAFE_getByType(ActionField).props.onChange({ type: 'refresh', target: '' }));
  await pressButton('Lock');
  expect(getDraft()).toMatchObject({ locked: true, tapAction: { type: 'refresh' } });
});
