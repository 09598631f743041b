export const navigation = {
  tabs: { Feed: 'Akış', Library: 'Kütüphane', Clubs: 'Kulüpler', Messages: 'Mesajlar' },
  newPost: 'Yeni gönderi',
  openMenu: 'Menüyü aç',
  menu: {
    title: 'Menü',
    close: 'Menüyü kapat',
    myProfile: 'Profilim',
    followers_one: 'takipçi',
    followers_other: 'takipçi',
    following: 'takip edilen',
    myLibrary: 'Kitaplığım',
    findReaders: 'Okur bul',
    notifications: 'Bildirimler',
    darkTheme: 'Koyu tema',
  },
  shareFailed: 'Bağlantı paylaşılamadı.',
  crash: {
    title: 'Beklenmedik bir sorun oldu',
    message: 'Derkenar bu sayfayı açamadı. Gönderilmeyi bekleyenler telefonunda duruyor.',
    restart: 'Yeniden başlat',
  },
};
