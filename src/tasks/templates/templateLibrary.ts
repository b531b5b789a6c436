import type { Template } from '../../types/template';
import { createId } from '../../utils/createId';
import type { Runtime } from '../runtime';
import { createUserTemplateName } from './createUserTemplateName';

export type DeleteTemplateResult =
  { readonly type: 'deleted' } | { readonly type: 'inUse'; readonly widgetCount: number };

function getTimestamp({ services }: Runtime): string {
  return new Date(services.clock.getNowMs()).toISOString();
}

/** Stores a user copy of a template from any source. */
export async function duplicateTemplate(runtime: Runtime, template: Template): Promise<void> {
  const id = createId();
  await runtime.repositories.templates.write({
    ...template,
    id,
    name: await createUserTemplateName(runtime.repositories, id, `${template.name} copy`),
    source: 'user',
    themeId: null,
    updatedAt: getTimestamp(runtime),
  });
}

export async function renameTemplate(runtime: Runtime, templateId: string, name: string): Promise<void> {
  await runtime.repositories.templates.update(templateId, template => ({
    ...template,
    name,
    updatedAt: getTimestamp(runtime),
  }));
}

export async function deleteTemplate({ repositories }: Runtime, templateId: string): Promise<DeleteTemplateResult> {
  const instances = await repositories.instances.readAll();
  const widgetCount = instances.filter(instance => instance.templateId === templateId).length;
  if (widgetCount > 0) return { type: 'inUse', widgetCount };
  await repositories.templates.remove(templateId);
  return { type: 'deleted' };
}
