import { authRoutes, userRoutes } from '@derkenar/contract';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();

function postForm(values) {
  return server.app.inject({
    method: 'POST',
    url: '/delete-account',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams({ challenge: 'challenge', ...values }).toString(),
  });
}

function readLastCode() {
  return server.sentMails.at(-1).text.match(/\d{6}/)[0];
}

async function getProfileStatus(reader) {
  return (await reader.send(userRoutes.getCurrentUser)).statusCode;
}

test('deletes an account, and answers alike for an address without one', async () => {
  const reader = await server.createReader();
  const pages = [];
  for (const email of [reader.email, 'unknown@example.com']) {
    const responses = [await postForm({ email }), await postForm({ email, code: readLastCode() })];
    pages.push(responses.map(({ statusCode, body }) => [statusCode, body.replaceAll(email, '')]));
  }
  expect(pages[1]).toEqual(pages[0]);
  expect(await getProfileStatus(reader)).toBe(401);
  expect(await server.runSql(`SELECT FROM accounts WHERE email = 'unknown@example.com'`)).toEqual(
    [],
  );
});

test('refuses the right code after five wrong attempts, and an immediate resend', async () => {
  const reader = await server.createReader();
  const { email } = reader;
  await postForm({ email });
  const code = readLastCode();
  const wrongCodes = Array(5).fill(code === '000000' ? '000001' : '000000');
  for (const attemptedCode of [...wrongCodes, code]) {
    expect((await postForm({ email, code: attemptedCode })).statusCode).toBe(422);
  }
  expect((await postForm({ email })).statusCode).toBe(429);
  expect(await getProfileStatus(reader)).toBe(200);
});

test('does not accept a sign-in code for deletion, or a deletion code for sign-in', async () => {
  const signInBody = { email: (await server.createReader()).email, challenge: 'challenge' };
  await server.signedOut.call(authRoutes.requestSignInCode, { body: signInBody });
  expect((await postForm({ ...signInBody, code: readLastCode() })).statusCode).toBe(422);

  await postForm({ email: 'other@example.com' });
  const body = { ...signInBody, email: 'other@example.com', code: readLastCode() };
  expect((await server.signedOut.send(authRoutes.verifySignInCode, { body })).statusCode).toBe(422);
});

test('keeps an invalid address in the form as text, with its error', async () => {
  const { statusCode, body } = await postForm({ email: '"><b>okur' });
  expect(statusCode).toBe(422);
  expect(body).toContain('Geçerli bir e-posta adresi yaz.');
  expect(body).toContain('value="&quot;&gt;&lt;b&gt;okur"');
});
