import type { InstalledApp } from '../../services/ActionRunner';
import type { Runtime } from '../../tasks/runtime';
import { type RefreshedQuery, useRefreshedQuery } from '../useRefreshedQuery';

function listMailApps({ services }: Runtime): Promise<readonly InstalledApp[]> {
  return services.deviceData.listMailApps();
}

export function useMailApps(): RefreshedQuery<readonly InstalledApp[]> {
  return useRefreshedQuery(listMailApps);
}
