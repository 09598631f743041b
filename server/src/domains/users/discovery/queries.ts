import { sql } from 'kysely';
import { PAGE_QUERY_LIMIT } from '../../../core/pagination';
import { db, defineQuery, selectFields, type Params } from '../../../core/query';
import { getUserListItemFields } from '../../../policy/userSummary';
import { isPublicPost, isUserSearchable, isUserSuggestible } from '../../../policy/visibility';

const SUGGESTION_COUNT = 10;
const SUGGESTION_CANDIDATE_COUNT = 30;
const SEARCH_CANDIDATE_COUNT = 200;

/** Ranks the city's most followed readers and the latest authors: active ones first, then by city. */
export const selectSuggestedUsers = defineQuery(({ viewerId }: Params<{ viewerId: string }>) => {
  const viewerCity = sql`(select viewer.city from users as viewer where viewer.id = ${viewerId})`;
  // The planner underestimates the bare condition, and would sort a whole city.
  const isSuggestible = sql<boolean>`coalesce(${isUserSuggestible(viewerId, 'users')}, false)`;
  const candidateIds = sql<string>`any(array(
    (select id from users where city = ${viewerCity} and ${isSuggestible}
      order by follower_count desc limit ${SUGGESTION_CANDIDATE_COUNT})
    union all
    (select author_id from posts where ${isPublicPost('posts')}
      order by id desc limit ${SUGGESTION_CANDIDATE_COUNT})
    union all
    (select id from users where ${isSuggestible} order by id desc limit ${SUGGESTION_COUNT})
  ))`;
  const hasRecentPost = sql`coalesce((
    select published_at > now() - interval '30 days' from posts
    where author_id = users.id and ${isPublicPost('posts')} order by posts.id desc limit 1
  ), false)`;
  return db
    .selectFrom('users')
    .select(selectFields(getUserListItemFields(viewerId, 'users')))
    .where('users.id', '=', candidateIds)
    .where(isSuggestible)
    .orderBy(hasRecentPost, 'desc')
    .orderBy(sql`users.city = ${viewerCity}`, 'desc')
    .orderBy('users.follower_count', 'desc')
    .orderBy('users.id')
    .limit(SUGGESTION_COUNT);
});

/** Ranks the exact handle first, then followed readers, then by follower count. */
export const selectMatchingUsers = defineQuery(
  ({
    viewerId,
    handle,
    prefixQuery,
    offset,
  }: Params<{ viewerId: string; handle: string; prefixQuery: string; offset: number }>) => {
    // One hashed subquery is faster than a lookup for each candidate.
    const isFollowed = sql`users.id in (select followee_id from follows where follower_id = ${viewerId} and state = 'active')`;
    const isMatch = sql`search_vector @@ ${prefixQuery}::tsquery`;
    const candidateIds = sql<string>`any(array(
      (select id from users where handle = ${handle})
      union all
      (select followee_id from follows where follower_id = ${viewerId}
        and (select ${isMatch} from users where users.id = followee_id))
      union all
      (select id from users where ${isMatch} limit ${SEARCH_CANDIDATE_COUNT})
    ))`;
    return db
      .selectFrom('users')
      .select(selectFields(getUserListItemFields(viewerId, 'users')))
      .where('users.id', '=', candidateIds)
      .where(isUserSearchable(viewerId, 'users'))
      .orderBy(sql`users.handle = ${handle}`, 'desc')
      .orderBy(isFollowed, 'desc')
      .orderBy('users.follower_count', 'desc')
      .orderBy('users.id')
      .limit(PAGE_QUERY_LIMIT)
      .offset(offset);
  },
);
