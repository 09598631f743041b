import { createTransport, type SendMailOptions } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import { isLoopbackHost, type Config } from '../core/config';

// Two attempts end within the app's 15 s timeout, so that the reader learns why no mail comes.
const SMTP_TIMEOUT_MS = 6000;
const MAX_ENCODED_WORD_LENGTH = 52;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  sendMail(mail: Mail): Promise<void>;
  /** Closes the pooled connections. */
  close(): void;
}

/** The mail server refused the recipient for good: a retry cannot succeed. */
export class UndeliverableMailError extends Error {
  override readonly name = 'UndeliverableMailError';
}

function isRecipientRefused(error: unknown): boolean {
  return (
    error instanceof Error &&
    'command' in error &&
    error.command === 'RCPT TO' &&
    'responseCode' in error &&
    [501, 550, 551, 553].includes(Number(error.responseCode))
  );
}

/** Nodemailer passes text that has the form of an RFC 2047 encoded word, and clients would decode it. */
function escapeSubject(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH) : subject;
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const url = new URL(smtpUrl);
  const isLoopback = isLoopbackHost(url.hostname);
  const isImplicitTls = url.protocol === 'smtps:';
  const connectionOptions = {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (isImplicitTls ? 465 : 587),
    secure: isImplicitTls,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
  };
  // socketTimeout would also close an idle pooled connection, so a pooled send has an abort signal.
  const pooledTransport = createTransport({ ...connectionOptions, pool: true });
  const unpooledTransport = createTransport({
    ...connectionOptions,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  /** The pool replaces a connection that was closed, but not one that has stopped answering. */
  async function sendMessage(message: SendMailOptions): Promise<void> {
    const signal = AbortSignal.timeout(SMTP_TIMEOUT_MS);
    try {
      await pooledTransport.sendMail({ ...message, signal });
    } catch (error) {
      if (!signal.aborted) throw error;
      await unpooledTransport.sendMail(message);
    }
  }

  return {
    async sendMail(mail) {
      try {
        await sendMessage({ ...mail, subject: escapeSubject(mail.subject), from: mailFrom });
      } catch (cause) {
        throw isRecipientRefused(cause)
          ? new UndeliverableMailError('The recipient was refused', { cause })
          : cause;
      }
    },
    close: () => pooledTransport.close(),
  };
}
