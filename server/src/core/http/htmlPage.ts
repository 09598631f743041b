import type { Locale } from '@derkenar/contract';
import { htmlEscape } from 'escape-goat';
import type { FastifyReply } from 'fastify';
import { createPageHeaderSetter } from './securityHeaders';

/** Markup whose interpolated values are escaped. Only the `html` tag creates it. */
class Html {
  readonly #markup: string;

  constructor(markup: string) {
    this.#markup = markup;
  }

  toString(): string {
    return this.#markup;
  }
}
export type { Html };

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Html) return value.toString();
  return value === false ? '' : htmlEscape(String(value ?? ''));
}

/**
 * Escapes each value for element content or a quoted attribute. Nested `html` results are kept,
 * and `false`, `null` and `undefined` render nothing.
 */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}

const OPEN_GRAPH_LOCALES: Record<Locale, string> = { tr: 'tr_TR', en: 'en_US' };

// Helmet's content security policy allows inline styles, and no inline script.
const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #faf8f5;
    --surface: #fff;
    --text: #3d2817;
    --secondary: #6b5d4f;
    --primary: #3d2817;
    --on-primary: #fff;
    --border: rgba(61, 40, 23, 0.1);
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #1c1917;
      --surface: #292524;
      --text: #e7e5e4;
      --secondary: #bdb7b2;
      --primary: #ea9a65;
      --on-primary: #1c1917;
      --border: #44403c;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body,
  main,
  form {
    display: flex;
    flex-direction: column;
    gap: 16px;
  }
  body {
    align-items: center;
    justify-content: center;
    min-height: 100dvh;
    padding: 32px 16px;
    background: var(--background);
    color: var(--text);
    font:
      1rem/1.5 Roboto,
      system-ui,
      sans-serif;
    text-align: center;
    overflow-wrap: anywhere;
  }
  header,
  h1,
  .cover {
    font:
      700 1.5rem/1.25 'Playfair Display',
      Georgia,
      serif;
  }
  header span {
    color: #d97706;
  }
  main {
    width: min(100%, 26rem);
    padding: 32px 24px;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--surface);
    box-shadow: 0 8px 32px rgba(61, 40, 23, 0.08);
  }
  p,
  small {
    color: var(--secondary);
  }
  a {
    color: var(--primary);
  }
  .button,
  button,
  input[type='email'] {
    width: 100%;
    padding: 12px 24px;
    border: 1px solid var(--primary);
    border-radius: 32px;
    font: inherit;
  }
  .button,
  button {
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 500;
    text-decoration: none;
    cursor: pointer;
  }
  .button:active,
  button:active {
    opacity: 0.8;
  }
  .secondary {
    background: none;
    color: var(--primary);
  }
  .cover {
    display: grid;
    place-items: center;
    align-self: center;
    width: 96px;
    height: 144px;
    border-radius: 4px 10px 10px 4px;
    outline: 1px solid #fcf3e266;
    outline-offset: -12px;
    background: #a4482b;
    color: #fcf3e2;
    font-size: 48px;
    box-shadow:
      inset 6px 0 #0003,
      0 8px 20px #3d281740;
  }
</style>`;

const setPageHeaders = createPageHeaderSetter();

interface HtmlPage {
  locale: Locale;
  /** The page's heading, and its title in the browser and in link previews. */
  title: string;
  /** For link previews only. */
  description?: string;
  /** The content below the heading. */
  body: Html;
  /** Decoration above the heading. */
  illustration?: Html;
  canonicalUrl?: string;
}

/** Returns a document in the app's look. */
export function renderHtmlPage({
  locale,
  title,
  description,
  body,
  illustration,
  canonicalUrl,
}: HtmlPage): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Derkenar</title>
        <meta property="og:site_name" content="Derkenar" />
        <meta property="og:type" content="website" />
        <meta property="og:locale" content="${OPEN_GRAPH_LOCALES[locale]}" />
        <meta property="og:title" content="${title}" />
        <meta name="twitter:card" content="summary" />
        ${description && html`<meta name="description" property="og:description" content="${description}" />`}
        ${canonicalUrl && html`<meta property="og:url" content="${canonicalUrl}" />`}
        <link rel="icon" href="data:," />
        ${STYLES}
      </head>
      <body>
        <header>Derkenar<span>.</span></header>
        <main>
          ${illustration}
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.toString();
}

/** Sends a public page with its security headers, and the status code already set on `reply`. */
export function sendHtmlPage(reply: FastifyReply, page: HtmlPage): FastifyReply {
  setPageHeaders(reply);
  return reply.type('text/html; charset=utf-8').send(renderHtmlPage(page));
}
