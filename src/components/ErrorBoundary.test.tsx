import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { renderComponent } from '../../test/support/renderComponent';
import { pressButton } from '../../test/support/userActions';
import { AppText } from './AppText';

test('the app can be reopened after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Subject() {
    if (shouldThrow) throw new Error('render failed');
    return <AppText>Recovered</AppText>;
  }
  await renderComponent(createTestRuntime(), <Subject />);

  shouldThrow = false;
  await pressButton('Back to your widgets');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
