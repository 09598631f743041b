import type { ErrorCode } from '@derkenar/contract';

/** A fault of the whole file, with which its import fails. */
export class ShelfFileError extends Error {
  override readonly name = 'ShelfFileError';

  constructor(
    readonly code: ErrorCode & `shelf_file_${string}`,
    readonly rowNumber: number | null = null,
  ) {
    super(code);
  }
}
