export const scanner = {
  title: 'Barkod tara',
  hint: 'Arka kapaktaki barkodu çerçeveye getir.',
  torchOn: 'Feneri aç',
  torchOff: 'Feneri kapat',
  batch: 'Art arda rafa ekle',
  batchDescription: 'Okuttuğun her kitap seçtiğin rafa gider.',
  typeIsbn: 'ISBN’yi yaz',
  find: 'Kitabı bul',
  openSettings: 'Ayarlar',
  suggest: 'Öner',
  denied: {
    title: 'Kamera izni yok',
    message: 'ISBN’yi aşağıya yaz ya da ayarlardan izin ver.',
  },
  failed: {
    title: 'Kamera açılamadı',
    message: 'Barkodun üstündeki ISBN’yi aşağıya yazabilirsin.',
  },
  results: {
    notIsbn: 'Bu bir ISBN değil',
    absent: 'Bu ISBN kütüphanede yok',
    failed: 'Kitap aranamadı',
    pending: 'Aranıyor…',
    shelved: 'Rafına eklendi',
    alreadyShelved: 'Zaten rafında',
  },
  notIsbnHint: 'Kitap barkodları 978 ya da 979 ile başlar.',
};
