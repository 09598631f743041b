export function EventScreen(): null {
  return null;
}
