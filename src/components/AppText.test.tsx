import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';

test.each([
  [{ role: 'alert' }, 'polite'],
  [{ 'aria-live': 'polite' }, 'polite'],
  [{}, undefined],
] as const)('text with %j has the Android live region %s', (props, expectedLiveRegion) => {
  render(<AppText {...props}>Enter a name.</AppText>);
  expect(screen.getByText('Enter a name.').props.accessibilityLiveRegion).toBe(expectedLiveRegion);
});
