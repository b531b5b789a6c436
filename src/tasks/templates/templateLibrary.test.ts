import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { createTemplate } from '../../../test/support/templates';
import { duplicateTemplate } from './templateLibrary';

test('each copy of a template gets a distinct name', async () => {
  const runtime = createTestRuntime();
  const template = { ...createTemplate([]), name: 'Clock' };
  await duplicateTemplate(runtime, template);
  await duplicateTemplate(runtime, template);
  const copies = await runtime.repositories.templates.readAll();
  expect(copies.map(copy => copy.name)).toEqual(['Clock copy', 'Clock copy 2']);
});
