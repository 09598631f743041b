import { notificationRoutes, postRoutes, userRoutes } from '@derkenar/contract';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createPost } from '../../../../testing/content';
import { createTestServer, type TestReader } from '../../../../testing/testServer';
import { UndeliverableMailError, type Mailer } from '../../../adapters/mailer';
import { startJobRunner } from '../../../core/jobs';
import { createLogger } from '../../../core/logger';
import { MAX_ID } from '../../../core/pagination';
import { dueEmailSummariesJob, emailSummaryJob } from './job';
import { buildUnsubscribeUrl } from './unsubscribeToken';

const sendMail = vi.fn<Mailer['sendMail']>();
const server = await createTestServer({
  adapters: { mailer: { sendMail, close() {} } },
  logger: createLogger('silent'),
});
const author = await server.createReader({ displayName: 'Yazar Adı' });
let reader: TestReader;

beforeEach(async () => {
  sendMail.mockReset();
  await server.runSql(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
  await server.runSql('delete from scheduled_email_summaries');
  reader = await server.createReader();
});

function mentionReader() {
  return createPost(author, { text: `@${reader.handle} gizli metin` });
}

function runSummaryJob() {
  return emailSummaryJob.run(server.context, { userId: reader.id });
}

async function advanceClock(interval: string) {
  await server.runSql('update notifications set created_at = created_at - $1::interval', [
    interval,
  ]);
  await server.runSql('update email_summaries set last_sent_at = last_sent_at - $1::interval', [
    interval,
  ]);
  await server.runSql(
    'select graphile_worker.reschedule_jobs(array[id], run_at => run_at - $1::interval) from graphile_worker.jobs',
    [interval],
  );
  await server.runSql('update scheduled_email_summaries set due_at = due_at - $1::interval', [
    interval,
  ]);
  await dueEmailSummariesJob.run(server.context);
}

function listScheduledSummaries() {
  return server.runSql(
    `select round(date_part('epoch', due_at - now()) / 60) as "delayMinutes" from scheduled_email_summaries`,
  );
}

function listJobs() {
  return server.runSql(`select last_error as "lastError" from graphile_worker.jobs`);
}

async function isSummaryEnabled() {
  return (await reader.call(notificationRoutes.getNotificationSettings)).isEmailSummaryEnabled;
}

describe('email summary', () => {
  it('sends one mail after 30 minutes, without names or text, when two workers run at once', async () => {
    await mentionReader();
    await mentionReader();
    expect(await listScheduledSummaries()).toEqual([{ delayMinutes: 30 }]);
    await advanceClock('20 minutes');
    expect(await listJobs()).toEqual([]);
    await runSummaryJob();
    expect(sendMail).not.toHaveBeenCalled();

    await advanceClock('10 minutes');
    expect(await listJobs()).toHaveLength(1);
    await Promise.all([runSummaryJob(), runSummaryJob()]);
    expect(sendMail.mock.calls).toMatchObject([
      [
        {
          to: reader.email,
          text: expect.stringContaining('Senden bahsedilen 2 gönderi'),
          headers: {
            'List-Unsubscribe': `<${buildUnsubscribeUrl(server.context.config, reader.id)}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          },
        },
      ],
    ]);
    expect(JSON.stringify(sendMail.mock.calls)).not.toMatch(/gizli|Yazar Adı/);
  });

  it("sends the next mail 12 hours later, with only newer items, in the account's locale", async () => {
    await reader.call(userRoutes.updateSettings, { body: { locale: 'en' } });
    for (let index = 0; index < 2; index += 1) {
      await mentionReader();
      await advanceClock('1 hour');
      await runSummaryJob();
    }
    expect(sendMail).toHaveBeenCalledTimes(1);

    onTestFinished(await startJobRunner(server.context, [emailSummaryJob]));
    await expect
      .poll(listScheduledSummaries, { timeout: 20_000 })
      .toEqual([{ delayMinutes: 11 * 60 }]);
    await advanceClock('11 hours');
    await runSummaryJob();
    expect(sendMail).toHaveBeenCalledTimes(2);
    expect(sendMail.mock.lastCall?.[0].text).toContain(
      '1 post, comment or message that mentions you',
    );
  });

  it.each(['read', 'deleted', 'unsubscribed'])(
    'sends nothing once the mention is %s',
    async state => {
      const post = await mentionReader();
      if (state === 'read')
        await reader.call(notificationRoutes.markNotificationsRead, { body: { upToId: MAX_ID } });
      else if (state === 'deleted') await author.call(postRoutes.deletePost, { params: post });
      else
        await reader.call(notificationRoutes.updateNotificationSettings, {
          body: { isEmailSummaryEnabled: false },
        });
      await advanceClock('1 hour');
      await runSummaryJob();
      expect(sendMail).not.toHaveBeenCalled();
    },
  );

  it('sends the mail after a mail outage and a restart', async () => {
    sendMail.mockRejectedValue(new Error(`Connection refused for ${reader.email}`));
    await mentionReader();
    await advanceClock('1 hour');
    const stopRunner = await startJobRunner(server.context, [emailSummaryJob]);
    await expect
      .poll(listJobs, { timeout: 20_000 })
      .toMatchObject([{ lastError: 'Job send_email_summary failed' }]);
    await stopRunner();

    sendMail.mockReset();
    await advanceClock('1 hour');
    onTestFinished(await startJobRunner(server.context, [emailSummaryJob]));
    await expect.poll(listJobs, { timeout: 20_000 }).toEqual([]);
    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  it('does not retry an address that the mail server refuses', async () => {
    sendMail.mockRejectedValue(new UndeliverableMailError());
    await mentionReader();
    await advanceClock('1 hour');
    await runSummaryJob();
    await runSummaryJob();
    expect(sendMail).toHaveBeenCalledTimes(1);
  });
});

describe('unsubscribe link', () => {
  it.each(['application/x-www-form-urlencoded', 'multipart/form-data; boundary=b'])(
    'changes nothing on GET and unsubscribes on a POST of %s',
    async contentType => {
      const url = buildUnsubscribeUrl(server.context.config, reader.id);
      expect((await server.app.inject(url)).body).toContain('<form method="post">');
      expect(await isSummaryEnabled()).toBe(true);

      const response = await server.app.inject({
        method: 'POST',
        url,
        headers: { 'content-type': contentType },
        payload: 'List-Unsubscribe=One-Click',
      });
      expect(response.body).toContain('E-posta özeti kapatıldı');
      expect(await isSummaryEnabled()).toBe(false);
    },
  );

  it("returns 404 for a missing, repeated or another reader's token", async () => {
    const authorUrl = buildUnsubscribeUrl(server.context.config, author.id);
    for (const url of [
      authorUrl.replace(author.id, reader.id),
      `${authorUrl}&token=1`,
      authorUrl.split('?')[0],
    ]) {
      expect((await server.app.inject({ method: 'POST', url })).statusCode).toBe(404);
    }
    expect(await isSummaryEnabled()).toBe(true);
  });
});
