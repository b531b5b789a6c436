import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createTestRuntime, restartRuntime } from '../support/createTestRuntime';
import { openEditor, saveTemplate } from '../support/editorScreen';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl, typeText } from '../support/userActions';

async function saveTemplateAndOpenMine() {
  const firstRuntime = createTestRuntime();
  await openEditor(firstRuntime, 'battery-ring');
  await pressControl('tab', 'Widget');
  await typeText('Design name', 'Kitchen');
  await saveTemplate();
  await screen.unmountAsync();

  const runtime = restartRuntime(firstRuntime);
  await renderApp(runtime, 'TemplatePicker');
  await pressControl('tab', 'Mine');
  return runtime;
}

test('a saved template is listed with its name and preview', async () => {
  const { device } = await saveTemplateAndOpenMine();
  const thumbnail = within(screen.getByRole('button', { name: 'Kitchen' })).getByTestId('thumbnail');
  await fireEventAsync(thumbnail, 'layout', { nativeEvent: { layout: { width: 170, height: 170 } } });
  const image = await waitFor(() => within(thumbnail).UNSAFE_getByType(Image));
  expect(image.props.alt).toContain(`${device.get().battery!.percent}`);
});

test('a saved template is ready to place', async () => {
  const runtime = await saveTemplateAndOpenMine();
  await pressButton('More for Kitchen');
  await pressButton('Add to home screen');
  const [template] = await runtime.repositories.templates.readAll();
  expect(await runtime.repositories.instances.readAll()).toMatchObject([{ templateId: template.id }]);
});
