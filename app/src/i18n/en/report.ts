import type { report as turkish } from '../tr/report';

export const report: typeof turkish = {
  action: 'Report',
  questions: {
    post: 'What’s wrong with this post?',
    comment: 'What’s wrong with this comment?',
    message: 'What’s wrong with this message?',
    user: 'What’s the problem with this reader?',
    club: 'What’s wrong with this club?',
  },
  reasons: { harassment: 'Harassment', hate: 'Hate speech', spam: 'Spam', other: 'Other' },
  reasonHints: {
    harassment: 'Bullying, mobbing, insults or threats',
    hate: 'Racism, homophobia, misogyny',
    spam: 'Advertising, scams, fake accounts',
    other: 'Child safety, privacy or another problem',
  },
  note: 'Note (optional)',
  notePlaceholder: 'Anything the moderators should know?',
  privacy: 'Only moderators see your report. If someone is in danger, call 112 now.',
  messagePrivacy: 'Moderators will see this message and the few before it.',
  submit: 'Send report',
  thanksTitle: 'Report sent',
  thanksMessage:
    'Thank you. A moderator will review it, and you’ll see the outcome in your notifications.',
};
