import { strToU8 } from 'fflate';
import { createFileStem } from '../../engine/transfer/createFileStem';
import { encodeThemeArchive } from '../../engine/transfer/encodeThemeArchive';
import { convertToRefused, REFUSALS } from '../../engine/transfer/refusals';
import type { Template } from '../../types/template';
import type { ExportResult } from '../../types/transfer';
import { hashBytes } from '../../utils/hashBytes';
import type { Runtime } from '../runtime';
import { collectAssetBundle } from '../transfer/collectAssetBundle';

export interface NewTheme {
  readonly name: string;
  readonly author: string;
  readonly templates: readonly Template[];
}

/** A later package of the same name and author gets the same id, and so installs as an update. */
function createThemeId({ name, author }: NewTheme): string {
  return `theme-${hashBytes(strToU8(JSON.stringify([name.trim(), author.trim()]).toLowerCase()))}`;
}

/** Saves a package of the templates and their assets, through the system's picker. Rejects if a read or write fails. */
export async function exportTheme(runtime: Runtime, theme: NewTheme): Promise<ExportResult> {
  const { name, author, templates } = theme;
  try {
    const bytes = await encodeThemeArchive({
      manifest: { id: createThemeId(theme), name, author },
      templates: templates.map(template => ({ ...template, id: `templates/${encodeURIComponent(template.id)}.json` })),
      assets: await collectAssetBundle(runtime, templates, REFUSALS.themeSize),
    });
    const fileName = `${createFileStem(name)}.zip`;
    const isSaved = await runtime.services.documentPicker.saveDocument(fileName, 'application/zip', bytes);
    return { type: isSaved ? 'saved' : 'cancelled' };
  } catch (error) {
    return convertToRefused(error);
  }
}
