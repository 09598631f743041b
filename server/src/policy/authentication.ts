// Which tokens name a viewer.
import { sql, type AliasableExpression, type RawBuilder } from 'kysely';
import type { Executor } from '../core/database';
import { RequestError } from '../core/errors';
import { db, defineOptionalRowQuery, defineQuery, type Params } from '../core/query';
import { hashToken } from '../core/secrets';
import { requireViewer, type Session, type Viewer } from '../core/session';

const SESSION_IDLE_DAYS = 180;

export const isSessionLive = sql<boolean>`sessions.last_used_at > now() - make_interval(days => ${SESSION_IDLE_DAYS})`;
const isLastUseStale = sql<boolean>`(sessions.last_used_at < now() - interval '1 hour')`;
const viewerObject = sql<Viewer | null>`case when users.id is not null then json_build_object(
  'id', users.id::text, 'role', users.role, 'status', users.status,
  'followingCount', users.following_count
) end`;

export const liveSessions = db
  .selectFrom('sessions')
  .leftJoin('users', 'users.id', 'sessions.account_id')
  .where('users.status', 'is distinct from', 'deleted')
  .where(isSessionLive);

const findSession = defineOptionalRowQuery(({ tokenHash }: Params<{ tokenHash: Buffer }>) =>
  liveSessions
    .select([
      'sessions.id',
      'sessions.account_id as accountId',
      isLastUseStale.as('isLastUseStale'),
      viewerObject.as('viewer'),
    ])
    .where('sessions.token_hash', '=', tokenHash),
);

const updateSessionLastUse = defineQuery(({ id }: Params<{ id: string }>) =>
  db
    .updateTable('sessions')
    .set({ last_used_at: sql`now()` })
    .where('id', '=', id),
);

function requireTokenHash(token: unknown): Buffer {
  if (typeof token !== 'string') throw new RequestError('unauthorized');
  return hashToken(token);
}

export async function authenticateToken(executor: Executor, token: unknown): Promise<Session> {
  const row = await findSession(executor, { tokenHash: requireTokenHash(token) });
  if (!row) throw new RequestError('unauthorized');
  if (row.isLastUseStale) await updateSessionLastUse(executor, { id: row.id });
  return row;
}

interface ViewerExpressions {
  viewerId: RawBuilder<string>;
  viewer: RawBuilder<Viewer>;
}

/**
 * Like `defineQuery`, for a read whose own statement finds the viewer of `token`, which saves a round
 * trip. It throws `unauthorized` or `profile_required` unless the token names a viewer.
 */
export function defineAuthenticatedQuery<
  Values extends object = object,
  Row extends object = object,
>(
  build: (viewer: ViewerExpressions, params: Params<Values>) => AliasableExpression<Row>,
): (executor: Executor, values: Values & { token: unknown }) => Promise<Row[]> {
  const selectRows = defineQuery((params: Params<{ tokenHash: Buffer }>) => {
    const caller = liveSessions
      .select(['users.id', viewerObject.as('viewer')])
      .where('sessions.token_hash', '=', params.tokenHash)
      .where('users.id', 'is not', null)
      .where(isLastUseStale, '=', false);
    const query = build(
      { viewerId: sql`caller.id`, viewer: sql`caller.viewer` },
      params as unknown as Params<Values>,
    );
    // OFFSET keeps the planner from merging the query into the join, so it treats caller.id as a parameter.
    return sql<Row>`
      select result.* from ${caller.as('caller')}
      left join lateral (select * from ${query.as('query')} offset 0) as result on true`;
  });

  return async function runQuery(executor, values): Promise<Row[]> {
    const rows = await selectRows(executor, {
      ...values,
      tokenHash: requireTokenHash(values.token),
    });
    // An empty result joins the caller as one row of nulls.
    if (rows[0]) return Object.values(rows[0]).some(value => value !== null) ? rows : [];
    // This throws the reason, or else records the session's use.
    requireViewer(await authenticateToken(executor, values.token));
    return runQuery(executor, values);
  };
}
