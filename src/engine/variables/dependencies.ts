import type { Dependencies } from '../../types/dependencies';

const EMPTY_SET: ReadonlySet<never> = new Set();

export const NO_DEPENDENCIES: Dependencies = {
  sources: EMPTY_SET,
  triggers: EMPTY_SET,
  permissions: EMPTY_SET,
  locationReferences: EMPTY_SET,
  weatherLocationReferences: EMPTY_SET,
};

function createSet<Item>(items: readonly Item[] = []): ReadonlySet<Item> {
  return items.length === 0 ? EMPTY_SET : new Set(items);
}

export function createDependencies(lists: {
  readonly [Key in keyof Dependencies]?: readonly (Dependencies[Key] extends ReadonlySet<infer Item> ? Item : never)[];
}): Dependencies {
  const dependencies = {
    sources: createSet(lists.sources),
    triggers: createSet(lists.triggers),
    permissions: createSet(lists.permissions),
    locationReferences: createSet(lists.locationReferences),
    weatherLocationReferences: createSet(lists.weatherLocationReferences),
  };
  // The shared empty values let a merge return early.
  return Object.values(dependencies).every(set => set === EMPTY_SET) ? NO_DEPENDENCIES : dependencies;
}

/** Returns `left` itself if it already holds every item of `right`. */
function mergeSets<Item>(left: ReadonlySet<Item>, right: ReadonlySet<Item>): ReadonlySet<Item> {
  if (left === EMPTY_SET || right === EMPTY_SET) {
    return left === EMPTY_SET ? right : left;
  }
  let union = left;
  right.forEach(item => {
    union = union.has(item) ? union : new Set(union).add(item);
  });
  return union;
}

function createUnion(left: Dependencies, right: Dependencies): Dependencies {
  const union = {
    sources: mergeSets(left.sources, right.sources),
    triggers: mergeSets(left.triggers, right.triggers),
    permissions: mergeSets(left.permissions, right.permissions),
    locationReferences: mergeSets(left.locationReferences, right.locationReferences),
    weatherLocationReferences: mergeSets(left.weatherLocationReferences, right.weatherLocationReferences),
  };
  const keys = Object.keys(union) as (keyof Dependencies)[];
  return keys.every(key => union[key] === left[key]) ? left : union;
}

// The same few pairs are merged for most fields and layers, which then share the results.
const unionsByLeft = new WeakMap<Dependencies, WeakMap<Dependencies, Dependencies>>();

export function mergeDependencyPair(left: Dependencies, right: Dependencies): Dependencies {
  if (left === NO_DEPENDENCIES || left === right) {
    return right;
  }
  if (right === NO_DEPENDENCIES) {
    return left;
  }
  let union = unionsByLeft.get(left)?.get(right);
  if (union === undefined) {
    union = createUnion(left, right);
    unionsByLeft.set(left, (unionsByLeft.get(left) ?? new WeakMap()).set(right, union));
  }
  return union;
}

export function mergeDependencies(dependenciesList: readonly Dependencies[]): Dependencies {
  return dependenciesList.reduce(mergeDependencyPair, NO_DEPENDENCIES);
}
