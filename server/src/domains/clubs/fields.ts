import type { Club, ClubDetail } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { getCoverUrl, getMediaUrl } from '../../core/mediaUrl';
import type { Fields } from '../../core/query';
import { isClubMasked, MASKED_CLUB_NAME } from '../../policy/clubVisibility';
import { getUserSummaryFields } from '../../policy/userSummary';
import {
  isClubAdmin,
  isPostVisible,
  isUserVisible,
  type IdExpression,
} from '../../policy/visibility';
import { selectBookSummary } from '../books/fields';
import { getMembership } from './access';

const clubId = sql<string>`clubs.id`;
const coverMediaId = sql<string | null>`clubs.cover_media_id`;

export function getClubFields(viewerId: IdExpression): Fields<Club> {
  function maskIfHidden<Value>(value: Expression<Value>, mask: Value): RawBuilder<Value> {
    return sql`case when ${isClubMasked(viewerId, 'clubs')} then ${mask} else ${value} end`;
  }
  return {
    id: clubId,
    name: maskIfHidden(sql`clubs.name`, MASKED_CLUB_NAME),
    description: maskIfHidden(sql`clubs.description`, ''),
    city: sql`clubs.city`,
    district: maskIfHidden(sql`clubs.district`, null),
    meetsOnline: sql`clubs.meets_online`,
    coverUrl: maskIfHidden(
      sql`case when clubs.is_listed then ${getCoverUrl(coverMediaId)} else ${getMediaUrl(coverMediaId, 'thumbnail')} end`,
      null,
    ),
    joinMode: sql`clubs.join_mode`,
    joinQuestion: maskIfHidden(sql`clubs.join_question`, null),
    isListed: sql`clubs.is_listed`,
    isHidden: sql`clubs.is_hidden`,
    isArchived: sql`clubs.is_archived`,
    currentBookId: sql`clubs.current_book_id`,
    currentBook: selectBookSummary(sql`clubs.current_book_id`),
    memberCount: sql`clubs.member_count`,
    createdBy: sql`(select users.id from users where users.id = clubs.created_by and ${isUserVisible(viewerId, 'users')})`,
    createdAt: sql`clubs.created_at`,
    membership: getMembership(viewerId, clubId),
    requestCount: sql`case when ${isClubAdmin(viewerId, clubId)} then (
      select count(*)::integer from memberships as request
      where request.club_id = ${clubId} and request.state = 'requested'
    ) else 0 end`,
  };
}

export function getClubDetailFields(viewerId: IdExpression): Fields<ClubDetail> {
  return {
    ...getClubFields(viewerId),
    admins: sql`to_json(array(
      select ${jsonBuildObject(getUserSummaryFields('users'))}
      from memberships join users on users.id = memberships.user_id
      where memberships.club_id = ${clubId} and memberships.role = 'admin' and ${isUserVisible(viewerId, 'users')}
      order by memberships.id
    ))`,
    pinnedPostId: sql`(
      select posts.id from posts join users as author on author.id = posts.author_id
      where posts.id = clubs.pinned_post_id and ${isPostVisible(viewerId, 'posts', 'author')}
    )`,
  };
}
