import {
  LEGAL_DOCUMENT_NAMES,
  LEGAL_TEXTS,
  LOCALES,
  type LegalDocument,
  type Locale,
} from '@derkenar/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Config } from '../../core/config';
import { html, sendHtmlPage, type Html } from '../../core/http/htmlPage';
import { getRequestLocale } from '../../core/http/locale';

export const DELETION_PAGE_PATH = '/delete-account';
export const DELETION_PAGE_TITLES: Record<Locale, string> = {
  tr: 'Hesabını sil',
  en: 'Delete your account',
};

const LANGUAGE_LINKS: Record<Locale, Html> = {
  tr: html`<a href="?lang=en" lang="en">English</a>`,
  en: html`<a href="?lang=tr" lang="tr">Türkçe</a>`,
};

const DOCUMENT_STYLES = html`<style>
  main {
    width: min(100%, 42rem);
    text-align: left;
  }
  section {
    display: grid;
    gap: 8px;
  }
  h2 {
    font:
      700 1.125rem/1.3 'Playfair Display',
      Georgia,
      serif;
  }
  label,
  [role='alert'] {
    font-weight: 500;
  }
  [role='alert'] {
    color: light-dark(#d4183d, #f87171);
  }
  #code {
    padding: 12px 24px;
    border: 1px solid var(--primary);
    border-radius: 32px;
    font: inherit;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    column-gap: 20px;
    padding-top: 8px;
    border-top: 1px solid var(--border);
    font-size: 0.875rem;
  }
  nav a {
    padding: 12px 0;
  }
</style>`;

const languageQuerySchema = z.object({ lang: z.enum(LOCALES) });

/** The `lang` query parameter takes precedence over `Accept-Language`. */
export function getPageLocale(request: FastifyRequest): Locale {
  return languageQuerySchema.safeParse(request.query).data?.lang ?? getRequestLocale(request);
}

export function renderDocument({ summary, sections }: LegalDocument): Html {
  return html`<p>${summary}</p>
    ${sections.map(
      ({ heading, paragraphs }) =>
        html`<section>
          <h2>${heading}</h2>
          ${paragraphs.map(text => html`<p>${text}</p>`)}
        </section>`,
    )}`;
}

/** Sends a page of running text, with links to the other legal pages and the other language. */
export function sendLegalPage(
  { publicUrl }: Config,
  reply: FastifyReply,
  { locale, title, body }: { locale: Locale; title: string; body: Html },
): FastifyReply {
  const links = [
    ...LEGAL_DOCUMENT_NAMES.map(name => [`/legal/${name}`, LEGAL_TEXTS[locale].titles[name]]),
    [DELETION_PAGE_PATH, DELETION_PAGE_TITLES[locale]],
  ].map(([path, label]) => html`<a href="${publicUrl}${path}?lang=${locale}">${label}</a>`);
  return sendHtmlPage(reply, {
    locale,
    title,
    body: html`${DOCUMENT_STYLES}${body}
      <nav>${links}${LANGUAGE_LINKS[locale]}</nav>`,
  });
}
