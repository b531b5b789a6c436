import { createFileStem } from '../../engine/transfer/createFileStem';
import { convertToRefused, REFUSALS } from '../../engine/transfer/refusals';
import { encodeTemplateFile } from '../../engine/transfer/templateFile';
import type { Template } from '../../types/template';
import type { ExportResult } from '../../types/transfer';
import type { Runtime } from '../runtime';
import { collectAssetBundle } from './collectAssetBundle';

/** Saves the template and its assets as one file, through the system's picker. Rejects if a read or write fails. */
export async function exportTemplate(runtime: Runtime, template: Template): Promise<ExportResult> {
  try {
    const assets = await collectAssetBundle(runtime, [template], REFUSALS.templateFileSize);
    const bytes = await encodeTemplateFile({ template, assets });
    const fileName = `${createFileStem(template.name)}.json`;
    const isSaved = await runtime.services.documentPicker.saveDocument(fileName, 'application/json', bytes);
    return { type: isSaved ? 'saved' : 'cancelled' };
  } catch (error) {
    return convertToRefused(error);
  }
}
