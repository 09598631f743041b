export function EventFormScreen(): null {
  return null;
}
