import type { Repositories } from '../../storage/createRepositories';
import { createUniqueName } from '../../utils/createUniqueName';

/** Resolves to `name`, with a number appended if a user template other than `id` has it. */
export async function createUserTemplateName(repositories: Repositories, id: string, name: string): Promise<string> {
  const otherTemplates = (await repositories.templates.readAll()).filter(
    other => other.source === 'user' && other.id !== id,
  );
  return createUniqueName(name, candidate => otherTemplates.some(other => other.name === candidate));
}
