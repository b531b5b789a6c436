import { compileTemplate } from '../../engine/template/compileTemplate';
import { NO_DEPENDENCIES } from '../../engine/variables/dependencies';
import type { Repositories } from '../../storage/createRepositories';
import type { Dependencies } from '../../types/dependencies';
import { readTemplate } from '../templates/readTemplate';

/** One entry per placed widget. */
export async function listPlacedDependencies(repositories: Repositories): Promise<Dependencies[]> {
  const instances = await repositories.instances.readAll();
  const templates = await Promise.all(instances.map(instance => readTemplate(repositories, instance.templateId)));
  return templates.map(template => (template ? compileTemplate(template).dependencies : NO_DEPENDENCIES));
}
