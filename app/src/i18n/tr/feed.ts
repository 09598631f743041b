export const feed = {
  tabs: { following: 'Takip', explore: 'Keşfet' },
  searchReaders: 'Okur ara',
  offline: 'Son yüklenen gönderileri görüyorsun.',
  newPosts: 'Yeni gönderiler',
  empty: {
    following: {
      title: 'Akışın seni bekliyor',
      message: 'Takip ettiğin okurların ve kulüplerinin gönderileri burada görünür.',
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
    importBooks: 'Okuma geçmişini getir',
    importBooksDescription: 'Goodreads’ten, StoryGraph’tan ya da kendi tablondan.',
    createClub: 'Kendi kulübünü kur',
    createClubDescription: 'Birlikte okuyun, buluşun, konuşun.',
    invite: 'Arkadaşlarını davet et',
    inviteDescription: 'Profilinin bağlantısını gönder.',
  },
};
