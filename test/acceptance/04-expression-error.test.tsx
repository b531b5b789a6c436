import { fireEventAsync, screen } from '@testing-library/react-native';
import { COLORS } from '../../src/constants/theme';
import { createTestRuntime } from '../support/createTestRuntime';
import { createTemplateWith } from '../support/editingFixtures';
import { placeAndEdit, saveTemplate } from '../support/editorScreen';
import { pressButton } from '../support/userActions';

test('`$5/$` shows a red error under the field and ERR on the widget', async () => {
  const runtime = createTestRuntime();
  const hostId = await placeAndEdit(runtime, createTemplateWith([]));

  await pressButton('Add text');
  await fireEventAsync.changeText(screen.getByDisplayValue('Your text'), '$5/$');

  expect(screen.getByRole('alert')).toHaveStyle({ color: COLORS.error });
  await saveTemplate();
  expect(runtime.services.widgetHost.getWidget(hostId).frame?.description).toBe('ERR');
});
