import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/** Null while loading, and for an app whose icon cannot be read. */
export function useAppIconUri(packageName: string): string | null {
  const { actionRunner } = useRuntime().services;
  const [icon, setIcon] = useState<{ packageName: string; uri: string | null } | null>(null);

  useEffect(() => {
    actionRunner.readAppIcon(packageName).then(
      uri => setIcon({ packageName, uri }),
      () => setIcon(null),
    );
  }, [actionRunner, packageName]);

  return icon?.packageName === packageName ? icon.uri : null;
}
