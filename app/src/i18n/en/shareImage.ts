import type { shareImage as turkish } from '../tr/shareImage';

export const shareImage: typeof turkish = {
  title: 'Share as an image',
  sheetTitle: 'Sharing options',
  formats: { story: 'Story', square: 'Square' },
  preview: 'Image preview: {{text}}',
  truncated: 'The text is long, so the image shows only its beginning.',
  submit: 'Share the image',
  failed: 'Couldn’t share the image. Try again.',
  unavailable: {
    title: 'This post can’t become an image',
    message: 'Club-only posts and posts of private accounts can’t be shared as images.',
  },
};
