import {
  idSchema,
  type moderationRoutes,
  type QueueQuery,
  type RouteResponse,
} from '@derkenar/contract';
import type { ServerContext } from '../../../core/context';
import { createPage, decodeCursor, MAX_ID } from '../../../core/pagination';
import type { Viewer } from '../../../core/session';
import { assertIsModerator } from '../../../policy/authorization';
import { casePageQueries, countWaitingCases } from './listQueries';

export async function listCases(
  { database }: ServerContext,
  viewer: Viewer,
  query: QueueQuery,
): Promise<RouteResponse<typeof moderationRoutes.listCases>> {
  assertIsModerator(viewer);
  const viewerId = viewer.id;
  const cursorId =
    decodeCursor(query.cursor, idSchema) ?? (query.view === 'decided' ? MAX_ID : '0');
  const rows = await casePageQueries[query.view](database, { ...query, viewerId, cursorId });
  const cases = rows.map(({ snapshots: [snapshot, ...laterSnapshots], ...row }) => ({
    ...row,
    // Snapshots are purged some time after the decision.
    snapshot: snapshot ?? { text: '', photos: [], createdAt: row.createdAt },
    laterSnapshots,
  }));
  return {
    ...createPage(cases, row => row.cursorId),
    counts: await countWaitingCases(database, { viewerId }),
  };
}
