import { clubReadingRoutes, shelfRoutes, userRoutes } from '@derkenar/contract';
import { expect, test } from 'vitest';
import { createBooks } from '../../../../testing/books';
import { createClub } from '../../../../testing/clubs';
import { createTestServer } from '../../../../testing/testServer';

const server = await createTestServer();

function saveProfile(client, fields, headers) {
  const body = {
    handle: client.handle ?? 'yeni_okur',
    displayName: 'Okur',
    city: 'İzmir',
    ageBand: 'adult',
    acceptsRules: true,
    ...fields,
  };
  return client.getOutcome(userRoutes.saveProfile, { body, headers });
}

test('normalizes the handle, the name and the province', async () => {
  const reader = await server.createReader({
    handle: ' KITAP_Kurdu ',
    displayName: ' Elif \n Aydın ',
    city: 'Hakkari',
  });
  expect(await reader.call(userRoutes.getCurrentUser)).toMatchObject({
    handle: 'kitap_kurdu',
    displayName: 'Elif Aydın',
    city: 'Hakkâri',
    role: 'reader',
    isPrivate: false,
  });
});

test('gives one of two concurrent requests the handle, and the other 422 handle_taken', async () => {
  const clients = [await server.signIn(), await server.signIn()];
  const outcomes = await Promise.all(
    clients.map(client => saveProfile(client, { handle: 'ayni_ad' }, { 'accept-language': 'en' })),
  );
  expect(outcomes.sort((first, second) => first.status - second.status)).toMatchObject([
    { status: 200 },
    { status: 422, code: 'handle_taken', fields: { handle: 'Handle taken.' } },
  ]);
});

test('accepts one account’s form sent several times at once', async () => {
  const client = await server.signIn();
  const outcomes = await Promise.all(
    [1, 2, 3].map(() => saveProfile(client, { handle: 'cift_tik' })),
  );
  expect(outcomes).toEqual(Array(3).fill({ status: 200 }));
});

test.each([
  ['handle', 'ab'],
  ['handle', 'a'.repeat(21)],
  ['handle', 'çağrı'],
  ['displayName', '  '],
  ['displayName', 'a'.repeat(51)],
  ['city', 'Berlin'],
  ['ageBand', 'under_15'],
  ['acceptsRules', false],
  ['bio', 'a'.repeat(301)],
])('refuses %s %j and creates no profile', async (field, value) => {
  const client = await server.signIn();
  const outcome = await saveProfile(client, { [field]: value });
  expect([outcome.status, Object.keys(outcome.fields)]).toEqual([422, [field]]);
  expect(await client.getOutcome(userRoutes.getCurrentUser)).toMatchObject({
    code: 'profile_required',
  });
});

test('keeps an omitted bio', async () => {
  const reader = await server.createReader({ bio: 'Vapurda okurum.' });
  await saveProfile(reader, {});
  expect(await reader.call(userRoutes.getCurrentUser)).toMatchObject({
    city: 'İzmir',
    bio: 'Vapurda okurum.',
  });
});

test.each([
  ['15_17', 'adult'],
  ['adult', '15_17'],
])('has the teen defaults after a change from %s to %s', async (firstBand, ageBand) => {
  const reader = await server.createReader({ ageBand: firstBand });
  await saveProfile(reader, { ageBand });
  expect(await reader.call(userRoutes.getCurrentUser)).toMatchObject({
    ageBand,
    isPrivate: true,
    sendsReadReceipts: false,
  });
});

test('stops showing a member’s progress in a club after a change to 15_17', async () => {
  const [admin, member] = [await server.createReader(), await server.createReader()];
  const [bookId] = await createBooks(server, [
    { title: 'Huzur', authors: ['Ayşe Kaya'], pageCount: 100 },
  ]);
  const params = await createClub(admin, [member], { currentBookId: bookId });
  const getClubReading = () => admin.call(clubReadingRoutes.getClubReading, { params });
  await member.call(shelfRoutes.saveShelfItem, {
    params: { bookId },
    body: { shelf: 'reading', currentPage: 40 },
  });
  expect(await getClubReading()).toMatchObject({ readers: [{ user: { id: member.id } }] });

  await saveProfile(member, { ageBand: '15_17' });
  expect(await getClubReading()).toMatchObject({ readers: [], readerCount: 0 });
});

test('shows another reader no email address or age band', async () => {
  const [teen, viewer] = [
    await server.createReader({ ageBand: '15_17' }),
    await server.createReader(),
  ];
  const response = await viewer.send(userRoutes.getUser, { params: { id: teen.id } });
  expect(response.body).toContain(teen.handle);
  expect(response.body).not.toMatch(/@example|15_17/);
});
