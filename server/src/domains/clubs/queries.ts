import type { JoinMode } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Params,
} from '../../core/query';
import type { ValidatedText } from '../../policy/textValidation';
import { getClubDetailFields } from './fields';

export const findClubDetail = defineOptionalRowQuery(
  ({ viewerId, clubId }: Params<{ viewerId: string; clubId: string }>) =>
    db
      .selectFrom('clubs')
      .select(selectFields(getClubDetailFields(viewerId)))
      .where('clubs.id', '=', clubId),
);

export const findCreatedClub = defineOptionalRowQuery(
  ({ viewerId, idempotencyKey }: Params<{ viewerId: string; idempotencyKey: string }>) =>
    db
      .selectFrom('clubs')
      .select(selectFields(getClubDetailFields(viewerId)))
      .where('created_by', '=', viewerId)
      .where('idempotency_key', '=', idempotencyKey),
);

interface NewClub {
  createdBy: string;
  idempotencyKey: string;
  name: ValidatedText;
  city: string;
  joinMode: JoinMode;
}

export const insertClub = defineRowQuery((params: Params<NewClub>) =>
  db
    .insertInto('clubs')
    .values({
      created_by: params.createdBy,
      idempotency_key: params.idempotencyKey,
      name: params.name,
      city: params.city,
      join_mode: params.joinMode,
    })
    .returning('id'),
);

/** An omitted value keeps its column. Empty text clears `district` and `joinQuestion`. */
interface ClubProfileValues {
  clubId: string;
  name?: ValidatedText;
  description?: ValidatedText;
  district?: ValidatedText;
  joinQuestion?: ValidatedText;
  districtKey?: string;
  searchVector?: string;
  city?: string;
  joinMode?: JoinMode;
  meetsOnline?: boolean;
  isListed?: boolean;
  isArchived?: boolean;
}

function keepUnlessGiven<Value>(column: string, value: Expression<Value>): RawBuilder<Value> {
  return sql`coalesce(${value}, ${sql.ref(column)})`;
}

export const updateClubProfile = defineQuery((params: Params<ClubProfileValues>) =>
  db
    .updateTable('clubs')
    .set({
      name: keepUnlessGiven('name', params.name),
      description: keepUnlessGiven('description', params.description),
      district: sql`nullif(${keepUnlessGiven('district', params.district)}, '')`,
      join_question: sql`nullif(${keepUnlessGiven('join_question', params.joinQuestion)}, '')`,
      district_key: keepUnlessGiven('district_key', params.districtKey),
      search_vector: keepUnlessGiven('search_vector', params.searchVector),
      city: keepUnlessGiven('city', params.city),
      join_mode: keepUnlessGiven('join_mode', params.joinMode),
      meets_online: keepUnlessGiven('meets_online', params.meetsOnline),
      is_listed: keepUnlessGiven('is_listed', params.isListed),
      is_archived: keepUnlessGiven('is_archived', params.isArchived),
    })
    .where('id', '=', params.clubId),
);

type ReferenceParams = Params<{ clubId: string; id: string | null }>;

export const updateCover = defineQuery(({ clubId, id }: ReferenceParams) =>
  db.updateTable('clubs').set({ cover_media_id: id }).where('id', '=', clubId),
);

export const updateCurrentBook = defineQuery(({ clubId, id }: ReferenceParams) =>
  db.updateTable('clubs').set({ current_book_id: id }).where('id', '=', clubId),
);

/** Returns no row unless `id` is null or a visible post of this club. */
export const updatePinnedPost = defineOptionalRowQuery(({ clubId, id }: ReferenceParams) =>
  db
    .updateTable('clubs')
    .set({ pinned_post_id: id })
    .where('id', '=', clubId)
    .where(
      sql<boolean>`(${id}::bigint is null or exists (
      select from posts where posts.id = ${id} and posts.club_id = clubs.id and posts.status = 'visible'
    ))`,
    )
    .returning('id'),
);

export const updateClubHidden = defineQuery(
  ({ id, isHidden }: Params<{ id: string; isHidden: boolean }>) =>
    db.updateTable('clubs').set({ is_hidden: isHidden }).where('id', '=', id),
);

export const finishClubBook = defineQuery(({ clubId }: Params<{ clubId: string }>) =>
  db
    .updateTable('club_books')
    .set({ finished_at: sql`now()` })
    .where('club_id', '=', clubId)
    .where('finished_at', 'is', null),
);

export const insertClubBook = defineRowQuery(
  ({ clubId, bookId }: Params<{ clubId: string; bookId: string }>) =>
    db.insertInto('club_books').values({ club_id: clubId, book_id: bookId }).returning('id'),
);

export const findClubBook = defineOptionalRowQuery(
  ({ clubBookId }: Params<{ clubBookId: string }>) =>
    db
      .selectFrom('club_books')
      .select(['book_id as bookId', sql<boolean>`finished_at is null`.as('isCurrent')])
      .where('id', '=', clubBookId),
);
