export function ConversationScreen(): null {
  return null;
}
