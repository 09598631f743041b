import { postCheckRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { createTextValidator } from '../../policy/textValidation';

export function registerPostCheckRoute(router: Router, context: ServerContext): void {
  router.handle(postCheckRoutes.checkPostText, ({ body }) =>
    context.database.runTransaction(async transaction => {
      await createTextValidator(context, transaction, body.bookId).validate(
        body.text,
        'post',
        'text',
      );
    }),
  );
}
