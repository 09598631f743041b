// A write that affects a whole club stores one row of `fanouts`. Batches do the work after its commit.
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from './context';
import type { Transaction } from './database';
import type { Job } from './jobs';
import { db, defineOptionalRowQuery, defineQuery, type Params } from './query';

export const FANOUT_BATCH_SIZE = 250;

/** Exclusive bounds on the `cursorId` of a batch's recipients. */
export interface RecipientRange {
  afterId: string;
  beforeId: string;
}

export interface FanoutRecipient {
  userId: string;
  /** The time-ordered id of the reader's membership or RSVP. */
  cursorId: string;
}

export interface Fanout<Payload> {
  name: string;
  /** Returns the first `FANOUT_BATCH_SIZE` recipients in `range`. Fewer end the fan-out. */
  listRecipients(
    transaction: Transaction,
    range: RecipientRange & Payload,
  ): Promise<FanoutRecipient[]>;
  /** Its writes commit with the cursor, so they happen exactly once for each recipient. */
  processBatch(
    context: ServerContext,
    transaction: Transaction,
    batch: { userIds: string[]; isLast: boolean },
    payload: Payload,
  ): Promise<void>;
}

interface QueueKey {
  name: string;
  subjectId: string;
}

function isInQueue({ name, subjectId }: Params<QueueKey>): RawBuilder<boolean> {
  return sql`(name = ${name} and subject_id = ${subjectId})`;
}

const insertFanout = defineQuery(
  (params: Params<QueueKey & { payload: string; delaySeconds: number }>) =>
    db.insertInto('fanouts').values({
      name: params.name,
      subject_id: params.subjectId,
      payload: params.payload,
      due_at: sql`now() + make_interval(secs => ${params.delaySeconds})`,
    }),
);

/** Waits for another instance's batch, because `skip locked` would start a later row first. */
const lockOldestFanout = defineOptionalRowQuery((key: Params<QueueKey>) =>
  db
    .selectFrom('fanouts')
    .select(['id', 'cursor_id as cursorId', 'payload'])
    .where(isInQueue(key))
    .orderBy('id')
    .limit(1)
    .forUpdate(),
);

const updateCursor = defineQuery((params: Params<QueueKey & { id: string; cursorId: string }>) =>
  db
    .updateTable('fanouts')
    .set({ cursor_id: params.cursorId })
    .where(isInQueue(params))
    .where('id', '=', params.id),
);

const deleteFanout = defineQuery((params: Params<QueueKey & { id: string }>) =>
  db.deleteFrom('fanouts').where(isInQueue(params)).where('id', '=', params.id),
);

const selectDueQueues = defineQuery(() =>
  db
    .selectFrom('fanouts')
    .select(['name', 'subject_id as subjectId'])
    .groupBy(['name', 'subject_id'])
    .having(sql<boolean>`min(due_at) <= now()`)
    .orderBy(sql`min(id)`),
);

/** Resolves to false when the subject has no fan-out left. */
function runNextBatch<Payload>(
  context: ServerContext,
  fanout: Fanout<Payload>,
  subjectId: string,
): Promise<boolean> {
  const key = { name: fanout.name, subjectId };
  return context.database.runTransaction(async transaction => {
    const row = await lockOldestFanout(transaction, key);
    if (!row) return false;
    const payload = row.payload as Payload;
    const recipients = await fanout.listRecipients(transaction, {
      ...payload,
      afterId: row.cursorId,
      beforeId: row.id,
    });
    const userIds = recipients.map(recipient => recipient.userId);
    const cursorId = recipients[FANOUT_BATCH_SIZE - 1]?.cursorId;
    await fanout.processBatch(context, transaction, { userIds, isLast: !cursorId }, payload);
    transaction.deferResult<unknown>(
      cursorId
        ? updateCursor(transaction, { ...key, id: row.id, cursorId })
        : deleteFanout(transaction, { ...key, id: row.id }),
    );
    return true;
  });
}

async function runFanouts<Payload>(
  context: ServerContext,
  fanout: Fanout<Payload>,
  subjectId: string,
): Promise<void> {
  while (await runNextBatch(context, fanout, subjectId));
}

/** Starts the subject's fan-outs after commit, delayed ones included, without waiting for a job worker. */
export function startFanouts<Payload>(
  context: ServerContext,
  transaction: Transaction,
  fanout: Fanout<Payload>,
  subjectId: string,
): void {
  transaction.runAfterCommit(() =>
    context.realtime.deliverInOrder(`${fanout.name}:${subjectId}`, () =>
      runFanouts(context, fanout, subjectId),
    ),
  );
}

interface FanoutSpec<Payload> {
  subjectId: string;
  /** Stored as JSON. Keep it to ids. */
  payload: Payload;
  delaySeconds?: number;
}

/** Call it under a lock on `subjectId`: that subject's fan-outs then run in the order of their causes. */
export function enqueueFanout<Payload>(
  context: ServerContext,
  transaction: Transaction,
  fanout: Fanout<Payload>,
  { subjectId, payload, delaySeconds = 0 }: FanoutSpec<NoInfer<Payload>>,
): void {
  const { name } = fanout;
  transaction.deferResult(
    insertFanout(transaction, { name, subjectId, delaySeconds, payload: JSON.stringify(payload) }),
  );
  if (delaySeconds === 0) startFanouts(context, transaction, fanout, subjectId);
}

/** The job that runs delayed `fanouts`, and those whose instance was killed or lost the database. */
export function defineFanoutJob(fanouts: Fanout<never>[]): Job {
  return {
    name: 'run_pending_fanouts',
    schedule: '* * * * *',
    priority: -1,
    async run(context) {
      const errors: unknown[] = [];
      for (const { name, subjectId } of await selectDueQueues(context.database)) {
        // During an upgrade, a name can be known only to the newer instances.
        const fanout = fanouts.find(candidate => candidate.name === name);
        if (fanout) await runFanouts(context, fanout, subjectId).catch(error => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
    },
  };
}
