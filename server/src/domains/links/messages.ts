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
  clubs: {
    title: 'Derkenar’da bir kitap kulübü',
    description: 'Kulübü görmek ve katılmak için uygulamayı aç.',
  },
  invites: {
    title: 'Derkenar’da bir kulüp daveti',
    description: 'Bir kitap kulübüne davet edildin. Katılmak için uygulamayı aç.',
  },
  events: {
    title: 'Derkenar’da bir etkinlik',
    description: 'Ayrıntıları görmek için uygulamayı aç.',
  },
  invalidLink: {
    title: 'Bu bağlantı geçersiz',
    description: 'Eksik kopyalanmış olabilir. Paylaşan kişiden yeniden iste.',
  },
  openInApp: 'Derkenar’da aç',
  installHint: 'Açılmıyorsa bu bağlantıyı Derkenar’ın yüklü olduğu bir telefonda dene.',
  storeHint: 'Derkenar yüklü değilse önce indir, sonra bu bağlantıyı yeniden aç.',
  appStore: 'App Store’dan indir',
  playStore: 'Google Play’den indir',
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
    clubs: {
      title: 'A book club on Derkenar',
      description: 'Open the app to see the club and join it.',
    },
    invites: {
      title: 'A club invite on Derkenar',
      description: 'You are invited to a book club. Open the app to join.',
    },
    events: { title: 'An event on Derkenar', description: 'Open the app to see the details.' },
    invalidLink: {
      title: 'This link is not valid',
      description: 'Part of it may be missing. Ask the sender to share it again.',
    },
    openInApp: 'Open in Derkenar',
    installHint: 'If nothing opens, try this link on a phone that has Derkenar.',
    storeHint: 'Don’t have Derkenar yet? Install it, then open this link again.',
    appStore: 'Download on the App Store',
    playStore: 'Get it on Google Play',
  },
};
