/** Returns a predicate that is true for a text that holds every word of `query`, in any order and letter case. */
export function createQueryMatcher(query: string): (text: string) => boolean {
  const words = query.toLowerCase().split(/\s+/);
  return text => words.every(word => text.toLowerCase().includes(word));
}
