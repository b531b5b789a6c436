import { EMPTY_READINGS } from '../../constants/emptyReadings';
import { MS_PER_MINUTE } from '../../engine/time/timeUnits';
import { getDayStartMs, getEpochDay } from '../../engine/time/zones';
import type { Dependencies } from '../../types/dependencies';
import type { PermissionId } from '../../types/permission';
import type { DataSource, Readings, Snapshot } from '../../types/snapshot';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';
import type { StorageRuntime } from '../runtime';
import { type ReadContext, SOURCE_DEFINITIONS, type SourceDefinition } from './sourceDefinitions';

export type SourceProblem =
  | { readonly type: 'permissionDenied'; readonly permission: PermissionId }
  | { readonly type: 'failed'; readonly message: string };

export interface SourceStatus {
  /** The time of the last read or attempt. */
  readonly readAtMs: number;
  /** When a cached value is next read again; null if the value is not cached. */
  readonly expiresAtMs: number | null;
  readonly problem: SourceProblem | null;
}

export interface SnapshotReader {
  /** Reads the sources in `dependencies`. Any other source, and one that is denied, fails or times out, is null. */
  readSnapshot(dependencies: Dependencies): Promise<Snapshot>;
  /** Discards the cached values of `sources`, or of all sources. */
  invalidate(sources?: Iterable<DataSource>): void;
  /** Null if the source has not been read in this process. */
  getSourceStatus(source: DataSource): SourceStatus | null;
}

interface SourceResult {
  readonly value: Readings[DataSource];
  readonly status: SourceStatus;
}

interface CacheEntry extends SourceResult {
  /** The inputs of the read, serialised. */
  readonly key: string;
}

/** Leaves time to draw within the 8 s that a broadcast receiver waits for the refresh task. */
export const SOURCE_TIMEOUT_MS = 3000;

function getExpiryMs({ nowMs, environment: { timeZone }, settings }: ReadContext, changeTimeMs: number | null): number {
  return Math.min(
    nowMs + settings.minIntervalMin * MS_PER_MINUTE,
    getDayStartMs(getEpochDay(nowMs, timeZone) + 1, timeZone),
    changeTimeMs !== null && changeTimeMs > nowMs ? changeTimeMs : Infinity,
  );
}

function isFresh({ readAtMs, expiresAtMs }: SourceStatus, nowMs: number): boolean {
  return expiresAtMs !== null && readAtMs <= nowMs && nowMs < expiresAtMs;
}

function createProblemResult(nowMs: number, problem: SourceProblem): SourceResult {
  return { value: null, status: { readAtMs: nowMs, expiresAtMs: null, problem } };
}

export function createSnapshotReader({ services, repositories }: StorageRuntime): SnapshotReader {
  const cache = new Map<DataSource, CacheEntry>();
  const statuses = new Map<DataSource, SourceStatus>();
  let invalidationCount = 0;

  async function readCachedSource(source: DataSource, context: ReadContext): Promise<SourceResult> {
    const { read, optionalPermission, getChangeTimeMs }: SourceDefinition<SourceResult['value']> =
      SOURCE_DEFINITIONS[source];
    const { nowMs, environment, settings } = context;
    const isComplete = !optionalPermission || (await services.permissions.isGranted(optionalPermission));
    const key = [
      environment.timeZone,
      environment.locale,
      settings.billingDay,
      settings.minIntervalMin,
      isComplete,
    ].join();
    const entry = cache.get(source);
    if (entry?.key === key && isFresh(entry.status, nowMs)) return entry;

    const invalidationCountBeforeRead = invalidationCount;
    const value = await read(context);
    const expiresAtMs = getExpiryMs(context, getChangeTimeMs?.(value) ?? null);
    const result = { value, status: { readAtMs: nowMs, expiresAtMs, problem: null } };
    // A read that started before `invalidate` may hold the value that was to be discarded.
    if (invalidationCount === invalidationCountBeforeRead) cache.set(source, { ...result, key });
    return result;
  }

  async function readSource(source: DataSource, context: ReadContext): Promise<SourceResult> {
    const { permission, isCached, read } = SOURCE_DEFINITIONS[source];
    if (permission && !(await services.permissions.isGranted(permission))) {
      cache.delete(source);
      return createProblemResult(context.nowMs, { type: 'permissionDenied', permission });
    }
    if (isCached) return readCachedSource(source, context);
    return { value: await read(context), status: { readAtMs: context.nowMs, expiresAtMs: null, problem: null } };
  }

  async function readSourceOrNull(source: DataSource, context: ReadContext): Promise<SourceResult['value']> {
    const { value, status } = await rejectAfterTimeout(readSource(source, context), SOURCE_TIMEOUT_MS).catch(error =>
      createProblemResult(context.nowMs, { type: 'failed', message: getErrorMessage(error) }),
    );
    statuses.set(source, status);
    return value;
  }

  return {
    async readSnapshot(dependencies) {
      const [environment, settings, { locations }] = await Promise.all([
        services.deviceData.readEnvironment(),
        repositories.settings.read(),
        repositories.locations.read(),
      ]);
      const nowMs = services.clock.getNowMs();
      const context = { services, repositories, nowMs, environment, settings, dependencies };
      const entries = [...dependencies.sources].map(async source => [source, await readSourceOrNull(source, context)]);
      const readings: Partial<Readings> = Object.fromEntries(await Promise.all(entries));
      const { units, billingDay } = settings;
      return { ...environment, ...EMPTY_READINGS, ...readings, nowMs, units, billingDay, locations };
    },
    invalidate(sources = [...cache.keys()]) {
      invalidationCount += 1;
      for (const source of sources) cache.delete(source);
    },
    getSourceStatus: source => statuses.get(source) ?? null,
  };
}
