import type { RefreshRequest } from '../../types/refresh';

export function mergeRequests(first: RefreshRequest | null, second: RefreshRequest): RefreshRequest {
  if (!first) return second;
  return {
    reasons: [...new Set([...first.reasons, ...second.reasons])],
    forcedHostIds: [...new Set([...first.forcedHostIds, ...second.forcedHostIds])],
    isNetworkAllowed: first.isNetworkAllowed || second.isNetworkAllowed,
  };
}
