import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../../core/context';
import { html, sendHtmlPage } from '../../../core/http/htmlPage';
import { getRequestLocale } from '../../../core/http/locale';
import { upsertSettings } from '../queries';
import { findMailRecipient } from './queries';
import { UNSUBSCRIBE_PATH, verifyUnsubscribeToken } from './unsubscribeToken';

const PAGE_TEXTS = {
  tr: {
    confirmTitle: 'E-posta özeti kapatılsın mı?',
    confirmText: 'Bildirimlerini uygulamada görmeye devam edersin.',
    confirmButton: 'Özeti kapat',
    doneTitle: 'E-posta özeti kapatıldı',
    invalidTitle: 'Bu bağlantı geçerli değil',
    settingsHint:
      'E-posta özetini uygulamada Ayarlar › Bildirimler bölümünden açıp kapatabilirsin.',
  },
  en: {
    confirmTitle: 'Turn off the email summary?',
    confirmText: 'You will still see your notifications in the app.',
    confirmButton: 'Turn off the summary',
    doneTitle: 'The email summary is off',
    invalidTitle: 'This link is not valid',
    settingsHint:
      'You can turn the email summary on or off in the app, under Settings › Notifications.',
  },
};

interface UnsubscribeRoute {
  Querystring: { token?: unknown };
}

// Only POST unsubscribes, because mail scanners fetch every link.
async function handleUnsubscribe(
  { config, database }: ServerContext,
  request: FastifyRequest<UnsubscribeRoute>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const userId = verifyUnsubscribeToken(config, request.query.token);
  const recipient =
    userId === undefined ? undefined : await findMailRecipient(database, { userId });
  const locale = recipient?.locale ?? getRequestLocale(request);
  const texts = PAGE_TEXTS[locale];
  const settingsHint = html`<p>${texts.settingsHint}</p>`;
  if (!recipient)
    return sendHtmlPage(reply.code(404), { locale, title: texts.invalidTitle, body: settingsHint });

  if (request.method === 'POST') {
    await upsertSettings(database, { userId: recipient.id, isEmailSummaryEnabled: false });
    return sendHtmlPage(reply, { locale, title: texts.doneTitle, body: settingsHint });
  }
  return sendHtmlPage(reply, {
    locale,
    title: texts.confirmTitle,
    body: html`<p>${texts.confirmText}</p>
      <form method="post"><button>${texts.confirmButton}</button></form>`,
  });
}

export async function registerUnsubscribePages(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register(async scope => {
    // RFC 8058 posts a URL-encoded or multipart form, whose content is not needed.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
    scope.route<UnsubscribeRoute>({
      method: ['GET', 'POST'],
      url: UNSUBSCRIBE_PATH,
      schema: { hide: true },
      handler: (request, reply) => handleUnsubscribe(context, request, reply),
    });
  });
}
