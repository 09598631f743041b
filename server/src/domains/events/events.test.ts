import { randomUUID } from 'node:crypto';
import { clubRoutes, eventRoutes, notificationRoutes } from '@derkenar/contract';
import { beforeEach, expect, test } from 'vitest';
import { buildEventInput, createClub, createEvent } from '../../../testing/clubs';
import { listAllItems } from '../../../testing/content';
import { finishFanouts } from '../../../testing/fanouts';
import { createTestServer } from '../../../testing/testServer';
import { eventJobs } from './jobs';
import { eventMailJob } from './mail';

const server = await createTestServer();
let admin, going, maybe, declined, club;

beforeEach(async () => {
  [admin, going, maybe, declined] = await Promise.all(
    [1, 2, 3, 4].map(() => server.createReader()),
  );
  club = await createClub(admin, [going, maybe, declined]);
  server.sentMails.length = 0;
});

async function createAnsweredEvent(input) {
  const params = await createEvent(admin, club, 3000, input);
  for (const [answer, reader] of Object.entries({ going, maybe, no: declined }))
    await reader.call(eventRoutes.setRsvp, { params, body: { answer } });
  return params;
}

async function countNotifications(type) {
  await finishFanouts(server);
  return Promise.all(
    [going, maybe, declined].map(
      async reader =>
        (await reader.call(notificationRoutes.listNotifications)).items.filter(
          item => item.type === type && !item.isRead,
        ).length,
    ),
  );
}

async function runMailJobs() {
  const jobs = await server.runSql(
    `DELETE FROM graphile_worker._private_jobs WHERE payload ->> 'eventId' IS NOT NULL RETURNING payload`,
  );
  for (const { payload } of jobs) await eventMailJob.run(server.context, payload);
  return server.sentMails.map(mail => mail.to).sort();
}

test.each([
  { endsAt: '2030-01-01T20:00:00+03:00', startsAt: '2030-01-01T17:00:00Z' },
  { endsAt: 'yarın' },
  { endsAt: '2999-01-01T00:00:00Z' },
  { endsAt: '0000-01-01T00:00:00Z' },
])('refuses %j beside the field', async input => {
  expect(
    await admin.getOutcome(eventRoutes.createEvent, {
      params: club,
      body: buildEventInput(60, input),
    }),
  ).toMatchObject({ status: 422, fields: { endsAt: expect.any(String) } });
});

test('shows a non-member the title and time, and an open club’s attendees to admins only', async () => {
  const params = await createAnsweredEvent({
    mode: 'in_person',
    place: 'Gizli Kafe',
    description: 'Gizli kat',
  });
  const response = await (
    await server.createReader()
  ).send(eventRoutes.listClubEvents, { params: club });
  expect(response.json().items).toMatchObject([
    { title: 'Buluşma', startsAt: params.startsAt, viewerRole: null },
  ]);
  expect(response.body).not.toContain('Gizli');
  expect(await going.getOutcome(eventRoutes.listAttendees, { params })).toMatchObject({
    status: 403,
  });
  expect((await admin.call(eventRoutes.listAttendees, { params })).items).toMatchObject([
    { id: going.id },
  ]);
});

test('counts one answer for each member, and drops it when they leave', async () => {
  const params = await createAnsweredEvent();
  await declined.call(clubRoutes.leaveClub, { params: club });
  expect(
    await maybe.call(eventRoutes.setRsvp, { params, body: { answer: 'going' } }),
  ).toMatchObject({ viewerAnswer: 'going', rsvpCounts: { going: 2, maybe: 0, no: 0 } });
});

test('tells those who answered going or maybe of a cancellation once, by mail too', async () => {
  const params = await createAnsweredEvent({
    startsAt: '2030-07-01T20:00:00+03:00',
    endsAt: '2030-07-01T21:00:00+03:00',
  });
  expect(await countNotifications('event_created')).toEqual([1, 1, 1]);
  await Promise.all([1, 2].map(() => admin.call(eventRoutes.cancelEvent, { params })));
  expect(await countNotifications('event_cancelled')).toEqual([1, 1, 0]);
  expect(await runMailJobs()).toEqual([going.email, maybe.email].sort());
  expect(server.sentMails[0].text).toContain('20:00');
  expect(
    await going.getOutcome(eventRoutes.setRsvp, { params, body: { answer: 'no' } }),
  ).toMatchObject({ code: 'event_closed' });
});

test('notifies of a new time but not of a new title', async () => {
  const params = await createAnsweredEvent();
  await admin.call(eventRoutes.updateEvent, { params, body: { ...params, title: 'Yeni ad' } });
  expect(await countNotifications('event_moved')).toEqual([0, 0, 0]);
  await admin.call(eventRoutes.updateEvent, { params, body: buildEventInput(4000) });
  expect(await countNotifications('event_moved')).toEqual([1, 1, 0]);
  expect(await runMailJobs()).toHaveLength(2);
});

test('reminds a day and an hour before the start, once each', async () => {
  const { id } = await createAnsweredEvent();
  async function countRemindersAfter(minutes) {
    for (const reader of [going, maybe])
      await reader.call(notificationRoutes.markNotificationsRead, {
        body: { upToId: '9'.repeat(18) },
      });
    await server.runSql(
      `UPDATE events SET starts_at = starts_at - $2::interval, next_reminder_at = next_reminder_at - $2::interval WHERE id = $1`,
      [id, `${minutes} minutes`],
    );
    await eventJobs.find(job => job.name === 'send_event_reminders').run(server.context);
    return countNotifications('event_reminder');
  }
  expect(await countRemindersAfter(1550)).toEqual([0, 0, 0]);
  expect(await countRemindersAfter(20)).toEqual([1, 1, 0]);
  expect(await countRemindersAfter(1360)).toEqual([0, 0, 0]);
  expect(await countRemindersAfter(20)).toEqual([1, 1, 0]);
  expect(await countRemindersAfter(20)).toEqual([0, 0, 0]);
});

test('starts one live meeting for a repeated key, and notifies the members', async () => {
  const body = { idempotencyKey: randomUUID(), title: 'Sohbet' };
  const [event, repeat] = await Promise.all(
    [1, 2].map(() => admin.call(eventRoutes.startMeetingNow, { params: club, body })),
  );
  expect(repeat).toMatchObject({ id: event.id, status: 'live', mode: 'online' });
  expect(await countNotifications('meeting_started')).toEqual([1, 1, 1]);
});

test('pages upcoming events soonest first and past ones latest first', async () => {
  const ids = [];
  for (let index = -2; index < 22; index += 1)
    ids.push((await createEvent(admin, club, index * 100)).id);
  const listIds = async period =>
    (await listAllItems(going, eventRoutes.listJoinedClubEvents, { query: { period } })).map(
      event => event.id,
    );
  expect([await listIds('past'), await listIds('upcoming')]).toEqual([
    [ids[1], ids[0]],
    ids.slice(2),
  ]);
});

test('counts each answer once through a repeat, a change and a member’s leaving', async () => {
  const params = await createAnsweredEvent();
  const getCounts = async () => (await admin.call(eventRoutes.getEvent, { params })).rsvpCounts;
  expect(await getCounts()).toEqual({ going: 1, maybe: 1, no: 1 });
  await Promise.all(
    [admin, going, maybe].map(reader =>
      reader.call(eventRoutes.setRsvp, { params, body: { answer: 'going' } }),
    ),
  );
  expect(await getCounts()).toEqual({ going: 3, maybe: 0, no: 1 });
  for (const reader of [going, declined])
    await reader.call(clubRoutes.leaveClub, { params: { id: club.id } });
  expect(await getCounts()).toEqual({ going: 2, maybe: 0, no: 0 });
});
