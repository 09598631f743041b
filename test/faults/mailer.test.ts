import { startSmtpServer } from '@derkenar/dev-server/mail/startSmtpServer';
import { createSmtpMailer } from '@derkenar/server/adapters/mailer';
import { describe, test, type TestContext } from 'vitest';
import { startServiceProxy } from './tcpProxy';

/** Starts a mailer behind a proxy, and sends the mail `first` to open a pooled connection. */
async function startPooledMailer({ onTestFinished }: TestContext) {
  const smtpServer = await startSmtpServer();
  const proxy = await startServiceProxy(smtpServer.url);
  const mailer = createSmtpMailer({ smtpUrl: proxy.url, mailFrom: 'derkenar@example.com' });
  onTestFinished(() => {
    mailer.close();
    proxy.stop();
    return smtpServer.stop();
  });
  const sendMail = (subject: string) =>
    mailer.sendMail({ to: 'okur@example.com', subject, text: 'Text' });
  await sendMail('first');
  return { proxy, sendMail, listSubjects: () => smtpServer.mails.map(mail => mail.subject) };
}

describe.concurrent('the SMTP pool', () => {
  test('sends consecutive mails on one connection', async context => {
    const { proxy, sendMail, listSubjects } = await startPooledMailer(context);
    await sendMail('second');
    context.expect(listSubjects()).toEqual(['second', 'first']);
    context.expect(proxy.getAcceptedCount()).toBe(1);
  });

  test.for(['dropConnections', 'hangConnections'] as const)(
    'sends a mail once after %s broke the pooled connection',
    async (fault, context) => {
      const { proxy, sendMail, listSubjects } = await startPooledMailer(context);
      proxy[fault]();
      proxy.restore();
      await sendMail('second');
      context.expect(listSubjects()).toEqual(['second', 'first']);
    },
  );

  test.for(['refuseConnections', 'hangConnections'] as const)(
    'rejects a mail during %s, and does not send it after the outage',
    async (fault, context) => {
      const { proxy, sendMail, listSubjects } = await startPooledMailer(context);
      proxy[fault]();
      await context.expect(sendMail('second')).rejects.toThrow();
      proxy.restore();
      await sendMail('third');
      context.expect(listSubjects()).toEqual(['third', 'first']);
    },
  );
});
