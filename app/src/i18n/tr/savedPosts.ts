export const savedPosts = {
  title: 'Kaydedilenler',
  add: 'Kaydedilenlere ekle',
  remove: 'Kaydedilenlerden çıkar',
  added: 'Kaydedilenlere eklendi.',
  removed: 'Kaydedilenlerden çıkarıldı.',
  empty: {
    title: 'Henüz bir şey kaydetmedin',
    message: 'Dönmek istediğin gönderinin ayracına dokun. Kaydettiklerini yalnızca sen görürsün.',
    action: 'Akışa göz at',
  },
};
