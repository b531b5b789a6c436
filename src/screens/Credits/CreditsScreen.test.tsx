import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressText } from '../../../test/support/userActions';
import { LICENSES } from './credits';
import { CreditsScreen } from './CreditsScreen';

test('pressing a font shows its license', async () => {
  await renderComponent(createTestRuntime(), <CreditsScreen />);
  await pressText('Outfit');
  expect(await screen.findByText(/Outfit Project Authors/)).toBeOnTheScreen();
});

test.each(LICENSES)('the license of $title ships with the app', async ({ path }) => {
  const bytes = await createTestRuntime().services.assetStore.readAsset(path);
  expect(bytes.length).toBeGreaterThan(0);
});
