import { compileTemplate } from '../../engine/template/compileTemplate';
import { applyExampleData } from '../../engine/variables/exampleData';
import type { Template } from '../../types/template';
import type { Runtime } from '../runtime';

/** The preview crosses a Binder transaction, and the launcher's dialog shows it small. */
const MAX_PREVIEW_SIDE_PX = 480;

/**
 * Asks the launcher to place a sample or stored template. If the user accepts, the next refresh creates the instance.
 * `unsupported`: the launcher does not take such requests.
 */
export async function pinTemplate(
  { services, renderer, snapshotReader }: Runtime,
  template: Template,
): Promise<'requested' | 'unsupported'> {
  const { dependencies } = compileTemplate(template);
  const { snapshot } = applyExampleData(await snapshotReader.readSnapshot(dependencies), dependencies);
  const size = { widthDp: template.widthDp, heightDp: template.heightDp };
  const scene = await renderer.loadScene(template, snapshot, size);
  const previewPngBase64 = renderer.encodeScene(scene, MAX_PREVIEW_SIDE_PX / Math.max(size.widthDp, size.heightDp));
  return (await services.widgetHost.requestPin(template.id, size, previewPngBase64)) ? 'requested' : 'unsupported';
}
