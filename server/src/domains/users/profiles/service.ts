import type { CurrentUser, ProfileInput, SettingsInput, User } from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { isUniqueViolation, type Executor } from '../../../core/database';
import { RequestError, requireFound } from '../../../core/errors';
import { buildPrefixVector } from '../../../core/prefixSearch';
import type { Session, Viewer } from '../../../core/session';
import { assertCanPublish } from '../../../policy/authorization';
import { createTextValidator } from '../../../policy/textValidation';
import { lockReaderClubs, refreshJoinedClubTotals } from '../../clubTotals/service';
import { replacePhoto } from '../../media/attachments';
import { lockAccount, updateAccountLocale } from '../accounts';
import { approveAllFollowRequests } from '../relationships/follows';
import {
  findUserByHandle,
  findUserById,
  findVisibleUser,
  selectCurrentUser,
  updateAvatar,
  updatePrivacy,
  upsertProfile,
} from './queries';

export function getCurrentUser(executor: Executor, userId: string): Promise<CurrentUser> {
  return selectCurrentUser(executor, { viewerId: userId });
}

export async function getUser(
  { database }: ServerContext,
  viewer: Viewer,
  userId: string,
): Promise<User> {
  return requireFound(await findUserById(database, { viewerId: viewer.id, userId }));
}

export async function getUserByHandle(
  { database }: ServerContext,
  viewer: Viewer,
  handle: string,
): Promise<User> {
  return requireFound(await findUserByHandle(database, { viewerId: viewer.id, handle }));
}

/** Throws `not_found` unless the viewer can open the reader's profile. */
export async function assertUserVisible(
  executor: Executor,
  viewer: Viewer,
  userId: string,
): Promise<void> {
  requireFound(await findVisibleUser(executor, { viewerId: viewer.id, userId }));
}

export async function saveProfile(
  context: ServerContext,
  session: Session,
  input: ProfileInput,
): Promise<CurrentUser> {
  if (session.viewer) assertCanPublish(session.viewer);
  const id = session.accountId;
  try {
    return await context.database.runTransaction(async transaction => {
      const { validate, recordFlag } = createTextValidator(context, transaction);
      const values = {
        id,
        handle: await validate(input.handle, 'displayName', 'handle'),
        displayName: await validate(input.displayName, 'displayName', 'displayName'),
        bio: input.bio === undefined ? undefined : await validate(input.bio, 'bio', 'bio'),
        city: input.city,
        ageBand: input.ageBand,
        searchVector: buildPrefixVector(`${input.handle} ${input.displayName}`),
      };

      // Without the lock, a form sent twice at once conflicts with its own handle.
      await lockAccount(transaction, { id });
      const { avatarMediaId } = await upsertProfile(transaction, values);
      // Entering this band makes the account private, which stops the default sharing of progress.
      if (input.ageBand === '15_17') await refreshJoinedClubTotals(transaction, id);
      if (input.avatarMediaId !== undefined && input.avatarMediaId !== avatarMediaId) {
        await replacePhoto(
          transaction,
          { parentType: 'avatar', parentId: id, uploaderId: id },
          input.avatarMediaId,
        );
        await updateAvatar(transaction, { id, mediaId: input.avatarMediaId });
      }
      await recordFlag({ targetType: 'user', targetId: id });
      return getCurrentUser(transaction, id);
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    throw new RequestError('handle_taken', { fields: { handle: { code: 'handle_taken' } } });
  }
}

export function updateSettings(
  context: ServerContext,
  viewer: Viewer,
  { locale, ...privacy }: SettingsInput,
): Promise<CurrentUser> {
  return context.database.runTransaction(async transaction => {
    if (locale) await updateAccountLocale(transaction, { id: viewer.id, locale });
    if (privacy.isPrivate !== undefined) await lockReaderClubs(transaction, viewer.id);
    await updatePrivacy(transaction, { id: viewer.id, ...privacy });
    if (privacy.isPrivate !== undefined) await refreshJoinedClubTotals(transaction, viewer.id);
    if (privacy.isPrivate === false) {
      assertCanPublish(viewer);
      await approveAllFollowRequests(context, transaction, viewer);
    }
    return getCurrentUser(transaction, viewer.id);
  });
}
