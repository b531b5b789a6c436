import type { RefreshTrigger } from '../../types/dependencies';
import type { Location } from '../../types/location';
import type { PermissionId } from '../../types/permission';
import type { DataSource, Snapshot } from '../../types/snapshot';
import type { Evaluator } from '../expression/types';
import type { Value } from '../expression/values';
import { resolveLocationReference } from './locationReferences';

export type VariableGroup =
  | 'Time'
  | 'Battery'
  | 'Weather'
  | 'World clock'
  | 'Calendar'
  | 'System'
  | 'Network'
  | 'Traffic'
  | 'Notifications'
  | 'Sun and moon'
  | 'Automation'
  | 'Colours'
  | 'Template';

/** `date` is a date-time with no time of day; `bytes` is a number and `color` is text. */
export type VariableType = 'number' | 'bytes' | 'text' | 'color' | 'boolean' | 'dateTime' | 'date' | 'duration';

export interface IndexRange {
  readonly min: number;
  readonly max: number;
}

/** The parts of a path that are not fixed by its definition. */
export interface PathArguments {
  readonly locationReference: string;
  /** One for each `#`, within its range. */
  readonly indices: readonly number[];
  /** The lower-case segment that `*` stands for. */
  readonly name: string;
}

export interface VariableDefinition {
  /** `#` stands for an index and `*` for a name. The location segment is left out. */
  readonly path: string;
  readonly type: VariableType;
  readonly group: VariableGroup;
  /** In the user's words. */
  readonly label: string;
  readonly triggers: readonly RefreshTrigger[];
  readonly source?: DataSource;
  readonly permissions?: readonly PermissionId[];
  /** True if a location segment may follow the first segment. */
  readonly hasLocation?: boolean;
  /** One for each `#`. */
  readonly indexRanges?: readonly IndexRange[];
  /** True for the current time in some zone. It also has the minute trigger, unless only its date is read. */
  readonly isRunningClock?: boolean;
  /** The resolver returns `missingValue` while the variable is unavailable. */
  readonly createResolver: (pathArguments: PathArguments, missingValue: Value) => Evaluator;
}

type SharedProperties = Omit<VariableDefinition, 'path' | 'type' | 'label' | 'createResolver'>;

type VariableFactory<Input> = (
  path: string,
  type: VariableType,
  label: string,
  resolve: (input: Input, snapshot: Snapshot) => Value,
  overrides?: Partial<SharedProperties>,
) => VariableDefinition;

/** Returns a function that declares variables which read one input. Each of them is null while the input is. */
export function createVariableFactory<Input>(
  shared: SharedProperties,
  selectInput: (snapshot: Snapshot, pathArguments: PathArguments) => Input | null | undefined,
): VariableFactory<Input> {
  return (path, type, label, resolve, overrides) => ({
    ...shared,
    ...overrides,
    path,
    type,
    label,
    createResolver:
      (pathArguments, missingValue) =>
      ({ snapshot }) => {
        const input = selectInput(snapshot, pathArguments);
        return input === null || input === undefined ? missingValue : (resolve(input, snapshot) ?? missingValue);
      },
  });
}

export function selectSnapshot(snapshot: Snapshot): Snapshot {
  return snapshot;
}

export function selectLocation(snapshot: Snapshot, { locationReference }: PathArguments): Location | null {
  return resolveLocationReference(locationReference, snapshot.locations);
}
