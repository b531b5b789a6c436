import { lazy, Suspense, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import type { Services } from './services/Services';
import { createRuntime, type Runtime } from './tasks/runtime';

// Kotlin refers to both names.
export const ROOT_COMPONENT_NAME = 'Inlay';
const REFRESH_TASK_NAME = 'RefreshWidgets';

// A widget refresh starts this bundle without an activity, and must not load the screens.
const App = lazy(async () => ({ default: (await import('./App')).App }));

export function registerApp(services: Services): Runtime {
  const runtime = createRuntime(services);

  function Root(): ReactElement {
    return (
      <Suspense>
        <App runtime={runtime} />
      </Suspense>
    );
  }

  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
  AppRegistry.registerHeadlessTask(REFRESH_TASK_NAME, () => runtime.widgetRefresher.refreshWidgets);
  return runtime;
}
