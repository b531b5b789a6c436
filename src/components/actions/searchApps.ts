import { createSearchKey } from '../../engine/locations/createSearchKey';
import type { InstalledApp } from '../../services/ActionRunner';
import { createQueryMatcher } from '../../utils/createQueryMatcher';

/** The apps whose label holds every word of `query`, sorted by label. Letter case and accents are ignored. */
export function searchApps(apps: readonly InstalledApp[], query: string): InstalledApp[] {
  const matchesQuery = createQueryMatcher(createSearchKey(query));
  return apps
    .map(app => ({ app, key: createSearchKey(app.label) }))
    .filter(({ key }) => matchesQuery(key))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ app }) => app);
}
