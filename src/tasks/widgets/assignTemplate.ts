import type { Runtime } from '../runtime';
import { storeAssignment } from './storeAssignment';

/** Shows the template in the widget `hostId`. Resolves when its frame is published. */
export async function assignTemplate(runtime: Runtime, hostId: number, templateId: string): Promise<void> {
  await storeAssignment(runtime, hostId, templateId);
  await runtime.widgetRefresher.refreshAfterChange();
}
