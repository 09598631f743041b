export function ClubFormScreen(): null {
  return null;
}
