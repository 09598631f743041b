export function ClubSettingsScreen(): null {
  return null;
}
