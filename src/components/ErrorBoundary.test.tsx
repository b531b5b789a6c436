import { fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { renderComponent } from '../../test/support/renderComponent';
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
  fireEvent.press(screen.getByRole('button', { name: 'Back to your widgets' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
