import { act, screen } from '@testing-library/react-native';
import { createDeferred } from '../../../test/support/createDeferred';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

/** Opens the Template picker for a new widget. An assignment is pending until `finishAssignment` is called. */
async function openPicker() {
  const runtime = createTestRuntime();
  runtime.services.widgetHost.placeWidget();
  await renderApp(runtime);
  const refresh = createDeferred();
  jest.spyOn(runtime.widgetRefresher, 'refreshAfterChange').mockReturnValue(refresh.promise);
  return { runtime, finishAssignment: () => act(async () => refresh.resolve()) };
}

test('a second choice is ignored while the first is being assigned', async () => {
  const { runtime, finishAssignment } = await openPicker();
  await pressButton('Battery ring');
  await pressButton('Dot matrix');
  await finishAssignment();
  expect(await runtime.repositories.instances.readAll()).toMatchObject([{ templateId: 'battery-ring' }]);
});

test('going back during an assignment stays on the Widget list', async () => {
  const { finishAssignment } = await openPicker();
  await pressButton('Battery ring');
  await pressButton('Back');
  await finishAssignment();
  expect(screen.getByRole('button', { name: 'New widget' })).toBeOnTheScreen();
});
