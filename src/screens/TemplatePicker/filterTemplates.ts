import type { Option } from '../../components/option';
import { SAMPLE_CATEGORIES } from '../../storage/sampleTemplates';
import type { Template } from '../../types/template';
import { createQueryMatcher } from '../../utils/createQueryMatcher';

export const ALL_CATEGORIES = '';

/** `All`, then the categories that have a template: the samples' in their order, then the others. */
export function listCategoryOptions(templates: readonly Template[]): Option<string>[] {
  const usedCategories = templates.map(({ category }) => category);
  const sampleCategories = SAMPLE_CATEGORIES.filter(category => usedCategories.includes(category));
  const categories = new Set([ALL_CATEGORIES, ...sampleCategories, ...usedCategories]);
  return [...categories].map(value => ({ value, label: value === ALL_CATEGORIES ? 'All' : value }));
}

/** The templates whose name or category holds every word of `query`, in any letter case. */
export function searchTemplates(templates: readonly Template[], query: string): Template[] {
  const matchesQuery = createQueryMatcher(query);
  return templates.filter(({ name, category }) => matchesQuery(`${name} ${category}`));
}

export function moveTemplateToStart(templates: readonly Template[], templateId: string | undefined): Template[] {
  return [...templates.filter(({ id }) => id === templateId), ...templates.filter(({ id }) => id !== templateId)];
}
