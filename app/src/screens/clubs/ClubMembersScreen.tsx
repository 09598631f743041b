export function ClubMembersScreen(): null {
  return null;
}
