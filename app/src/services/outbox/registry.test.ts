import { createPost } from '../../../testing/contentFixtures';
import { getOperation } from './registry';

const { author: sender, createdAt: sentAt } = createPost();
const text = 'Merhaba';
const replyTo = {
  id: '3',
  senderId: sender.id,
  sender,
  text,
  attachment: null,
  status: 'visible',
  sentAt,
};

test.each([
  ['createPost', { text, photos: [], book: null, rating: null, previousEntry: null }],
  ['createComment', { text, postId: '1', parentId: null }],
  [
    'sendMessage',
    { text, photos: [], conversationId: '1', sharedPostId: null, sharedBook: null, replyTo },
  ],
])('reads a stored %s payload without spoiler or quotation fields', (kind, payload) => {
  expect(getOperation(kind).payloadSchema.parse(payload)).toMatchObject(payload);
});
