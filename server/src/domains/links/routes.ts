import {
  HANDLE_MAX_LENGTH,
  HANDLE_MIN_LENGTH,
  idSchema,
  inviteTokenSchema,
  type Locale,
} from '@derkenar/contract';
import { z } from 'zod';
import type { ServerContext } from '../../core/context';
import type { Executor } from '../../core/database';
import { html, sendHtmlPage, type Html } from '../../core/http/htmlPage';
import { getRequestLocale } from '../../core/http/locale';
import type { Router } from '../../core/http/router';
import { registerAppAssociations } from './appAssociations';
import { LINK_MESSAGES } from './messages';
import { findBookPreview, findClubPreview, findInvitePreview } from './queries';

interface LinkType {
  /** The path segment in both `/open/<name>/<id>` and `derkenar://<name>/<id>`. */
  name: 'posts' | 'books' | 'users' | 'clubs' | 'invites' | 'events';
  idSchema: z.ZodType<string>;
  /** The character on the page's illustration. */
  symbol: string;
  /** Returns what anybody may know about the item. Without it, a page shows only fixed text. */
  findPreview?(
    executor: Executor,
    values: { id: string },
  ): Promise<{ title: string; byline: string } | undefined>;
}

const LINK_TYPES: LinkType[] = [
  { name: 'posts', idSchema, symbol: '¶' },
  { name: 'books', idSchema, symbol: '§', findPreview: findBookPreview },
  { name: 'clubs', idSchema, symbol: '&', findPreview: findClubPreview },
  { name: 'invites', idSchema: inviteTokenSchema, symbol: '&', findPreview: findInvitePreview },
  { name: 'events', idSchema, symbol: '*' },
  {
    name: 'users',
    idSchema: z.string().regex(/^\w+$/).min(HANDLE_MIN_LENGTH).max(HANDLE_MAX_LENGTH),
    symbol: '@',
  },
];

function renderInstallHint(
  { appStoreUrl, playStoreUrl }: ServerContext['config'],
  locale: Locale,
): Html {
  const { installHint, storeHint, appStore, playStore } = LINK_MESSAGES[locale];
  return html`<small>${(appStoreUrl ?? playStoreUrl) ? storeHint : installHint}</small>
    ${appStoreUrl && html`<a class="button secondary" href="${appStoreUrl}">${appStore}</a>`}
    ${playStoreUrl && html`<a class="button secondary" href="${playStoreUrl}">${playStore}</a>`}`;
}

export function registerLinkRoutes({ app }: Router, { config, database }: ServerContext): void {
  registerAppAssociations(app, config);

  for (const linkType of LINK_TYPES) {
    app.get<{ Params: { id: string } }>(
      `/open/${linkType.name}/:id`,
      { schema: { hide: true } },
      async (request, reply) => {
        const locale = getRequestLocale(request);
        const messages = LINK_MESSAGES[locale];
        const { data: id } = linkType.idSchema.safeParse(request.params.id);
        if (!id) {
          const { title, description } = messages.invalidLink;
          return sendHtmlPage(reply.code(404), {
            locale,
            title,
            body: html`<p>${description}</p>`,
          });
        }

        const { title, description } = messages[linkType.name];
        const preview = await linkType.findPreview?.(database, { id });
        return sendHtmlPage(reply, {
          locale,
          title: preview?.title ?? title,
          description: preview?.byline || description,
          canonicalUrl: `${config.publicUrl}/open/${linkType.name}/${id}`,
          illustration: html`<div class="cover" aria-hidden="true">${linkType.symbol}</div>`,
          body: html`${preview?.byline && html`<strong>${preview.byline}</strong>`}
            <p>${description}</p>
            <a class="button" href="derkenar://${linkType.name}/${id}">${messages.openInApp}</a>
            ${renderInstallHint(config, locale)}`,
        });
      },
    );
  }
}
