import { findMentionedHandles } from '@derkenar/contract';
import type { Executor } from '../../core/database';
import { selectUserIdsByHandle } from './profiles/queries';

/** Returns the ids of the first readers that `text` mentions. */
export async function findMentionedUserIds(executor: Executor, text: string): Promise<string[]> {
  const handles = findMentionedHandles(text);
  if (handles.length === 0) return [];
  const users = await selectUserIdsByHandle(executor, { handles });
  return users.map(user => user.id);
}
