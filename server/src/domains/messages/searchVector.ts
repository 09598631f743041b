import { buildPrefixQuery, buildPrefixVector } from '../../core/prefixSearch';

// No word of a text starts with an underscore.
function getConversationLexeme(conversationId: string): string {
  return `_${conversationId}`;
}

export function buildMessageVector(conversationId: string, text: string): string {
  return `${getConversationLexeme(conversationId)} ${buildPrefixVector(text)}`;
}

export function buildMessageQuery(conversationId: string, query: string): string | null {
  const prefixQuery = buildPrefixQuery(query);
  return prefixQuery && `${getConversationLexeme(conversationId)} & ${prefixQuery}`;
}
