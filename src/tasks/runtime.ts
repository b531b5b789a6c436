import { createRenderer } from '../rendering/createRenderer';
import type { Renderer } from '../rendering/Renderer';
import type { Services } from '../services/Services';
import { createRepositories, type Repositories } from '../storage/createRepositories';
import { createWidgetRefresher, type WidgetRefresher } from './refresh/createWidgetRefresher';
import { createSnapshotReader, type SnapshotReader } from './snapshot/createSnapshotReader';
import { createWeatherUpdater, type WeatherUpdater } from './weather/createWeatherUpdater';

/** The stateful objects of one process. The screens and the headless task share them. */
export interface Runtime {
  readonly services: Services;
  readonly repositories: Repositories;
  readonly renderer: Renderer;
  readonly snapshotReader: SnapshotReader;
  readonly weatherUpdater: WeatherUpdater;
  readonly widgetRefresher: WidgetRefresher;
}

export type StorageRuntime = Pick<Runtime, 'services' | 'repositories'>;

export function createRuntime(services: Services): Runtime {
  const repositories = createRepositories(services.fileStore, services.clock);
  const renderer = createRenderer({
    skia: services.skia,
    assetStore: services.assetStore,
    fileStore: services.fileStore,
    readFonts: repositories.fonts.readAll,
    readIconSets: repositories.iconSets.readAll,
  });
  repositories.fonts.subscribe(renderer.invalidateUserAssets);
  repositories.iconSets.subscribe(renderer.invalidateUserAssets);
  const snapshotReader = createSnapshotReader({ services, repositories });
  const weatherUpdater = createWeatherUpdater({ services, repositories });
  const widgetRefresher = createWidgetRefresher({ services, repositories, renderer, snapshotReader, weatherUpdater });
  return { services, repositories, renderer, snapshotReader, weatherUpdater, widgetRefresher };
}
