import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SIGN_IN_CODE_LENGTH } from '@derkenar/contract';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_ADDRESS } from '../environment';

const MAX_MAIL_COUNT = 200;
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`, 'm');

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  signInCode: string | null;
  receivedAt: Date;
}

export interface SmtpServer {
  url: string;
  /** The latest mails, newest first. */
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps mail in memory. `port` 0 selects a free port. */
export async function startSmtpServer(port = 0): Promise<SmtpServer> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.unshift({
          recipients: envelope.rcptTo.map(recipient => recipient.address),
          subject,
          text,
          signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null,
          receivedAt: new Date(),
        });
        mails.splice(MAX_MAIL_COUNT);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP server: ${error.message}`));
  const listener = smtpServer.listen(port, LOOPBACK_ADDRESS);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
