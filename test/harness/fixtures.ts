import type { ProfileInput, SignInResult } from '@derkenar/contract';
import {
  expect,
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startCluster } from '../cluster/startCluster';
import { BLANK_PAGE_PATH, startAppServer, type AppServer } from './appServer';
import { recordPageFaults } from './pageFaults';
import { createAccount, createReader, signInSampleReader, type Reader } from './readers';

const DEFAULT_SAMPLE_HANDLE = 'elifokur';

interface OpenAppOptions extends BrowserContextOptions {
  /** A deep link, such as `/open/books/1`. */
  path?: string;
}

interface TestFixtures {
  /** Uncaught page errors and requests to other hosts. The test fails unless it ends empty. */
  pageFaults: string[];
  /** Opens the app with storage of its own, signed out or with `session`, such as a `Reader`. */
  openApp(session?: SignInResult | null, options?: OpenAppOptions): Promise<Page>;
  /** Signs in to a new account, which has no profile yet. */
  createAccount(): Promise<SignInResult>;
  createReader(profile?: Partial<ProfileInput>): Promise<Reader>;
  /** Signs in as a reader of dev/server/seed/readers.json, by default the first test login. */
  signInSampleReader(handle?: string): Promise<Reader>;
  /** Waits for a code mailed to `email` that this test has not read yet. */
  readSignInCode(email: string): Promise<string>;
}

interface WorkerFixtures {
  hasCluster: boolean;
  /** Gives the empty database of a new deployment. Tests with the same key can share it. */
  emptyDatabaseKey: string | null;
  server: AppServer;
}

/** Runs in the page. Writes the format of app/src/services/session/sessionStore.ts. */
function storeSession({ token, user }: SignInResult) {
  const userKey = `session-user:${crypto.randomUUID()}`;
  localStorage.setItem(userKey, JSON.stringify(user));
  const credentials = { active: { token, userKey }, tokensToRevoke: [] };
  sessionStorage.setItem('credentials', JSON.stringify(credentials));
}

export { expect };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  hasCluster: [false, { option: true, scope: 'worker' }],
  emptyDatabaseKey: [null, { option: true, scope: 'worker' }],

  server: [
    async ({ hasCluster, emptyDatabaseKey }, use) => {
      const { WEB_EXPORT_DIRECTORY, TEMPLATE_DATABASE_NAME } = process.env;
      const cluster = hasCluster ? await startCluster() : undefined;
      const templateName = emptyDatabaseKey ? undefined : TEMPLATE_DATABASE_NAME;
      const server = await startAppServer(WEB_EXPORT_DIRECTORY!, templateName, cluster);
      await use(server);
      await cluster?.stopInstances();
      await server.stop();
      await cluster?.stopServices();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  pageFaults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults, 'page errors and requests to other hosts').toEqual([]);
  },

  context: async ({ context, pageFaults }, use) => {
    recordPageFaults(context, pageFaults);
    await use(context);
  },

  openApp: async ({ browser, pageFaults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (session, { path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      recordPageFaults(context, pageFaults);
      const page = await context.newPage();
      if (session) {
        await page.goto(BLANK_PAGE_PATH);
        await page.evaluate(storeSession, { token: session.token, user: session.user });
      }
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  createAccount: ({ server }, use) => use(() => createAccount(server)),

  createReader: ({ server }, use) => use(profile => createReader(server, profile)),

  signInSampleReader: ({ server }, use) =>
    use((handle = DEFAULT_SAMPLE_HANDLE) => signInSampleReader(server, handle)),

  readSignInCode: async ({ server }, use) => {
    const readMails = new Set(server.mails);
    await use(async email => {
      const findMail = () =>
        server.mails.find(
          mail => mail.signInCode && mail.recipients.includes(email) && !readMails.has(mail),
        );
      await expect.poll(findMail, `sign-in code for ${email}`).toBeDefined();
      const mail = findMail()!;
      readMails.add(mail);
      return mail.signInCode!;
    });
  },
});
