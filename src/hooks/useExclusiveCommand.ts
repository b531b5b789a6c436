import { useRef, useState } from 'react';

interface ExclusiveCommand {
  readonly isRunning: boolean;
  /** Ignores `command` while an earlier one is running, as on a double tap. `command` must handle its own failure. */
  runExclusively(command: () => Promise<unknown>): void;
}

export function useExclusiveCommand(): ExclusiveCommand {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render in which `isRunning` is true.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  return {
    isRunning,
    runExclusively(command) {
      if (isRunningRef.current) return;
      updateIsRunning(true);
      void command().finally(() => updateIsRunning(false));
    },
  };
}
