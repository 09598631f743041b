import {
  idSchema,
  instantInputSchema,
  type ClubEvent,
  type EventQuery,
  type Page,
} from '@derkenar/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../core/context';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../core/pagination';
import { db, defineQuery, selectFields, type Query } from '../../core/query';
import type { Viewer } from '../../core/session';
import { isClubMasked } from '../../policy/clubVisibility';
import { selectJoinedClubIds } from '../../policy/visibility';
import { getClubState } from '../clubs/access';
import { getEventFields } from './fields';

const cursorSchema = z.tuple([instantInputSchema, idSchema]);

interface PageValues {
  viewerId: string;
  /** Null for all of the viewer's clubs. */
  clubId: string | null;
  afterStart: string;
  afterId: string;
}

function defineEventPageQuery(direction: 'asc' | 'desc'): Query<PageValues, ClubEvent[]> {
  return defineQuery(({ viewerId, clubId, afterStart, afterId }) =>
    db
      .selectFrom('events')
      .select(selectFields(getEventFields(viewerId)))
      .where(
        'club_id',
        '=',
        sql<string>`any(case when ${clubId}::bigint is null then array${selectJoinedClubIds(viewerId)} else array[${clubId}] end)`,
      )
      .where('ends_at', direction === 'asc' ? '>' : '<=', sql<string>`now()`)
      .where(
        sql`(events.starts_at, events.id)`,
        direction === 'asc' ? '>' : '<',
        sql`(${afterStart}, ${afterId})`,
      )
      .where(
        sql<boolean>`(select not ${isClubMasked(viewerId, 'clubs')} from clubs where clubs.id = events.club_id)`,
      )
      .orderBy('events.starts_at', direction)
      .orderBy('events.id', direction)
      .limit(PAGE_QUERY_LIMIT),
  );
}

const PERIODS = {
  upcoming: { selectPage: defineEventPageQuery('asc'), firstStart: '-infinity' },
  past: { selectPage: defineEventPageQuery('desc'), firstStart: 'infinity' },
};

/** Lists one club's events, or with a null `clubId` those of all the viewer's clubs. */
export async function listEvents(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string | null,
  query: EventQuery,
): Promise<Page<ClubEvent>> {
  const { selectPage, firstStart } = PERIODS[query.period];
  const [afterStart, afterId] = decodeCursor(query.cursor, cursorSchema) ?? [firstStart, '0'];
  if (clubId) await getClubState(database, viewer, clubId);
  const events = await selectPage(database, { viewerId: viewer.id, clubId, afterStart, afterId });
  return createPage(events, event => [event.startsAt, event.id]);
}
