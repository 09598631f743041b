// Users' text stays text: a real parser of each output format must return the stored value.
import { clubRoutes, shelfImportRoutes, shelfRoutes, userRoutes } from '@derkenar/contract';
import { startSmtpServer } from '@derkenar/dev-server/mail/startSmtpServer';
import { createSmtpMailer } from '@derkenar/server/adapters/mailer';
import { eventMailJob } from '@derkenar/server/domains/events/mail';
import { readTable } from '@derkenar/server/domains/shelves/imports/readTable';
import { suggestBook } from '@derkenar/server/testing/catalog';
import { createClub, createEvent } from '@derkenar/server/testing/clubs';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { parse as parseCsv } from 'csv-parse/sync';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { parse as parseHtml } from 'parse5';
import { afterAll, expect, test } from 'vitest';
import { buildCalendarFile } from '../../dev/app/src/browserCalendar';
import { createTextArbitrary, RUNS_PER_FIELD, SEED } from './arbitraries';

const HTML_SYNTAX = [
  '<b>',
  '</title>',
  '<script>',
  '<!--',
  '"',
  "'",
  '>',
  ' id=',
  '&amp;',
  '&lt',
  '$&',
  '\\',
];
const MAIL_SYNTAX = [
  '\r\nBcc: a@example.com',
  '\r\n.\r\n',
  '.',
  '=?UTF-8?Q?a?=',
  '=?',
  '=41',
  '=',
  '"',
  '<b>',
  '_',
];
const CALENDAR_SYNTAX = [
  '\nEND:VEVENT\n',
  '\nURL:a',
  '\n ',
  '\\n',
  '\\',
  ';',
  ',',
  ':',
  '"',
  '😀'.repeat(19),
];
const CSV_SYNTAX = [
  '=1+1',
  '+1',
  '-1',
  '@A1',
  '＝1',
  "'",
  '"',
  ',',
  ';',
  ';=1;',
  '\t',
  '\n',
  '\n=1\n',
];
const FORMULA = /^\s*[=+\-@＝]/;

const smtpServer = await startSmtpServer();
afterAll(smtpServer.stop);
const server = await createTestServer({
  environment: { RATE_LIMIT_MULTIPLIER: '1000000' },
  adapters: {
    mailer: createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: 'derkenar@example.com' }),
  },
});

/** Calls `assertTexts` with pairs of texts that are built from `syntax`. */
function checkProperty(
  syntax: string[],
  assertTexts: (first: string, second: string) => Promise<void>,
  runFactor = 2,
) {
  const text = createTextArbitrary(syntax);
  return fc.assert(fc.asyncProperty(text, text, assertTexts), {
    seed: SEED,
    numRuns: syntax.length + Math.ceil(runFactor * RUNS_PER_FIELD),
    examples: syntax.map(token => [`${token}123${token}`, `123${token}4`]),
  });
}

function listElements(node) {
  return (node.childNodes ?? [])
    .filter(child => child.tagName)
    .flatMap(child => [child, ...listElements(child)]);
}

async function fetchPage(request) {
  const elements = listElements(parseHtml((await server.app.inject(request)).body));
  return {
    /** The tag and attribute names, in document order. */
    structure: elements.map(({ tagName, attrs }) =>
      [tagName, ...attrs.map(({ name }) => name)].join(),
    ),
    elements: elements.map(({ tagName, attrs, childNodes }) => ({
      ...Object.fromEntries(attrs.map(({ name, value }) => [name, value])),
      tagName,
      text: childNodes.map(child => child.value).join(''),
    })),
  };
}

function expectPage(page, referencePage, expectedElements: object[]) {
  expect(page.structure).toEqual(referencePage.structure);
  for (const expected of expectedElements)
    expect(page.elements).toContainEqual(expect.objectContaining(expected));
}

const reader = await server.createReader();
const club = await createClub(reader);
const invite = await reader.call(clubRoutes.createClubInvite, { params: club });

async function renameClub(name: string, district: string) {
  const stored = await reader.call(clubRoutes.updateClub, {
    params: club,
    body: { name, district },
  });
  return { title: stored.name, byline: `${stored.district}, ${stored.city}` };
}

async function shelveNewBook(owner, title: string, author: string, note?: string) {
  const { bookId } = await suggestBook(owner, { title, authors: [author] });
  await owner.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'want', note },
  });
  const { items } = await owner.call(shelfRoutes.listShelf);
  return items.find(item => item.book.id === bookId);
}

test.each(
  Object.entries({
    club: async (...texts) => ({ ...(await renameClub(...texts)), url: `/open/clubs/${club.id}` }),
    invite: async (...texts) => ({
      ...(await renameClub(...texts)),
      url: `/open/invites/${invite.token}`,
    }),
    book: async (...texts) => {
      const { book } = await shelveNewBook(reader, ...texts);
      await server.runSql('UPDATE books SET is_listed = true WHERE id = $1', [book.id]);
      return { title: book.title, byline: book.authors.join(', '), url: `/open/books/${book.id}` };
    },
  }),
)('the %s page and its link preview', async (_name, publishTexts) => {
  const referencePage = await fetchPage((await publishTexts('Başlık', 'Ad')).url);
  await checkProperty(HTML_SYNTAX, async (...texts) => {
    const { url, title, byline } = await publishTexts(...texts);
    expectPage(await fetchPage(url), referencePage, [
      { tagName: 'title', text: `${title} · Derkenar` },
      { tagName: 'h1', text: title },
      { tagName: 'strong', text: byline },
      { property: 'og:title', content: title },
      { property: 'og:description', content: byline },
    ]);
  });
});

test('a refused form of the account deletion page', async () => {
  const submitForm = (email: string, challenge: string) =>
    fetchPage({
      method: 'POST',
      url: '/delete-account',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams({ email, challenge, code: '' }).toString(),
    });
  const referencePage = await submitForm('a', 'b');
  await checkProperty(HTML_SYNTAX, async (email, challenge) =>
    expectPage(await submitForm(email, challenge), referencePage, [
      { tagName: 'strong', text: email },
      { name: 'email', value: email },
      { name: 'challenge', value: challenge },
    ]),
  );
});

test('the subject and body of an event mail', async () => {
  // An English subject is ASCII, which a mailer does not encode.
  await reader.call(userRoutes.updateSettings, { body: { locale: 'en' } });
  await checkProperty(
    MAIL_SYNTAX,
    async (title, place) => {
      const { title: clubName } = await renameClub(place, '');
      const event = await createEvent(reader, club, 3000, { title, place, mode: 'in_person' });
      await eventMailJob.run(server.context, {
        eventId: event.id,
        userId: reader.id,
        type: 'event_moved',
      });
      const [mail, ...otherMails] = smtpServer.mails.splice(0);
      expect(otherMails).toEqual([]);
      expect(mail).toMatchObject({
        recipients: [reader.email],
        subject: `Event changed: ${event.title}`,
      });
      expect(mail.text.split('\n\n')[1].split('\n')).toEqual([
        event.title,
        clubName,
        expect.any(String),
        event.place,
      ]);
    },
    0.5,
  );
});

test('a mail subject in the form of an encoded word', async () => {
  const subject = 'Event changed: =?UTF-8?Q?a?=';
  await server.context.mailer.sendMail({ to: reader.email, subject, text: 'Text' });
  expect(smtpServer.mails.splice(0)).toMatchObject([{ subject }]);
});

test('a calendar file', () =>
  checkProperty(
    CALENDAR_SYNTAX,
    async (title, notes) => {
      const date = new Date(0);
      const file = buildCalendarFile({
        title,
        notes,
        location: notes,
        startDate: date,
        endDate: date,
      });
      // The round trip through UTF-8 corrupts a surrogate pair that line folding has split.
      const [event, ...otherComponents] = ICAL.Component.fromString(
        Buffer.from(file).toString(),
      ).getAllSubcomponents();
      expect(otherComponents).toEqual([]);
      expect(
        ['summary', 'location', 'description', 'url'].map(name =>
          event.getFirstPropertyValue(name),
        ),
      ).toEqual([title, notes, notes, null]);
    },
    20,
  ));

test('the shelf export and its file name', () =>
  checkProperty(CSV_SYNTAX, async (title, author) => {
    const owner = await server.createReader({ displayName: author });
    const { book, note } = await shelveNewBook(owner, title, author, title);
    const { body, headers } = await owner.send(shelfImportRoutes.exportShelves);
    expect(headers['content-disposition']).toBe('attachment; filename="derkenar.csv"');

    const [row, ...otherRows] = parseCsv(body, { bom: true, columns: true });
    expect(otherRows).toEqual([]);
    expect((await readTable(Buffer.from(body), 'utf-8')).rows).toMatchObject([
      { cells: { title: book.title, authors: book.authors[0], note } },
    ]);
    // Turkish Excel splits at semicolons and line breaks, and reads a quote inside a field as a plain character.
    const semicolonCells = parseCsv(body, {
      delimiter: ';',
      quote: false,
      relax_column_count: true,
    }).flat();
    expect([...Object.values(row), ...semicolonCells].filter(cell => FORMULA.test(cell))).toEqual(
      [],
    );
  }));
