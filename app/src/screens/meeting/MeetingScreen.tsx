export function MeetingScreen(): null {
  return null;
}
