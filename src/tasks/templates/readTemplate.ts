import type { Repositories } from '../../storage/createRepositories';
import { getSampleTemplate } from '../../storage/sampleTemplates';
import type { Template } from '../../types/template';

/** Resolves to the sample or stored template with `id`, or to null. */
export async function readTemplate(repositories: Repositories, id: string): Promise<Template | null> {
  return getSampleTemplate(id) ?? repositories.templates.read(id);
}
