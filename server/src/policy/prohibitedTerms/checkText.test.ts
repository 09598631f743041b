import { expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { countQueries } from '../../../testing/countQueries';
import { createTestServer } from '../../../testing/testServer';

const TITLE = 'Benim Hüzünlü Orospularım';
const server = await createTestServer();
const [novelId, oneWordId, flaggedId, unlistedId] = await createBooks(server, [
  { title: TITLE, isbn13: '9789750742071' },
  { title: 'Sürtük (Ciltli)' },
  { title: 'Piç' },
  { title: 'Sen Bir Kaltaksın' },
  { title: 'Bu Çok Sıktır' },
]);
await server.runSql('UPDATE books SET is_listed = false WHERE id = $1', [unlistedId]);

function checkText(text, options) {
  return server.context.prohibitedTerms.checkText(server.context.database, text, options);
}

test.each([
  [`${TITLE} çok güzel`, { attachedBookId: novelId }, 'allow', undefined],
  [`${TITLE}'ı okudum`, { attachedBookId: novelId }, 'allow', undefined],
  ['Sürtük bitti', { attachedBookId: oneWordId }, 'allow', undefined],
  ["Piç'i okudum", { attachedBookId: flaggedId }, 'allow', undefined],
  [`${TITLE} aptalca`, { attachedBookId: novelId }, 'flag', 'aptalca'],
  [`Dün “${TITLE}” bitti`, {}, 'flag', 'Orospularım'],
  ['benim huzunlu orospularimi okudum', { attachedBookId: flaggedId }, 'flag', 'orospularimi'],
  [`${TITLE} oku, orospu`, { attachedBookId: novelId }, 'refuse', 'orospu'],
  [`${TITLE} oku, orospu`, {}, 'refuse', 'orospu'],
  ['Hüzünlü Orospularım', {}, 'refuse', 'Orospularım'],
  ['Sürtük', {}, 'refuse', 'Sürtük'],
  ['siz sürtükler', { attachedBookId: oneWordId }, 'refuse', 'sürtükler'],
  [TITLE, { attachedBookId: novelId, isName: true }, 'refuse', 'Orospularım'],
  ['Sen Bir Kaltaksın', { attachedBookId: unlistedId }, 'refuse', 'Kaltaksın'],
  ['kaltakayse', { isName: true }, 'refuse', 'kaltakayse'],
  ['bu çok siktir', {}, 'refuse', 'siktir'],
  ['şık şike'.normalize('NFD'), {}, 'allow', undefined],
])('checks %j with %j as %s', async (text, options, level, word) => {
  expect(await checkText(text, options)).toEqual({ level, word });
});

test('runs no query for clean text, and one for a repeated title', async () => {
  expect(await countQueries(() => checkText('Güzel kitap', { attachedBookId: novelId }))).toBe(0);
  expect(await countQueries(() => checkText(`${TITLE} `.repeat(70)))).toBe(1);
});
