import pg from 'pg';
import { vi } from 'vitest';

/** Returns how many prepared statements the process runs during `action`. */
export async function countQueries(action: () => Promise<unknown>) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return querySpy.mock.calls.filter(
      ([statement]) => typeof statement === 'object' && 'name' in statement,
    ).length;
  } finally {
    querySpy.mockRestore();
  }
}
