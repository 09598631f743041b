import { moderationRoutes, type DecisionInput, type ReportTargetType } from '@derkenar/contract';
import { listAllItems } from './content';
import type { TestReader, TestServer } from './testServer';

export async function createModerator(server: TestServer) {
  const moderator = await server.createReader();
  await server.runSql(`UPDATE users SET role = 'moderator' WHERE id = $1`, [moderator.id]);
  return moderator;
}

export function reportItem(
  reporter: TestReader,
  targetType: ReportTargetType,
  { id }: { id: string },
) {
  return reporter.getOutcome(moderationRoutes.createReport, {
    body: { targetType, targetId: id, reason: 'harassment' },
  });
}

export async function findCase(moderator: TestReader, { id }: { id: string }, view = 'reports') {
  const cases = await listAllItems(moderator, moderationRoutes.listCases, { query: { view } });
  return cases.find(item => item.targetId === id);
}

/** Decides the item's open case, and returns that case. */
export async function decideItem(moderator: TestReader, item: { id: string }, body: DecisionInput) {
  const params = await findCase(moderator, item);
  await moderator.call(moderationRoutes.decideCase, { params, body });
  return params;
}
