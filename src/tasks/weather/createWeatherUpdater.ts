import { getEarliestTimeMs } from '../../engine/scheduling/getNextChangeAtMs';
import type { Location } from '../../types/location';
import type { WeatherRecord, WeatherStatus } from '../../types/weatherRequest';
import type { StorageRuntime } from '../runtime';
import {
  createRequestState,
  findMatchingRequest,
  getApiKey,
  getRequestDueAtMs,
  getRequestSignature,
} from './requestPolicy';

export interface WeatherUpdateResult {
  /** Whether any cache was replaced. */
  readonly hasChanged: boolean;
  /** The locations for which this call sent a request. A request joined while in flight is not included. */
  readonly requestedLocationIds: readonly string[];
}

export interface WeatherUpdater {
  /**
   * Fetches the locations that are due and aborts the requests for all others, so an empty list cancels the job.
   * Concurrent calls share one request per location. `isForced` ignores the update interval, but not `Expires` or a
   * back-off. Rejects only if storage fails.
   */
  updateWeatherCaches(locationIds: readonly string[], options?: { isForced?: boolean }): Promise<WeatherUpdateResult>;
  /** Aborts the requests for locations that are not in `locationIds`, and starts none. */
  cancelUnreferencedRequests(locationIds: readonly string[]): void;
  /** At or before the present time if a request is due; null if none is to be made. */
  getNextRequestAtMs(locationIds: readonly string[]): Promise<number | null>;
  /** Ids of unknown locations are left out. */
  getWeatherStatuses(locationIds: readonly string[]): Promise<WeatherStatus[]>;
}

type UpdateOutcome = 'skipped' | 'failed' | 'updated';

interface PendingUpdate {
  readonly controller: AbortController;
  readonly outcome: Promise<UpdateOutcome>;
}

export function createWeatherUpdater({ services, repositories }: StorageRuntime): WeatherUpdater {
  const pendingUpdates = new Map<string, PendingUpdate>();
  /** Records that could not be written. Without them, a full disk would cause a request at every refresh. */
  const unsavedRecords = new Map<string, WeatherRecord>();

  async function readRecord(locationId: string): Promise<WeatherRecord | null> {
    return unsavedRecords.get(locationId) ?? repositories.weather.read(locationId);
  }

  async function writeRecord(record: WeatherRecord): Promise<void> {
    try {
      await repositories.weather.write(record);
      unsavedRecords.delete(record.id);
    } catch (error) {
      unsavedRecords.set(record.id, record);
      throw error;
    }
  }

  async function findLocation(locationId: string): Promise<Location | undefined> {
    const { locations } = await repositories.locations.read();
    return locations.find(location => location.id === locationId);
  }

  async function updateLocation(locationId: string, isForced: boolean, signal: AbortSignal): Promise<UpdateOutcome> {
    const location = await findLocation(locationId);
    if (location === undefined) {
      return 'skipped';
    }
    const [settings, record] = await Promise.all([repositories.settings.read(), readRecord(locationId)]);
    const signature = getRequestSignature(location, settings);
    const lastRequest = findMatchingRequest(record, signature);
    const nowMs = services.clock.getNowMs();
    const dueAtMs = getRequestDueAtMs(lastRequest, settings, nowMs, isForced);
    if (dueAtMs === null || dueAtMs > nowMs || signal.aborted) {
      return 'skipped';
    }

    const previousCache = record?.cache ?? null;
    const result = await services.weatherProviders[settings.provider].fetchForecast({
      location,
      nowMs,
      apiKey: getApiKey(settings),
      previousCache,
      providerState: lastRequest?.providerState ?? {},
      signal,
    });

    // The location may have been deleted or moved while the request was in flight.
    const latestLocation = await findLocation(locationId);
    if (signal.aborted || latestLocation === undefined || getRequestSignature(latestLocation, settings) !== signature) {
      return 'failed';
    }
    await writeRecord({
      id: locationId,
      cache: result.isSuccess ? result.cache : previousCache,
      lastRequest: createRequestState(result, lastRequest, signature, nowMs),
    });
    if (result.isSuccess) {
      return 'updated';
    }
    return result.cause === 'missingKey' ? 'skipped' : 'failed';
  }

  function startUpdate(locationId: string, isForced: boolean): PendingUpdate {
    const controller = new AbortController();
    const outcome = updateLocation(locationId, isForced, controller.signal).finally(() => {
      if (pendingUpdates.get(locationId)?.controller === controller) {
        pendingUpdates.delete(locationId);
      }
    });
    const update = { controller, outcome };
    pendingUpdates.set(locationId, update);
    return update;
  }

  function cancelUnreferencedRequests(locationIds: readonly string[]): void {
    pendingUpdates.forEach((update, locationId) => {
      if (!locationIds.includes(locationId)) {
        pendingUpdates.delete(locationId);
        update.controller.abort();
      }
    });
  }

  async function getWeatherStatuses(locationIds: readonly string[]): Promise<WeatherStatus[]> {
    const [settings, { locations }] = await Promise.all([repositories.settings.read(), repositories.locations.read()]);
    return Promise.all(
      locations
        .filter(location => locationIds.includes(location.id))
        .map(async location => {
          const record = await repositories.weather.read(location.id);
          const lastRequest = findMatchingRequest(
            await readRecord(location.id),
            getRequestSignature(location, settings),
          );
          return {
            locationId: location.id,
            fetchedAtMs: record?.cache ? Date.parse(record.cache.fetchedAt) : null,
            requestedAtMs: lastRequest?.requestedAtMs ?? null,
            nextRequestAtMs: getRequestDueAtMs(lastRequest, settings, services.clock.getNowMs(), false),
            failureCause: lastRequest?.failure?.cause ?? null,
          };
        }),
    );
  }

  return {
    cancelUnreferencedRequests,
    getWeatherStatuses,

    async updateWeatherCaches(locationIds, { isForced = false } = {}) {
      cancelUnreferencedRequests(locationIds);
      const updates = await Promise.all(
        locationIds.map(async locationId => {
          const joinedUpdate = pendingUpdates.get(locationId);
          const outcome = await (joinedUpdate ?? startUpdate(locationId, isForced)).outcome;
          return { locationId, outcome, hasSentRequest: joinedUpdate === undefined && outcome !== 'skipped' };
        }),
      );
      return {
        hasChanged: updates.some(update => update.outcome === 'updated'),
        requestedLocationIds: updates.filter(update => update.hasSentRequest).map(update => update.locationId),
      };
    },

    async getNextRequestAtMs(locationIds) {
      const statuses = await getWeatherStatuses(locationIds);
      return getEarliestTimeMs(statuses.map(status => status.nextRequestAtMs));
    },
  };
}
