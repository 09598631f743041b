import type { Locale } from '@derkenar/contract';
import { UndeliverableMailError, type Mail } from '../../adapters/mailer';
import type { ServerContext } from '../../core/context';
import type { Executor } from '../../core/database';
import { findMailRecipient } from './emailSummary/queries';

/** Mails a reader in their language, from a job. It rejects only when a retry can succeed. */
export async function sendAccountMail(
  { database, logger, mailer }: Pick<ServerContext, 'logger' | 'mailer'> & { database: Executor },
  userId: string,
  buildMail: (locale: Locale) => Omit<Mail, 'to'>,
): Promise<void> {
  const recipient = await findMailRecipient(database, { userId });
  if (!recipient) return;
  try {
    await mailer.sendMail({ ...buildMail(recipient.locale), to: recipient.email });
  } catch (error) {
    if (!(error instanceof UndeliverableMailError)) throw error;
    logger.warn({ userId }, 'mail is undeliverable');
  }
}
