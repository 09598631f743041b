import type { Locale, ModerationNoticeType } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Transaction } from '../../core/database';
import { enqueueJobs, type Job } from '../../core/jobs';
import { sendAccountMail } from '../notifications/accountMail';
import { enqueueNotifications, type NotificationEvent } from '../notifications/enqueue';

const MAILS: Partial<
  Record<ModerationNoticeType, Record<Locale, { subject: string; text: string }>>
> = {
  moderation_alert: {
    tr: {
      subject: 'Derkenar: karar bekleyen bir içerik var',
      text: 'Bir içerik üç şikâyet aldığı için otomatik olarak gizlendi. Karar vermek için uygulamada Moderasyon’u aç.',
    },
    en: {
      subject: 'Derkenar: an item awaits a decision',
      text: 'An item was hidden automatically after three reports. Open Moderation in the app to decide.',
    },
  },
  account_suspended: {
    tr: {
      subject: 'Derkenar hesabın askıya alındı',
      text: 'Nedenini ve süresini uygulamada Ayarlar → Hesap durumu’nda görebilir, oradan itiraz edebilirsin.',
    },
    en: {
      subject: 'Your Derkenar account is suspended',
      text: 'You can see the reason and the duration, and appeal, under Settings → Account status in the app.',
    },
  },
};

export const noticeMailJob: Job<{ type: ModerationNoticeType; userId: string }> = {
  name: 'send_moderation_mail',
  async run(context, { type, userId }) {
    const mail = MAILS[type];
    if (mail) await sendAccountMail(context, userId, locale => mail[locale]);
  },
};

/** Tells readers of a moderation outcome, by mail too where one is defined. Null ids are skipped. */
export async function sendNotice(
  context: ServerContext,
  transaction: Transaction,
  type: ModerationNoticeType,
  recipientIds: (string | null)[],
  subject?: Pick<NotificationEvent, 'caseId' | 'targetType'>,
): Promise<void> {
  const userIds = recipientIds.filter(id => id !== null);
  await enqueueNotifications(context, transaction, userIds, { ...subject, type });
  if (type in MAILS) {
    await enqueueJobs(
      transaction,
      noticeMailJob,
      userIds.map(userId => ({ payload: { type, userId }, jobKey: `${type}:${userId}` })),
    );
  }
}
