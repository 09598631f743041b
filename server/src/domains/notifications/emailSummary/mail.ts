import type { Mail } from '../../../adapters/mailer';
import type { Config } from '../../../core/config';
import type { MailRecipient } from './queries';
import { buildUnsubscribeUrl } from './unsubscribeToken';

const MAIL_TEXTS = {
  tr: {
    subject: 'Derkenar’da seni bekleyenler var',
    introduction: 'Henüz görmediklerin:',
    callToAction: 'Okumak için Derkenar’ı aç.',
    footer: 'Bu özet günde en fazla iki kez gelir. Almak istemiyorsan:',
  },
  en: {
    subject: 'Something is waiting for you on Derkenar',
    introduction: 'You have not seen these yet:',
    callToAction: 'Open Derkenar to catch up.',
    footer: 'This summary comes at most twice a day. To stop it:',
  },
};

export function buildSummaryMail(config: Config, recipient: MailRecipient, lines: string[]): Mail {
  const { subject, introduction, callToAction, footer } = MAIL_TEXTS[recipient.locale];
  const unsubscribeUrl = buildUnsubscribeUrl(config, recipient.id);
  const list = lines.map(line => `• ${line}`).join('\n');
  return {
    to: recipient.email,
    subject,
    text: [introduction, list, callToAction, `${footer}\n${unsubscribeUrl}`].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
