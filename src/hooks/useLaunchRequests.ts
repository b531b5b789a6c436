import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import type { LaunchRequest } from '../services/WidgetHost';
import type { Repositories } from '../storage/createRepositories';
import type { RootStackParamList } from '../types/navigation';
import { useAppNavigation } from './useAppNavigation';
import { useReportFailure } from './useReportFailure';
import { useRuntime } from './useRuntime';

interface Route {
  readonly name: keyof RootStackParamList;
  readonly params?: { readonly hostId: number; readonly templateId?: string };
}

async function resolveRoute(request: LaunchRequest, repositories: Repositories): Promise<Route> {
  if (request.type === 'openScreen') return { name: request.screen };
  const { hostId } = request;
  const instance = (await repositories.instances.readAll()).find(candidate => candidate.hostId === hostId);
  // The Widget list has the unlock prompt.
  if (instance?.locked) return { name: 'WidgetList', params: { hostId } };
  if (instance && request.type === 'edit')
    return { name: 'Editor', params: { hostId, templateId: instance.templateId } };
  return { name: 'TemplatePicker', params: { hostId } };
}

/** Opens the screen that a widget tap, a placement or another app asked for. The Editor guards its unsaved draft. */
export function useLaunchRequests(): void {
  const { services, repositories } = useRuntime();
  const navigation = useAppNavigation();
  const reportFailure = useReportFailure();

  useEffect(() => {
    function isEditing(hostId: number | undefined): boolean {
      // The state is undefined until the navigator has mounted.
      const routes = navigation.getState()?.routes ?? [];
      return routes.some(
        ({ name, params }) => name === 'Editor' && params && 'hostId' in params && params.hostId === hostId,
      );
    }

    async function openRequestedScreen(): Promise<void> {
      const request = await services.widgetHost.takeLaunchRequest();
      if (!request) return;
      const route = await resolveRoute(request, repositories);
      if (route.name === 'Editor' && isEditing(route.params?.hostId)) return;
      const routes = route.name === 'WidgetList' ? [route] : [{ name: 'WidgetList' }, route];
      navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    }

    const handleRequest = (): void => void openRequestedScreen().catch(reportFailure);
    // Subscribing first ensures that no request falls between the two calls.
    const unsubscribe = services.widgetHost.subscribeToLaunchRequests(handleRequest);
    handleRequest();
    return unsubscribe;
  }, [services, repositories, navigation, reportFailure]);
}
