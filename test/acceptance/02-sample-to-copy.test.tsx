import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { readTemplate } from '../../src/tasks/templates/readTemplate';
import { createTestRuntime } from '../support/createTestRuntime';
import { placeAndEdit, saveTemplate } from '../support/editorScreen';

test('saving a sample with another text colour creates a user copy and leaves the sample unchanged', async () => {
  const runtime = createTestRuntime();
  const { templates, instances } = runtime.repositories;
  const sample = (await readTemplate(runtime.repositories, 'glance'))!;
  const sampleJson = JSON.stringify(sample);
  await placeAndEdit(runtime, sample);

  await fireEventAsync.press(within(screen.getByLabelText('Text')).getByRole('radio', { name: 'Red' }));
  await saveTemplate();

  const [copy, ...otherTemplates] = await templates.readAll();
  const getTextColor = (template: typeof sample) => template.variables.find(({ label }) => label === 'Text')?.value;
  expect(otherTemplates).toEqual([]);
  expect(copy).toMatchObject({ source: 'user', name: sample.name, layers: sample.layers });
  expect(getTextColor(copy!)).not.toBe(getTextColor(sample));
  expect(await instances.readAll()).toMatchObject([{ templateId: copy!.id }]);
  expect(JSON.stringify(await readTemplate(runtime.repositories, 'glance'))).toBe(sampleJson);
});
