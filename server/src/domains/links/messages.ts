import type { Locale } from '@derkenar/contract';

const tr = {
  posts: {
    title: 'Derkenar’da bir gönderi',
    description: 'Gönderiyi ve yorumları okumak için uygulamayı aç.',
  },
  books: {
    title: 'Derkenar’da bir kitap',
    description: 'Okurların incelemelerini gör, kitabı rafına ekle.',
  },
  users: {
    title: 'Derkenar’da bir okur',
    description: 'Profilini görmek ve takip etmek için uygulamayı aç.',
  },
  invalidLink: {
    title: 'Bu bağlantı geçersiz',
    description: 'Eksik kopyalanmış olabilir. Paylaşan kişiden yeniden iste.',
  },
  openInApp: 'Derkenar’da aç',
  installHint: 'Açılmıyorsa bu bağlantıyı Derkenar’ın yüklü olduğu bir telefonda dene.',
};

export const LINK_MESSAGES: Record<Locale, typeof tr> = {
  tr,
  en: {
    posts: {
      title: 'A post on Derkenar',
      description: 'Open the app to read the post and its comments.',
    },
    books: {
      title: 'A book on Derkenar',
      description: 'See readers’ reviews and add the book to your shelf.',
    },
    users: {
      title: 'A reader on Derkenar',
      description: 'Open the app to see their profile and follow them.',
    },
    invalidLink: {
      title: 'This link is not valid',
      description: 'Part of it may be missing. Ask the sender to share it again.',
    },
    openInApp: 'Open in Derkenar',
    installHint: 'If nothing opens, try this link on a phone that has Derkenar.',
  },
};
