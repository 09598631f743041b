import { relationshipRoutes } from '@derkenar/contract';
import type { ServerContext } from '../core/context';
import type { Router } from '../core/http/router';
import { announceDirectConversationChange } from '../domains/messages/conversations/direct';
import { addBlock } from '../domains/users/relationships/restrictions';

export function registerBlockUserRoute(router: Router, context: ServerContext): void {
  router.handle(relationshipRoutes.blockUser, ({ viewer, params }) =>
    context.database.runTransaction(async transaction => {
      await addBlock(context, transaction, viewer, params.id);
      await announceDirectConversationChange(context, transaction, [viewer.id, params.id]);
    }),
  );
}
