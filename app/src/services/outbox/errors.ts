/** A change to the outbox that did not happen. The caller keeps the reader's input. */
export class OutboxError extends Error {
  override readonly name = 'OutboxError';
  readonly code: 'storage_failed' | 'entry_not_found';

  constructor(code: OutboxError['code'], message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
  }
}
