import type { Locale } from '@derkenar/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../core/context';
import { html, sendHtmlPage } from '../../../core/http/htmlPage';
import { getRequestLocale } from '../../../core/http/locale';
import { handleProviderCallback } from './service';

const EXPIRED_PAGE_MESSAGES: Record<Locale, { title: string; hint: string }> = {
  tr: { title: 'Bu girişin süresi doldu', hint: 'Derkenar’a dönüp yeniden giriş yap.' },
  en: { title: 'This sign-in has expired', hint: 'Go back to Derkenar and sign in again.' },
};

/** Serves the address to which a provider sends the browser, by redirect or by `form_post`. */
export async function registerCallbackRoute(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  // The plugin scope keeps the form parser from the JSON API.
  await app.register((scope, _options, done) => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, onParsed) => onParsed(null, body),
    );
    scope.route<{ Params: { providerId: string } }>({
      method: ['GET', 'POST'],
      url: '/auth/providers/:providerId/callback',
      schema: { hide: true },
      // A HEAD request must not consume the state.
      exposeHeadRoute: false,
      async handler(request, reply) {
        const parameters =
          typeof request.body === 'string'
            ? new URLSearchParams(request.body)
            : new URL(request.url, context.config.publicUrl).searchParams;
        const redirectUrl = await handleProviderCallback(
          context,
          request.params.providerId,
          parameters,
        );
        if (redirectUrl) return reply.redirect(redirectUrl, 303);

        const locale = getRequestLocale(request);
        const { title, hint } = EXPIRED_PAGE_MESSAGES[locale];
        return sendHtmlPage(reply.code(400), { locale, title, body: html`<p>${hint}</p>` });
      },
    });
    done();
  });
}
