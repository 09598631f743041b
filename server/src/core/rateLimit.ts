import { SIGN_IN_CODE_RESEND_SECONDS } from '@derkenar/contract';
import { sql } from 'kysely';
import type { Executor } from './database';
import { RequestError } from './errors';
import { db, defineQuery, defineRowQuery, type Params } from './query';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

// A limit of one hit is a minimum interval: the multiplier divides its window.
const RATE_LIMITS = {
  codeResend: { maxHitCount: 1, windowSeconds: SIGN_IN_CODE_RESEND_SECONDS },
  codesPerEmailAndIp: { maxHitCount: 10, windowSeconds: DAY_SECONDS },
  codesPerEmail: { maxHitCount: 30, windowSeconds: DAY_SECONDS },
  signInsPerIp: { maxHitCount: 600, windowSeconds: HOUR_SECONDS },
  posts: { maxHitCount: 60, windowSeconds: HOUR_SECONDS },
  comments: { maxHitCount: 300, windowSeconds: HOUR_SECONDS },
  edits: { maxHitCount: 300, windowSeconds: HOUR_SECONDS },
  follows: { maxHitCount: 1000, windowSeconds: HOUR_SECONDS },
  messages: { maxHitCount: 120, windowSeconds: 60 },
  messageChanges: { maxHitCount: 120, windowSeconds: 60 },
  conversations: { maxHitCount: 50, windowSeconds: DAY_SECONDS },
  clubs: { maxHitCount: 20, windowSeconds: DAY_SECONDS },
  clubJoins: { maxHitCount: 100, windowSeconds: DAY_SECONDS },
  clubChanges: { maxHitCount: 300, windowSeconds: HOUR_SECONDS },
  meetingTokens: { maxHitCount: 300, windowSeconds: HOUR_SECONDS },
  reports: { maxHitCount: 50, windowSeconds: DAY_SECONDS },
  dataExports: { maxHitCount: 10, windowSeconds: DAY_SECONDS },
  bookSuggestions: { maxHitCount: 100, windowSeconds: DAY_SECONDS },
  shelfFiles: { maxHitCount: 100, windowSeconds: DAY_SECONDS },
  photos: { maxHitCount: 200, windowSeconds: DAY_SECONDS },
};
export type RateLimitName = keyof typeof RATE_LIMITS;

const countHit = defineRowQuery(
  ({ key, windowSeconds }: Params<{ key: string; windowSeconds: number }>) => {
    const isExpired = sql<boolean>`rate_limits.expires_at <= statement_timestamp()`;
    return db
      .insertInto('rate_limits')
      .values({
        key,
        hit_count: 1,
        expires_at: sql`statement_timestamp() + make_interval(secs => ${windowSeconds})`,
      })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          hit_count: sql`case when ${isExpired} then 1 else rate_limits.hit_count + 1 end`,
          expires_at: sql`case when ${isExpired} or rate_limits.hit_count = 0 then excluded.expires_at else rate_limits.expires_at end`,
        }),
      )
      .returning([
        'hit_count as hitCount',
        sql<number>`date_part('epoch', expires_at - clock_timestamp())`.as('remainingSeconds'),
      ]);
  },
);

const discountHit = defineQuery(({ key }: Params<{ key: string }>) =>
  db
    .updateTable('rate_limits')
    .set({ hit_count: sql`greatest(hit_count - 1, 0)` })
    .where('key', '=', key),
);

export const deleteExpiredRateLimits = defineQuery(() =>
  db.deleteFrom('rate_limits').where('expires_at', '<', sql<string>`now()`),
);

export interface RateLimiter {
  /** Counts a hit or throws `rate_limited`. Inside a transaction, a rollback takes the hit back. */
  consume(executor: Executor, name: RateLimitName, subject: string): Promise<void>;
  /** Takes back a committed hit whose work then failed. */
  refund(executor: Executor, name: RateLimitName, subject: string): Promise<void>;
  getWindowSeconds(name: RateLimitName): number;
}

export function createRateLimiter(multiplier: number): RateLimiter {
  function getLimit(name: RateLimitName): (typeof RATE_LIMITS)[RateLimitName] {
    const { maxHitCount, windowSeconds } = RATE_LIMITS[name];
    return maxHitCount === 1
      ? { maxHitCount, windowSeconds: windowSeconds / multiplier }
      : { maxHitCount: Math.ceil(maxHitCount * multiplier), windowSeconds };
  }

  return {
    async consume(executor, name, subject) {
      const { maxHitCount, windowSeconds } = getLimit(name);
      const { hitCount, remainingSeconds } = await countHit(executor, {
        key: `${name}:${subject}`,
        windowSeconds,
      });
      if (hitCount > maxHitCount) {
        throw new RequestError('rate_limited', {
          retryAfterSeconds: Math.max(1, Math.ceil(remainingSeconds)),
        });
      }
    },
    async refund(executor, name, subject) {
      await discountHit(executor, { key: `${name}:${subject}` });
    },
    getWindowSeconds: name => getLimit(name).windowSeconds,
  };
}
