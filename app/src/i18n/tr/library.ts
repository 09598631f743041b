export const library = {
  searchLabel: 'Kitap ara',
  searchPlaceholder: 'Kitap, yazar, ISBN',
  resultCount_one: '“{{query}}” için {{count, number}} sonuç',
  resultCount_other: '“{{query}}” için {{count, number}} sonuç',
  results: '“{{query}}” için sonuçlar',
  editionCount_one: '{{count, number}} baskı',
  editionCount_other: '{{count, number}} baskı',
  offline: 'Arama, bağlantı gelince çalışacak.',
  recent: { title: 'Son aramaların', clear: 'Temizle', clearLabel: 'Son aramaları temizle' },
  rows: {
    popular: 'Çok okunanlar',
    clubs: 'Kulüplerde okunanlar',
    followed_readers: 'Takip ettiklerinin raflarından',
    top_rated: 'En beğenilenler',
  },
  empty: {
    title: 'Raflar henüz boş',
    message: 'Aradığın kitap yoksa sen öner. Onay beklemeden rafına koyup puanlayabilirsin.',
  },
  noMatch: {
    title: 'Kitap bulunamadı',
    message: 'Yazımı kontrol et ya da yazarın adıyla, ISBN ile aramayı dene.',
  },
  malformedIsbn: {
    title: 'Bu bir ISBN değil',
    message:
      'Rakamları kontrol et. ISBN, 978 ya da 979 ile başlayan 13 hanedir; eski kitaplarda 10 hane olur.',
  },
  absentIsbn: {
    title: 'Bu ISBN kütüphanede yok',
    message: 'Numara geçerli ama bu baskı henüz eklenmemiş. Başka bir baskısı için adıyla ara.',
  },
};
