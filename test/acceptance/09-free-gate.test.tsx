import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../support/createTestRuntime';
import { placeAndEdit } from '../support/editorScreen';
import { createTextWidgetTemplate, findInstance } from '../support/placedWidgets';
import { pressButton, pressControl } from '../support/userActions';

test('"Tap action" shows a free user the paywall, and no action is saved', async () => {
  const runtime = createTestRuntime();
  const hostId = await placeAndEdit(runtime, createTextWidgetTemplate('Hello'));

  await pressControl('tab', 'Widget');
  await pressButton(/Tap action/);

  expect(screen.getByRole('heading', { name: 'Inlay Pro' })).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.queryByText('When tapped')).toBeNull();
  await pressButton('Save');
  await screen.findByText('Saved. Your widget is up to date.');
  expect((await findInstance(runtime, hostId)).tapAction).toBeNull();
});
