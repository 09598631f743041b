import type { ServerContext } from '@derkenar/server/core/context';
import type { Transaction } from '@derkenar/server/core/database';
import type { Viewer } from '@derkenar/server/core/session';

export interface SeedState {
  context: ServerContext;
  transaction: Transaction;
  viewersByHandle: Map<string, Viewer>;
  bookIdsByIsbn: Map<string, string>;
}

export function getRequired<Value>(values: Map<string, Value>, key: string): Value {
  const value = values.get(key);
  if (!value) throw new Error(`The sample data refers to an unknown handle or ISBN, "${key}"`);
  return value;
}

/** Runs `callback` in `transaction`, and awaits its deferred results as a commit does. */
async function runNestedTransaction<Result>(
  transaction: Transaction,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const deferredResults: Promise<unknown>[] = [];
  const result = await callback({
    ...transaction,
    deferResult(statementResult) {
      deferredResults.push(statementResult);
      return transaction.deferResult(statementResult);
    },
  });
  await Promise.all(deferredResults);
  return result;
}

/** Returns a state whose context runs every service in `transaction`. */
export async function createSeedState(
  context: ServerContext,
  transaction: Transaction,
): Promise<SeedState> {
  const books = await transaction.query({ text: 'SELECT isbn13, id FROM books' });
  return {
    context: {
      ...context,
      database: {
        ...context.database,
        query: statement => transaction.query(statement),
        runTransaction: callback => runNestedTransaction(transaction, callback),
      },
      // No socket is connected during the seed.
      realtime: {
        ...context.realtime,
        deliverInOrder: () => undefined,
        emitToUsers: () => undefined,
        disconnectSession: () => undefined,
      },
    },
    transaction,
    viewersByHandle: new Map(),
    bookIdsByIsbn: new Map(
      books.rows.map(({ isbn13, id }: { isbn13: string; id: string }) => [isbn13, id]),
    ),
  };
}
