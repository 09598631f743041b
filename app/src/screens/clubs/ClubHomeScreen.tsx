export function ClubHomeScreen(): null {
  return null;
}
