import { screen } from '@testing-library/react-native';
import { getSampleTemplate } from '../../src/storage/sampleTemplates';
import { createTestRuntime, unlockPro } from '../support/createTestRuntime';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('a paid user exports a template and imports the file, and an identical template appears with a new id', async () => {
  const runtime = createTestRuntime();
  const { documentPicker } = runtime.services;
  const original = { ...getSampleTemplate('battery-ring'), id: 'kitchen', name: 'Kitchen', source: 'user' };
  await runtime.repositories.templates.write(original);
  await unlockPro(runtime);
  await renderApp(runtime, 'TemplatePicker', { source: 'user' });

  await pressButton('More for Kitchen');
  await pressButton(/^Export/);
  await screen.findByText('Exported “Kitchen”');
  documentPicker.queueFile(documentPicker.savedFiles[0]);
  await pressButton('Import a design');
  await pressButton('Import');

  const [, imported] = await runtime.repositories.templates.readAll();
  expect(imported).toEqual({ ...original, id: expect.not.stringMatching(/^kitchen$/) });
  expect(screen.getAllByRole('button', { name: 'Kitchen' })).toHaveLength(2);
});
