export function ClubInviteScreen(): null {
  return null;
}
