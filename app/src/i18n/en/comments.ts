import type { comments as turkish } from '../tr/comments';

export const comments: typeof turkish = {
  title: 'Comments',
  commentLabel: 'Comment',
  replyLabel: 'Reply',
  inputLabel: 'Your comment',
  placeholder: 'Write a comment…',
  send: 'Send comment',
  reply: 'Reply',
  replyingTo: 'Replying to {{name}}',
  cancelReply: 'Cancel reply',
  editing: 'Editing your comment',
  cancelEdit: 'Cancel editing',
  missingParent: 'This comment is no longer visible.',
  delete: { title: 'Delete this comment?', message: 'This can’t be undone. Any replies stay.' },
  empty: { title: 'No comments yet', message: 'Start the conversation.' },
};
