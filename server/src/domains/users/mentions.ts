import { findMentions } from '@derkenar/contract';
import type { Executor } from '../../core/database';
import { selectUserIdsByHandle } from './profiles/queries';

const MAX_NOTIFIED_MENTIONS = 10;

/** Returns the ids of the first readers that `text` mentions. */
export async function findMentionedUserIds(executor: Executor, text: string): Promise<string[]> {
  const handles = [...new Set(findMentions(text).map(mention => mention.handle))];
  if (handles.length === 0) return [];
  const users = await selectUserIdsByHandle(executor, {
    handles: handles.slice(0, MAX_NOTIFIED_MENTIONS),
  });
  return users.map(user => user.id);
}
