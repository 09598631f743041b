import { createNotification } from '../../../testing/memoryNotifications';
import { i18n } from '../../i18n/index';
import { buildAlert, parseAlertTarget } from './inboxAlert';

const clubFields = { clubId: '3', club: { id: '3', name: 'Ada Kulübü' } };
const book = { id: '7', title: 'Dava' };

test.each([
  [{ type: 'follow' }, { name: 'Profile', params: { handle: 'okur_0' } }],
  [{ type: 'follow_request' }, { name: 'FollowRequests' }],
  [
    { ...clubFields, type: 'club_book', book },
    { name: 'ClubHome', params: { clubId: '3' } },
  ],
  [
    { ...clubFields, type: 'club_request' },
    { name: 'ClubMembers', params: { clubId: '3', state: 'requested' } },
  ],
  [
    { ...clubFields, type: 'mention', channelId: '4', messageId: '5' },
    { name: 'Conversation', params: { conversationId: '4', messageId: '5' } },
  ],
  [
    { ...clubFields, type: 'event_moved', eventId: '6' },
    { name: 'Event', params: { eventId: '6' } },
  ],
] as const)('restores the target of %j from serialized alert data', (fields, expectedTarget) => {
  const { data } = buildAlert(createNotification({ postId: null, ...fields }), '1', i18n.t);
  expect(parseAlertTarget(JSON.parse(JSON.stringify(data)), '1')).toEqual(expectedTarget);
});

test.each([
  [{ type: 'club_book', book, excerpt: null }, 'tr', 'Ada Kulübü yeni bir kitaba başlıyor', 'Dava'],
  [{ type: 'club_poll', excerpt: 'Hangisi?' }, 'en', 'Ada Kulübü opened a poll', 'Hangisi?'],
] as const)('names the subject of %j in %s', (fields, locale, title, body) => {
  const notification = createNotification({ ...clubFields, ...fields }, []);
  expect(buildAlert(notification, '1', i18n.getFixedT(locale))).toMatchObject({ title, body });
});

test('names the club and the event in a notification without actors', () => {
  const event = { title: 'Ekim buluşması', startsAt: '2027-10-12T17:00:00.000Z' };
  const notification = createNotification({ ...clubFields, type: 'event_cancelled', event }, []);
  expect(buildAlert(notification, '1', i18n.t)).toMatchObject({
    title: 'Ada Kulübü bir etkinliği iptal etti',
    body: 'Ekim buluşması',
  });
});
