import { isCurrentLocationUsed } from '../../engine/locations/usedLocations';
import { resolveLocationReference } from '../../engine/variables/locationReferences';
import type { Dependencies } from '../../types/dependencies';
import type { SavedLocations } from '../../types/location';
import type { WidgetProblem } from '../../types/widgetStatus';
import { listMissingPermissions } from '../permissions/listMissingPermissions';
import type { PlacedWidget } from '../refresh/placedWidget';
import type { Runtime } from '../runtime';

function listLocationProblems({ locationReferences }: Dependencies, saved: SavedLocations): WidgetProblem[] {
  if (isCurrentLocationUsed(locationReferences, saved.locations) && saved.positionAttempt?.status === 'off')
    return [{ type: 'locationOff' }];

  const hasUnknownLocation = [...locationReferences].some(
    reference => !resolveLocationReference(reference, saved.locations),
  );
  return hasUnknownLocation ? [{ type: 'noLocation' }] : [];
}

/** One problem for each cause, because a lost connection or a refused key affects every location alike. */
async function listWeatherProblems(
  { weatherUpdater }: Runtime,
  widget: PlacedWidget,
  { locations }: SavedLocations,
): Promise<WidgetProblem[]> {
  const statuses = await weatherUpdater.getWeatherStatuses(widget.weatherLocationIds);
  const causes = new Set(statuses.flatMap(status => status.failureCause ?? []));
  return [...causes].map(cause => ({
    type: 'weather',
    cause,
    locationName: locations
      .filter(({ id }) => statuses.some(status => status.locationId === id && status.failureCause === cause))
      .map(location => location.name)
      .join(', '),
  }));
}

async function listSourceProblems(runtime: Runtime, { sources, permissions }: Dependencies): Promise<WidgetProblem[]> {
  const { services, repositories, snapshotReader } = runtime;
  const missingPermissions = await listMissingPermissions(runtime, permissions);
  const problems: WidgetProblem[] = missingPermissions.map(permission => ({ type: 'permission', permission }));

  if (sources.has('mail') && (await repositories.mailAccounts.read()).accounts.length === 0) {
    problems.push({ type: 'noMailAccount' });
  }
  if (sources.has('automation') && !(await services.automation.getConfiguration()).isEnabled) {
    problems.push({ type: 'automationOff' });
  }
  for (const source of sources) {
    if (snapshotReader.getSourceStatus(source)?.problem?.type === 'failed') {
      problems.push({ type: 'sourceFailed', source });
    }
  }
  return problems;
}

function listDrawingProblems({ publishedFrame, failureCount }: PlacedWidget): WidgetProblem[] {
  const scene = publishedFrame?.variants[0]?.scene;
  const problems: WidgetProblem[] = [];
  if (failureCount > 0) problems.push({ type: 'refreshFailed' });
  if (scene?.diagnostics.length) problems.push({ type: 'expressionError' });
  if (scene?.missingAssets.length) problems.push({ type: 'missingAsset' });
  return problems;
}

export async function listWidgetProblems(runtime: Runtime, widget: PlacedWidget): Promise<WidgetProblem[]> {
  const savedLocations = await runtime.repositories.locations.read();
  return [
    ...listDrawingProblems(widget),
    ...(await listSourceProblems(runtime, widget.dependencies)),
    ...listLocationProblems(widget.dependencies, savedLocations),
    ...(await listWeatherProblems(runtime, widget, savedLocations)),
  ];
}
