import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../support/createTestRuntime';
import { renderApp } from '../support/renderApp';

test('1. Empty state: a fresh install shows the placement steps', async () => {
  await renderApp(createTestRuntime());

  expect(await screen.findByText('Touch and hold an empty spot on your home screen.')).toBeOnTheScreen();
  expect(screen.getByText('Tap Widgets, then drag Inlay into place.')).toBeOnTheScreen();
  expect(screen.getByText('Pick a design and change anything you like.')).toBeOnTheScreen();
});
