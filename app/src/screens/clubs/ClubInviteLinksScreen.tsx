export function ClubInviteLinksScreen(): null {
  return null;
}
