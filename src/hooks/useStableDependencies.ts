import { useState } from 'react';
import type { Dependencies } from '../types/dependencies';

function getDependencyKey(dependencies: Dependencies): string {
  return JSON.stringify(Object.values(dependencies).map(names => [...names]));
}

/** Returns the previous object until `dependencies` asks for other data. Each edit compiles a new, usually equal one. */
export function useStableDependencies(dependencies: Dependencies): Dependencies {
  const [stableDependencies, setStableDependencies] = useState(dependencies);
  if (getDependencyKey(dependencies) !== getDependencyKey(stableDependencies)) setStableDependencies(dependencies);
  return stableDependencies;
}
