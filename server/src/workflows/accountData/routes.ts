import { userRoutes } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Router } from '../../core/http/router';
import { deleteAccount } from './deleteAccount';
import { registerDeletionPage } from './deletionPage';
import { exportData } from './exportData';

export async function registerAccountDataRoutes(
  router: Router,
  context: ServerContext,
): Promise<void> {
  await registerDeletionPage(router.app, context);
  router.handle(userRoutes.deleteAccount, ({ session }) =>
    deleteAccount(context, session.accountId),
  );
  router.handle(userRoutes.exportData, async ({ viewer, reply }) => {
    const archive = await exportData(context, viewer);
    await reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="derkenar.zip"')
      .send(archive);
  });
}
