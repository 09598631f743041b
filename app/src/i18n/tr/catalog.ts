export const catalog = {
  roles: {
    author: 'Yazar',
    translator: 'Çevirmen',
    publisher: 'Yayınevi',
  },
  books: {
    author: 'Yazdıkları',
    translator: 'Çevirdikleri',
    publisher: 'Yayımladıkları',
  },
  manyEditions: '{{limit, number}}+ baskı',
  credits: 'Künye',
  translations: 'Çevirileri karşılaştır',
  currentTranslation: 'Bu çeviri',
  options: 'Kitap seçenekleri',
  empty: {
    title: 'Kitap bulunamadı',
    message: 'Kütüphanede bu ada bağlı bir kitap yok.',
  },
  unlisted: {
    title: 'Katalog dışı kitap',
    message:
      'Rafına koyabilir, hakkında yazabilirsin. Bir moderatör onaylayana dek aramada çıkmaz.',
  },
  rejected: {
    title: 'Kataloğa alınmadı',
    message: 'Rafında kalır, ama aramada çıkmaz.',
  },
  restricted: 'Rafında tutabilirsin, ama diğer okurlar göremez.',
  changeEdition: {
    title: 'Baskıyı değiştir',
    intro: 'Okuduğun baskıyı seç. Puanın, tarihin, notun ve incelemelerin de taşınır.',
    question: 'Bu baskıya taşınsın mı?',
    confirm: 'Taşı',
    done: 'Kitap, seçtiğin baskıya taşındı.',
  },
  noEditions: {
    title: 'Başka bir baskı yok',
    books: 'Baskıyı yukarıdan kitap adı, yazar ya da ISBN ile ara.',
    editions: 'Kütüphanede bu kitabın tek baskısı var. Seninkini önerebilirsin.',
  },
  noCandidates: {
    title: 'Başka bir kayıt yok',
    search: 'Diğer kaydı yukarıdan ara.',
  },
};
