import { SIGN_IN_CODE_TTL_MINUTES, type Locale } from '@derkenar/contract';
import type { Mail } from '../../adapters/mailer';

const MAIL_TEXTS = {
  tr: {
    subject: 'Derkenar giriş kodun',
    introduction: 'Derkenar’a giriş kodun:',
    validity: `Kod ${SIGN_IN_CODE_TTL_MINUTES} dakika geçerli. Kimseyle paylaşma.`,
    footer: 'Bu kodu sen istemediysen bu e-postayı yok sayabilirsin.',
  },
  en: {
    subject: 'Your Derkenar sign-in code',
    introduction: 'Your code for signing in to Derkenar:',
    validity: `The code is valid for ${SIGN_IN_CODE_TTL_MINUTES} minutes. Do not share it with anyone.`,
    footer: 'If you did not ask for this code, you can ignore this email.',
  },
};

/** The code is the only six-digit number in the text. */
export function buildSignInMail(email: string, code: string, locale: Locale): Mail {
  const { subject, introduction, validity, footer } = MAIL_TEXTS[locale];
  return { to: email, subject, text: [introduction, code, validity, footer].join('\n\n') };
}
