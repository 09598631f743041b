import { randomUUID } from 'node:crypto';
import {
  clubRoutes,
  commentRoutes,
  conversationRoutes,
  mediaRoutes,
  notificationRoutes,
  postRoutes,
} from '@derkenar/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBooks } from '../../../testing/books';
import { changeMember, createClub } from '../../../testing/clubs';
import {
  blockUser,
  createComment,
  createPost,
  listAllItems,
  setPrivate,
} from '../../../testing/content';
import { uploadPhoto } from '../../../testing/photos';
import { finishFanouts } from '../../../testing/fanouts';
import { createTestServer } from '../../../testing/testServer';

const server = await createTestServer();
const [bookId] = await createBooks(server, [{ title: 'Aylak Adam' }]);
let admin, member, outsider;

beforeEach(async () => {
  [admin, member, outsider] = await Promise.all([1, 2, 3].map(() => server.createReader()));
});

const listNotificationTypes = async reader =>
  (await reader.call(notificationRoutes.listNotifications)).items.map(item => item.type);
const getIds = items => items.map(item => item.id);

describe('club profile', () => {
  test('creates one club for a repeated key, with its creator as admin', async () => {
    const input = { idempotencyKey: randomUUID(), district: 'Kadıköy', currentBookId: bookId };
    const [club, repeat] = await Promise.all([
      createClub(admin, [], input),
      createClub(admin, [], input),
    ]);
    expect(repeat.id).toBe(club.id);
    expect(club).toMatchObject({
      memberCount: 1,
      district: 'Kadıköy',
      currentBook: { title: 'Aylak Adam' },
      membership: { role: 'admin', state: 'active' },
      admins: [{ id: admin.id }],
    });
  });

  test('keeps omitted fields, clears null ones and notifies of a new book once', async () => {
    const params = await createClub(admin, [member], { district: 'Moda', joinQuestion: 'Neden?' });
    const body = { district: null, currentBookId: bookId };
    await admin.call(clubRoutes.updateClub, { params, body });
    expect(await admin.call(clubRoutes.updateClub, { params, body })).toMatchObject({
      district: null,
      joinQuestion: 'Neden?',
      currentBookId: bookId,
    });
    await finishFanouts(server);
    expect([await listNotificationTypes(member), await listNotificationTypes(admin)]).toEqual([
      ['club_book'],
      [],
    ]);
  });

  test('serves a cover without a token only while the club is listed', async () => {
    const photo = await uploadPhoto(admin);
    const params = await createClub(admin, [], { coverMediaId: photo.id });
    expect(await server.signedOut.getOutcome(mediaRoutes.getCover, { params: photo })).toEqual({
      status: 200,
    });
    await admin.call(clubRoutes.updateClub, { params, body: { isListed: false } });
    expect(
      await server.signedOut.getOutcome(mediaRoutes.getCover, { params: photo }),
    ).toMatchObject({ status: 404 });
  });

  test('makes an archived club read-only until it is restored', async () => {
    const params = await createClub(admin, [member]);
    await admin.call(clubRoutes.updateClub, { params, body: { isArchived: true } });
    await expect(createPost(member, { clubId: params.id })).rejects.toThrow('club_archived');
    expect(await outsider.getOutcome(clubRoutes.joinClub, { params })).toMatchObject({
      code: 'club_archived',
    });
    await admin.call(clubRoutes.updateClub, { params, body: { isArchived: false } });
    expect(await outsider.call(clubRoutes.joinClub, { params })).toMatchObject({ state: 'active' });
  });

  test('browses the own city first, then by size, with filters, each club once', async () => {
    const viewer = await server.createReader({ city: 'Van' });
    const name = 'Işık Kulübü';
    const large = await createClub(admin, [member], { name, city: 'Muş', meetsOnline: true });
    const local = await createClub(admin, [], {
      name,
      city: 'Van',
      district: 'İpekyolu',
      joinMode: 'approval',
    });
    await createClub(admin, [], { name, isListed: false });
    for (let index = 0; index < 22; index += 1)
      await createClub(index % 2 ? member : outsider, [], { name });
    const browseClubs = async query =>
      getIds(await listAllItems(viewer, clubRoutes.listClubs, { query: { q: 'isik', ...query } }));

    const ids = await browseClubs({});
    expect([ids.slice(0, 2), ids.length, new Set(ids).size]).toEqual([
      [local.id, large.id],
      24,
      24,
    ]);
    for (const query of [{ city: 'Muş' }, { meetsOnline: true }])
      expect(await browseClubs(query)).toEqual([large.id]);
    for (const query of [{ district: 'ipek' }, { joinMode: 'approval' }])
      expect(await browseClubs(query)).toEqual([local.id]);
    expect((await viewer.call(clubRoutes.getSuggestions)).clubs[0].id).toBe(local.id);
  });
});

describe('memberships', () => {
  test('takes a request with its answer through approval, removal and readmission', async () => {
    const params = await createClub(admin, [], { joinMode: 'approval' });
    expect(
      await member.call(clubRoutes.joinClub, { params, body: { answer: 'Şiir severim' } }),
    ).toEqual({ role: 'member', state: 'requested' });
    expect(await listNotificationTypes(admin)).toEqual(['club_request']);
    expect(
      (await admin.call(clubRoutes.listClubMembers, { params, query: { state: 'requested' } }))
        .items,
    ).toMatchObject([{ id: member.id, joinAnswer: 'Şiir severim' }]);

    await changeMember(admin, params, member, { state: 'active' });
    expect([await listNotificationTypes(admin), await listNotificationTypes(member)]).toEqual([
      [],
      ['club_approved'],
    ]);
    expect((await member.call(clubRoutes.listJoinedClubs)).items).toMatchObject([
      { id: params.id, memberCount: 2 },
    ]);

    await changeMember(admin, params, member, { state: 'removed' });
    expect(await member.getOutcome(clubRoutes.joinClub, { params })).toMatchObject({
      status: 403,
      code: 'removed_from_club',
    });
    await member.call(clubRoutes.leaveClub, { params });
    expect(await member.call(clubRoutes.getClub, { params })).toMatchObject({
      memberCount: 1,
      membership: { state: 'removed' },
    });
    await changeMember(admin, params, member, { state: 'active' });
    expect((await member.call(conversationRoutes.listChannels, { params })).items).toHaveLength(1);
  });

  test('never adds a reader who withdrew their request', async () => {
    const params = await createClub(admin, [member], { joinMode: 'approval' });
    await member.call(clubRoutes.leaveClub, { params });
    expect(await changeMember(admin, params, member, { state: 'active' })).toMatchObject({
      code: 'membership_changed',
    });
    expect(await changeMember(admin, params, outsider, { state: 'active' })).toMatchObject({
      status: 404,
    });
  });

  test.each([
    ['leave', (actor, _other, params) => actor.getOutcome(clubRoutes.leaveClub, { params })],
    [
      'demote each other',
      (actor, other, club) => changeMember(actor, club, other, { role: 'member' }),
    ],
    [
      'demote themselves',
      (actor, _other, club) => changeMember(actor, club, actor, { role: 'member' }),
    ],
  ])('keeps one admin when two admins %s at once', async (_name, act) => {
    const params = await createClub(admin, [member]);
    await changeMember(admin, params, member, { role: 'admin' });
    await Promise.all([act(admin, member, params), act(member, admin, params)]);
    expect((await outsider.call(clubRoutes.getClub, { params })).admins).toHaveLength(1);
  });

  test('skips approval with an invite until it is revoked', async () => {
    const params = await createClub(admin, [], { joinMode: 'approval' });
    const { id: inviteId, token } = await admin.call(clubRoutes.createClubInvite, { params });
    expect((await member.call(clubRoutes.getInvitedClub, { params: { token } })).id).toBe(
      params.id,
    );
    expect(
      await member.call(clubRoutes.joinClub, { params, body: { inviteToken: token } }),
    ).toMatchObject({ state: 'active' });
    expect((await admin.call(clubRoutes.listClubInvites, { params })).items).toMatchObject([
      { useCount: 1 },
    ]);
    await admin.call(clubRoutes.revokeClubInvite, { params: { id: params.id, inviteId } });
    expect(
      await outsider.getOutcome(clubRoutes.joinClub, { params, body: { inviteToken: token } }),
    ).toMatchObject({ code: 'invalid_invite' });
  });
});

describe('club posts', () => {
  test('reach members’ feeds, from a private account too, until removal', async () => {
    const club = await createClub(admin, [member]);
    await setPrivate(admin);
    const posts = [
      await createPost(member),
      await createPost(admin, { clubId: club.id }),
      await createPost(member),
    ];
    expect(getIds((await member.call(postRoutes.getFeed)).items)).toEqual(getIds(posts).reverse());
    await changeMember(admin, club, member, { state: 'removed' });
    expect(getIds((await member.call(postRoutes.getFeed)).items)).toEqual([
      posts[2].id,
      posts[0].id,
    ]);
  });

  test('show an admin a blocked member’s content as placeholders that open and can be removed', async () => {
    const club = await createClub(admin, [member, outsider]);
    const post = await createPost(member, { clubId: club.id, text: 'Gizli' });
    const comment = await createComment(member, post.id, { text: 'Gizli' });
    await Promise.all([blockUser(member, admin), blockUser(member, outsider)]);

    expect((await outsider.call(postRoutes.listClubPosts, { params: club })).items).toEqual([]);
    expect((await admin.call(postRoutes.getFeed)).items).toEqual([]);
    expect((await admin.call(postRoutes.listClubPosts, { params: club })).items).toMatchObject([
      { isBlocked: true, text: '' },
    ]);
    expect((await admin.call(commentRoutes.listComments, { params: post })).items).toMatchObject([
      { isBlocked: true, text: '' },
    ]);
    expect((await admin.call(postRoutes.getPost, { params: post })).text).toBe('Gizli');
    expect((await admin.call(commentRoutes.getComment, { params: comment })).text).toBe('Gizli');
    expect(await admin.getOutcome(postRoutes.likePost, { params: post })).toMatchObject({
      status: 404,
    });
    await admin.call(commentRoutes.deleteComment, { params: comment });
    expect((await admin.call(postRoutes.deletePost, { params: post })).status).toBe('deleted');
  });

  test('can be pinned only in their own club, and the pin is for members', async () => {
    const params = await createClub(admin, [member]);
    const pinPost = ({ id }) =>
      admin.getOutcome(clubRoutes.updateClub, { params, body: { pinnedPostId: id } });
    expect(await pinPost(await createPost(member))).toMatchObject({ status: 404 });
    const post = await createPost(member, { clubId: params.id });
    await pinPost(post);
    expect((await member.call(clubRoutes.getClub, { params })).pinnedPostId).toBe(post.id);
    expect((await outsider.call(clubRoutes.getClub, { params })).pinnedPostId).toBeNull();
  });
});
