import { assignTemplate } from '../../src/tasks/widgets/assignTemplate';
import type { Template } from '../../src/types/template';
import { waitForRefresh, type TestRuntime } from './createTestRuntime';

/** Places a widget that shows `template`, at the template's size. Resolves to its host id once it is drawn. */
export async function placeTemplate(runtime: TestRuntime, template: Template) {
  const { widgetHost } = runtime.services;
  if (template.source !== 'sample') await runtime.repositories.templates.write(template);
  const hostId = widgetHost.placeWidget([{ widthDp: template.widthDp, heightDp: template.heightDp }]);
  await widgetHost.takeLaunchRequest();
  await assignTemplate(runtime, hostId, template.id);
  await waitForRefresh(runtime);
  return hostId;
}
