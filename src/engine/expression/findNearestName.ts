import { distance } from 'fastest-levenshtein';

const MAX_NAME_LENGTH = 64;

/** Returns the candidate that differs least from `name`, ignoring case; null if even that one differs by half. */
export function findNearestName(name: string, candidates: Iterable<string>): string | null {
  if (name.length > MAX_NAME_LENGTH) {
    return null;
  }

  const key = name.toLowerCase();
  let nearestName: string | null = null;
  // Two swapped letters are a distance of 2, which even a name of three letters must tolerate.
  let nearestDistance = Math.max(Math.min(name.length, 3), Math.ceil(name.length / 2));
  for (const candidate of candidates) {
    const candidateDistance = distance(key, candidate.toLowerCase());
    if (candidateDistance < nearestDistance) {
      nearestName = candidate;
      nearestDistance = candidateDistance;
    }
  }
  return nearestName;
}
