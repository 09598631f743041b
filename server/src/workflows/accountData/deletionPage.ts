// The public page that deletes an account. No response depends on whether the address has one.
import { authRoutes, LEGAL_TEXTS, SIGN_IN_CODE_TTL_MINUTES, type Locale } from '@derkenar/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { ServerContext } from '../../core/context';
import { createInputError, RequestError } from '../../core/errors';
import { getClientAddress } from '../../core/http/clientAddress';
import { describeError } from '../../core/http/errorHandler';
import { html, type Html } from '../../core/http/htmlPage';
import { db, defineOptionalRowQuery, type Params } from '../../core/query';
import { consumeCode, sendSignInCode, type CodePurpose } from '../../domains/auth/signInCodes';
import {
  DELETION_PAGE_PATH,
  DELETION_PAGE_TITLES,
  getPageLocale,
  renderDocument,
  sendLegalPage,
} from '../../domains/legal/pages';
import { applyAccountDeletion } from './deleteAccount';

const TEXTS = {
  tr: {
    emailLabel: 'Hesabının e-posta adresi',
    sendCode: 'Silme kodu gönder',
    codeSent: `${SIGN_IN_CODE_TTL_MINUTES} dakika geçerli bir silme kodunu bu adrese gönderdik:`,
    codeLabel: 'Silme kodu',
    confirm: 'Hesabımı kalıcı olarak sil',
    restart: 'Yeni kod iste',
    done: 'Bu adrese bağlı bir hesap varsa silindi. Kalan verileri 30 gün içinde kaldırılacak.',
    mailSubject: 'Derkenar hesabını silme kodun',
    mailIntroduction: 'Bu adrese bağlı bir Derkenar hesabı varsa şu kod onu kalıcı olarak siler:',
    mailFooter: `Kod ${SIGN_IN_CODE_TTL_MINUTES} dakika geçerli. Kimseyle paylaşma. Bunu sen istemediysen bu e-postayı yok say; hiçbir şey silinmez.`,
  },
  en: {
    emailLabel: 'Your account’s email address',
    sendCode: 'Send a deletion code',
    codeSent: `We sent a deletion code, valid for ${SIGN_IN_CODE_TTL_MINUTES} minutes, to:`,
    codeLabel: 'Deletion code',
    confirm: 'Delete my account for good',
    restart: 'Ask for a new code',
    done: 'If this address had an account, it is deleted. Its remaining data will be erased within 30 days.',
    mailSubject: 'Your code for deleting your Derkenar account',
    mailIntroduction: 'If this address has a Derkenar account, this code deletes it for good:',
    mailFooter: `The code is valid for ${SIGN_IN_CODE_TTL_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this email and nothing is deleted.`,
  },
};

const DELETION_PURPOSE: CodePurpose = {
  name: 'deletion',
  buildMail(email, code, locale) {
    const { mailSubject, mailIntroduction, mailFooter } = TEXTS[locale];
    return {
      to: email,
      subject: mailSubject,
      text: [mailIntroduction, code, mailFooter].join('\n\n'),
    };
  },
};

type FormValues = Partial<Record<'email' | 'challenge' | 'code', string>>;

const findLiveAccount = defineOptionalRowQuery(({ email }: Params<{ email: string }>) =>
  db.selectFrom('accounts').select('id').where('email', '=', email).where('deleted_at', 'is', null),
);

function renderEmailForm(locale: Locale, { email }: FormValues): Html {
  const texts = TEXTS[locale];
  return html`${renderDocument(LEGAL_TEXTS[locale].deletion)}
    <form method="post">
      <input type="hidden" name="challenge" value="${randomUUID()}" />
      <label for="email">${texts.emailLabel}</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
      <button>${texts.sendCode}</button>
    </form>`;
}

function renderCodeForm(locale: Locale, { email, challenge }: FormValues): Html {
  const texts = TEXTS[locale];
  return html`<p>${texts.codeSent} <strong>${email}</strong></p>
    <form method="post">
      <input type="hidden" name="email" value="${email}" />
      <input type="hidden" name="challenge" value="${challenge}" />
      <label for="code">${texts.codeLabel}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      <p>${LEGAL_TEXTS[locale].deletion.summary}</p>
      <button>${texts.confirm}</button>
    </form>
    <a href="?lang=${locale}">${texts.restart}</a>`;
}

function parseForm<Output>(schema: z.ZodType<Output>, values: FormValues): Output {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  throw createInputError(result.error);
}

async function deleteWithCode(context: ServerContext, values: FormValues): Promise<void> {
  const { config, database } = context;
  const input = parseForm(authRoutes.verifySignInCode.body, values);
  // A wrong attempt must commit, so the refusal is thrown outside the transaction.
  const isAccepted = await database.runTransaction(async transaction => {
    if (!(await consumeCode(config, transaction, input, DELETION_PURPOSE))) return false;
    const account = await findLiveAccount(transaction, input);
    if (account) await applyAccountDeletion(context, transaction, account.id);
    return true;
  });
  if (!isAccepted) throw new RequestError('invalid_code');
}

/** Returns the next step, or the submitted step with its error. */
async function submitForm(
  context: ServerContext,
  request: FastifyRequest<{ Body: FormValues | undefined }>,
  reply: FastifyReply,
): Promise<Html> {
  const locale = getPageLocale(request);
  const values = request.body ?? {};
  const isCodeStep = values.code !== undefined;
  try {
    if (isCodeStep) {
      await deleteWithCode(context, values);
      return html`<p role="status">${TEXTS[locale].done}</p>`;
    }
    const input = parseForm(authRoutes.requestSignInCode.body, values);
    await sendSignInCode(
      context,
      { ...input, locale, clientAddress: getClientAddress(request) },
      DELETION_PURPOSE,
    );
    return renderCodeForm(locale, input);
  } catch (error) {
    const { statusCode, body } = describeError(error, locale, request.log);
    reply.code(statusCode);
    return html`<p role="alert">${body.message}</p>
      ${(isCodeStep ? renderCodeForm : renderEmailForm)(locale, values)}`;
  }
}

export async function registerDeletionPage(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
    );
    scope.route<{ Body: FormValues | undefined }>({
      method: ['GET', 'POST'],
      url: DELETION_PAGE_PATH,
      schema: { hide: true },
      async handler(request, reply) {
        const locale = getPageLocale(request);
        const body =
          request.method === 'POST'
            ? await submitForm(context, request, reply)
            : renderEmailForm(locale, {});
        return sendLegalPage(context.config, reply, {
          locale,
          title: DELETION_PAGE_TITLES[locale],
          body,
        });
      },
    });
  });
}
