import { moderationRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { listAuditLog } from './auditLog';
import { decideAppeal, decideCase, undoDecision } from './queue/decisions';
import { listCases } from './queue/listCases';
import { createReport } from './reports/service';
import { appealSanction, listSanctions } from './sanctions';

export function registerModerationRoutes(router: Router, context: ServerContext): void {
  router.handle(moderationRoutes.createReport, ({ viewer, body }) =>
    createReport(context, viewer, body),
  );
  router.handle(moderationRoutes.listSanctions, ({ viewer, query }) =>
    listSanctions(context, viewer, query.cursor),
  );
  router.handle(moderationRoutes.appealSanction, ({ viewer, params, body }) =>
    appealSanction(context, viewer, params.id, body.text),
  );

  router.handle(moderationRoutes.listCases, ({ viewer, query }) =>
    listCases(context, viewer, query),
  );
  router.handle(moderationRoutes.decideCase, ({ viewer, params, body }) =>
    decideCase(context, viewer, params.id, body),
  );
  router.handle(moderationRoutes.undoDecision, ({ viewer, params }) =>
    undoDecision(context, viewer, params.id),
  );
  router.handle(moderationRoutes.decideAppeal, ({ viewer, params, body }) =>
    decideAppeal(context, viewer, params.id, body.isAccepted),
  );
  router.handle(moderationRoutes.listAuditLog, ({ viewer, query }) =>
    listAuditLog(context, viewer, query.cursor),
  );
}
