import { createSearchKey } from '../../engine/locations/createSearchKey';
import type { InstalledApp } from '../../services/ActionRunner';

/** The apps whose label holds every word of `query`, sorted by label. Letter case and accents are ignored. */
export function searchApps(apps: readonly InstalledApp[], query: string): InstalledApp[] {
  const words = createSearchKey(query).split(' ');
  return apps
    .map(app => ({ app, key: createSearchKey(app.label) }))
    .filter(({ key }) => words.every(word => key.includes(word)))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ app }) => app);
}
