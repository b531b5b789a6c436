import type { Template } from '../../types/template';
import type { Runtime } from '../runtime';
import { readTemplate } from '../templates/readTemplate';
import { listDetachedWidgetInstances } from './detachedInstances';

/** The templates of widgets that disappeared without being removed, as in a launcher's restore; newest first. */
export async function listDetachedTemplates({ repositories }: Pick<Runtime, 'repositories'>): Promise<Template[]> {
  const instances = await listDetachedWidgetInstances(repositories);
  const templateIds = [...new Set(instances.map(instance => instance.templateId))];
  const templates = await Promise.all(templateIds.map(templateId => readTemplate(repositories, templateId)));
  return templates.filter(template => template !== null);
}
