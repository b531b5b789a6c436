/** Returns a copy of `members` with `member` added, or removed if it was present. */
export function toggleMember<Member>(members: ReadonlySet<Member>, member: Member): Set<Member> {
  const result = new Set(members);
  if (!result.delete(member)) result.add(member);
  return result;
}
