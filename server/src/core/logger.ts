import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Keeps what locates a fault, and drops the parts of an error that can quote a user's input. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  // PostgreSQL's data exceptions (class 22) and syntax errors, like JSON's, quote the value.
  const quotesInput =
    error instanceof SyntaxError ||
    (error instanceof pg.DatabaseError && /^(22|42601)/.test(error.code ?? ''));
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: quotesInput
      ? undefined
      : error.message.slice(0, 2000).replace(/[^\s<>"@]+@[^\s<>"]+/g, '[address]'),
    stack: error.stack
      ?.split('\n')
      .filter(line => /^\s+at /.test(line))
      .join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates the JSON logger. Log an error as `{ err }` with a message of your own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
