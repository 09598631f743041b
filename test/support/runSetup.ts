import { OperatorError } from '@derkenar/server/core/errors';

/** Runs a global set-up. A fault that the developer can fix ends the run with its fix alone. */
export async function runSetup<Result>(setup: () => Promise<Result>): Promise<Result> {
  try {
    return await setup();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
