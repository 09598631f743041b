import {
  normalizeSearchText,
  type ClubChange,
  type ClubDetail,
  type ClubInput,
  type TextKind,
} from '@derkenar/contract';
import { awaitInOrder } from '../../core/awaitInOrder';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { requireFound } from '../../core/errors';
import { buildPrefixVector } from '../../core/prefixSearch';
import type { Viewer } from '../../core/session';
import { assertCanManageClub, assertCanPublish } from '../../policy/authorization';
import {
  createTextValidator,
  type TextValidator,
  type ValidatedText,
} from '../../policy/textValidation';
import { replacePhoto } from '../media/attachments';
import { announceClubChange, lockClub, type ClubState } from './access';
import { replaceCurrentBook } from './currentBook';
import { setMembership } from './memberships/transition';
import {
  findClubDetail,
  insertClub,
  updateClubProfile,
  updateCover,
  updatePinnedPost,
} from './queries';

export async function getClub(
  executor: Executor,
  viewer: Viewer,
  clubId: string,
): Promise<ClubDetail> {
  return requireFound(await findClubDetail(executor, { viewerId: viewer.id, clubId }));
}

async function saveClubProfile(
  transaction: Transaction,
  { validate }: TextValidator,
  clubId: string,
  change: ClubChange,
): Promise<void> {
  async function validateField(
    field: 'name' | 'description' | 'district' | 'joinQuestion',
    kind: TextKind,
  ): Promise<ValidatedText | undefined> {
    return change[field] === undefined ? undefined : validate(change[field] ?? '', kind, field);
  }
  const name = await validateField('name', 'clubName');
  const district = await validateField('district', 'district');
  const values = {
    ...change,
    clubId,
    name,
    district,
    description: await validateField('description', 'description'),
    joinQuestion: await validateField('joinQuestion', 'joinQuestion'),
    searchVector: name && buildPrefixVector(name),
    districtKey: district && normalizeSearchText(district),
  };
  transaction.deferResult(updateClubProfile(transaction, values));
}

async function applyClubChange(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  club: Pick<ClubState, 'coverMediaId' | 'currentBookId'> & { id: string },
  change: ClubChange,
): Promise<void> {
  const clubId = club.id;
  const { coverMediaId, currentBookId, pinnedPostId } = change;
  const validator = createTextValidator(context, transaction);
  await saveClubProfile(transaction, validator, clubId, change);
  if (coverMediaId !== undefined && coverMediaId !== club.coverMediaId) {
    await replacePhoto(
      transaction,
      { parentType: 'club_cover', parentId: clubId, uploaderId: viewer.id },
      coverMediaId,
    );
    await updateCover(transaction, { clubId, id: coverMediaId });
  }
  if (pinnedPostId !== undefined)
    requireFound(await updatePinnedPost(transaction, { clubId, id: pinnedPostId }));

  await validator.recordFlag({ targetType: 'club', targetId: clubId });

  announceClubChange(context, transaction, clubId);
  if (currentBookId !== undefined && currentBookId !== club.currentBookId)
    await replaceCurrentBook(context, transaction, {
      clubId,
      bookId: currentBookId,
      adminId: viewer.id,
    });
}

/** Stores a club with its creator as admin, and returns its id. */
export async function addClub(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  input: ClubInput & { idempotencyKey: string },
): Promise<string> {
  assertCanPublish(viewer);
  await context.rateLimiter.consume(transaction, 'clubs', viewer.id);
  const { id } = await insertClub(transaction, {
    ...input,
    createdBy: viewer.id,
    name: await createTextValidator(context, transaction).validate(input.name, 'clubName', 'name'),
  });
  await setMembership(context, transaction, {
    clubId: id,
    userId: viewer.id,
    previous: null,
    next: { role: 'admin', state: 'active' },
  });
  await applyClubChange(
    context,
    transaction,
    viewer,
    { id, coverMediaId: null, currentBookId: null },
    input,
  );
  return id;
}

export async function changeClub(
  context: ServerContext,
  transaction: Transaction,
  viewer: Viewer,
  clubId: string,
  change: ClubChange,
): Promise<void> {
  const pendingClub = lockClub(transaction, viewer, clubId);
  const [club] = await awaitInOrder([
    pendingClub,
    pendingClub.then(({ role, isArchived }) =>
      assertCanManageClub(viewer, { role, isArchived: isArchived && change.isArchived !== false }),
    ),
    context.rateLimiter.consume(transaction, 'clubChanges', viewer.id),
  ]);
  await applyClubChange(context, transaction, viewer, { ...club, id: clubId }, change);
}
