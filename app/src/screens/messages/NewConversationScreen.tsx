export function NewConversationScreen(): null {
  return null;
}
