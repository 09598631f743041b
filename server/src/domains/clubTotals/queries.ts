import { sql } from 'kysely';
import { defineQuery, type Params, type Query } from '../../core/query';
import { isProgressShared, isShelfItemCounted } from '../../policy/clubVisibility';
import { selectJoinedClubIds, type Condition } from '../../policy/visibility';

/** The rows of `club_book_readers` that a refresh recomputes. */
interface RefreshScope {
  /** A condition on the columns of `club_books`. */
  clubBooks: Condition;
  /** A condition on a `user_id` column. */
  users: Condition;
}

/**
 * Recomputes the rows in a scope, writes those that differ, and adds the differences to the totals.
 * Each `offset 0` fixes the join order: a generic plan would read all of a club's members for one reader.
 */
function defineRefresh<Values>(
  buildScope: (params: Params<Values>) => RefreshScope,
): Query<Values, unknown[]> {
  return defineQuery((params: Params<Values>) => {
    const { clubBooks, users } = buildScope(params);
    return sql`
      with scope as materialized (
        select id as club_book_id, club_id, (select work_id from books where books.id = book_id)
        from club_books where ${clubBooks} for key share
      ), entry as materialized (
        select user_id, work_id,
          (array_agg(rating order by rated_at desc, book_id desc) filter (where rating is not null))[1] as rating,
          coalesce(max(fraction) filter (where shelf = 'reading'), max(fraction))::numeric(7, 6) as fraction
        from books cross join lateral (
          select user_id, book_id, shelf, rating, rated_at, case when shelf = 'read' then 1
            when current_page > 0 and page_count > 0 then least(current_page::numeric / page_count, 1) end as fraction
          from shelf_items where book_id = books.id and ${users} and ${isShelfItemCounted('shelf_items')} offset 0
        ) as item
        where work_id = any(array(select work_id from scope))
        group by user_id, work_id
      ), expected as (
        select club_book_id, user_id, rating,
          case when ${isProgressShared(sql`entry.user_id`, sql`scope.club_id`)} then fraction end as fraction
        from entry cross join lateral (${selectJoinedClubIds(sql`entry.user_id`)} offset 0) as joined
        join scope using (club_id, work_id)
      ), stored as (
        select * from club_book_readers where club_book_id = any(array(select club_book_id from scope)) and ${users}
      ), changed as (
        select club_book_id, user_id, expected.rating, expected.fraction,
          stored.rating as old_rating, stored.fraction as old_fraction
        from expected full join stored using (club_book_id, user_id)
        where (expected.rating, expected.fraction) is distinct from (stored.rating, stored.fraction)
      ), deleted as (
        delete from club_book_readers where (club_book_id, user_id) in (
          select club_book_id, user_id from changed where rating is null and fraction is null
        )
      ), saved as (
        insert into club_book_readers (club_book_id, user_id, rating, fraction)
        select club_book_id, user_id, rating, fraction from changed where rating is not null or fraction is not null
        on conflict (user_id, club_book_id) do update set rating = excluded.rating, fraction = excluded.fraction
      )
      insert into club_book_totals as total (club_book_id, rating_sum, rating_count, fraction_sum, fraction_count)
      select club_book_id,
        sum(coalesce(rating::float8, 0) - coalesce(old_rating, 0)), count(rating) - count(old_rating),
        sum(coalesce(fraction, 0) - coalesce(old_fraction, 0)), count(fraction) - count(old_fraction)
      from changed group by club_book_id
      on conflict (club_book_id) do update set
        rating_sum = total.rating_sum + excluded.rating_sum,
        rating_count = total.rating_count + excluded.rating_count,
        fraction_sum = total.fraction_sum + excluded.fraction_sum,
        fraction_count = total.fraction_count + excluded.fraction_count`;
  });
}

export const refreshReaderWorkRows = defineRefresh(
  ({ userId, workIds }: Params<{ userId: string; workIds: string[] }>) => ({
    clubBooks: sql`club_id = any(array${selectJoinedClubIds(userId)})
      and (select work_id from books where books.id = book_id) = any(${workIds})`,
    users: sql`user_id = ${userId}`,
  }),
);

export const refreshMemberRows = defineRefresh(
  ({ userId, clubIds }: Params<{ userId: string; clubIds: string[] }>) => ({
    clubBooks: sql`club_id = any(${clubIds})`,
    users: sql`user_id = ${userId}`,
  }),
);

export const refreshWorkRows = defineRefresh(({ workIds }: Params<{ workIds: string[] }>) => ({
  clubBooks: sql`book_id = any(array(select id from books where work_id = any(${workIds})))`,
  users: sql`true`,
}));

export const refreshClubBookRows = defineRefresh(
  ({ clubBookId, userIds }: Params<{ clubBookId: string; userIds: string[] }>) => ({
    clubBooks: sql`id = ${clubBookId}`,
    users: sql`user_id = any(${userIds})`,
  }),
);

export const lockClubWorks = defineQuery(
  ({ clubIds }: Params<{ clubIds: string[] }>) => sql<{ id: string }>`
    select id from works where id = any(array(
      select (select work_id from books where books.id = book_id) from club_books where club_id = any(${clubIds})
    ))
    order by id for no key update`,
);

export const lockWork = defineQuery(
  ({ workId }: Params<{ workId: string }>) =>
    sql`select from works where id = ${workId} for no key update`,
);

/** Waits for a change of the reader's `is_private`, and holds later ones until the transaction ends. */
export const lockPrivacy = defineQuery(
  ({ userId }: Params<{ userId: string }>) => sql`select from users where id = ${userId} for share`,
);

export const lockJoinedClubs = defineQuery(
  ({ userId }: Params<{ userId: string }>) => sql<{ id: string }>`
    select id from clubs where id = any(array${selectJoinedClubIds(userId)}) order by id for no key update`,
);
