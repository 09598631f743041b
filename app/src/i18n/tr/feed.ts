export const feed = {
  tabs: { following: 'Takip', explore: 'Keşfet' },
  searchReaders: 'Okur ara',
  offline: 'Son yüklenen gönderileri görüyorsun.',
  newPosts: 'Yeni gönderiler',
  empty: {
    following: {
      title: 'Akışın seni bekliyor',
      message: 'Birkaç okuru takip et; gönderileri ve incelemeleri burada görünsün.',
    },
    explore: {
      title: 'Henüz kimse yazmamış',
      message: 'Herkese açık gönderiler burada görünür. İlk notu sen düş.',
    },
  },
  suggestions: 'Önerilen okurlar',
  nextSteps: {
    title: 'Buradan başlayabilirsin',
    findBook: 'Bir kitap bul',
    findBookDescription: 'Rafına ekle, puanla, incelemelerini oku.',
    writePost: 'Bir gönderi yaz',
    writePostDescription: 'Şu sıralar ne okuduğunu anlat.',
  },
};
