import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { createPost } from '../../../testing/content';
import { createTestServer } from '../../../testing/testServer';
import { readConfig } from '../../core/config';
import { html } from '../../core/http/htmlPage';
import { registerAppAssociations } from './appAssociations';

const fingerprint = Array(32).fill('AB').join(':');
const server = await createTestServer({
  environment: {
    APP_STORE_URL: 'https://store.example/derkenar',
    IOS_APP_IDS: 'TEAM123456.app.derkenar',
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprint.toLowerCase(),
  },
});

async function getPage(url: string, language = 'tr') {
  return (await server.app.inject({ url, headers: { 'accept-language': language } })).body;
}

async function insertBook(title: string, isListed: boolean) {
  const [book] = await server.runSql(
    `with work as (insert into works default values returning id)
     insert into books (work_id, title, author_names, source, is_listed)
     select id, $1, '{Oğuz Atay}', 'import', $2 from work returning id`,
    [title, isListed],
  );
  return String(book.id);
}

describe('shared links', () => {
  it('previews a listed book, with its title as text', async () => {
    const id = await insertBook('"><b>Oyunlar & Ölüm', true);
    const page = await getPage(`/open/books/${id}`);
    expect(page).toContain('property="og:title" content="&quot;&gt;&lt;b&gt;Oyunlar &amp; Ölüm"');
    expect(page).toContain('content="Oğuz Atay"');
    expect(page).toContain(`content="https://derkenar.example/open/books/${id}"`);
    expect(page).not.toContain('<b>');
  });

  it('links to each configured store listing, and to no other', async () => {
    const page = await getPage('/open/clubs/1');
    expect(page).toContain('href="https://store.example/derkenar">App Store’dan indir');
    expect(page).not.toContain('Google Play');
  });

  it('shows the same page for a post, reader or unlisted book as for one that does not exist', async () => {
    const reader = await server.createReader();
    const post = await createPost(reader);
    for (const path of [
      `posts/${post.id}`,
      `users/${reader.handle}`,
      `books/${await insertBook('Öneri', false)}`,
    ]) {
      const absentPath = path.replace(/\w+$/, '987654');
      const page = await getPage(`/open/${path}`);
      expect(page).toContain(`href="derkenar://${path}"`);
      expect(page.replaceAll(path, absentPath)).toBe(await getPage(`/open/${absentPath}`));
    }
  });

  it.each([
    ['en-GB', 'en', 'Open in Derkenar'],
    ['de', 'tr', 'Derkenar’da aç'],
  ])('answers Accept-Language %s in %s', async (language, expectedLocale, expectedLabel) => {
    const page = await getPage('/open/posts/1', language);
    expect(page).toContain(`<html lang="${expectedLocale}">`);
    expect(page).toContain(expectedLabel);
  });

  it.each(['posts/abc', 'books/99999999999999999999', 'books/%00', 'users/%22%3E%3Cb%3E'])(
    'answers /open/%s with a 404 page',
    async path => {
      const response = await server.app.inject(`/open/${path}`);
      expect(response.statusCode).toBe(404);
      expect(response.body).toContain('Bu bağlantı geçersiz');
      expect(response.body).not.toContain('derkenar://');
    },
  );
});

describe('app associations', () => {
  const APPLE_PATH = '/.well-known/apple-app-site-association';
  const ANDROID_PATH = '/.well-known/assetlinks.json';

  it('publishes the configured apps', async () => {
    expect(JSON.parse(await getPage(APPLE_PATH))).toEqual({
      applinks: {
        details: [{ appIDs: ['TEAM123456.app.derkenar'], components: [{ '/': '/open/*' }] }],
      },
    });
    expect(JSON.parse(await getPage(ANDROID_PATH))).toMatchObject([
      { target: { package_name: 'app.derkenar', sha256_cert_fingerprints: [fingerprint] } },
    ]);
  });

  it('publishes nothing by default', async () => {
    const app = Fastify();
    registerAppAssociations(
      app,
      readConfig({ ...server.environment, IOS_APP_IDS: '', ANDROID_CERTIFICATE_FINGERPRINTS: '' }),
    );
    for (const path of [APPLE_PATH, ANDROID_PATH])
      expect((await app.inject(path)).statusCode).toBe(404);
  });

  it.each(['IOS_APP_IDS', 'ANDROID_PACKAGE_NAME', 'ANDROID_CERTIFICATE_FINGERPRINTS'])(
    'refuses a malformed %s',
    name => {
      expect(() => readConfig({ ...server.environment, [name]: 'derkenar' })).toThrow(name);
    },
  );
});

describe('html', () => {
  it('escapes text once, keeps nested markup, and omits empty values', () => {
    const values = [html`<i>${`'&`}</i>`, '<', 0, false as const, null, undefined];
    expect(html`<p>${values}</p>`.toString()).toBe('<p><i>&#39;&amp;</i>&lt;0</p>');
  });
});
