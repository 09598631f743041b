export const drafts = {
  title: 'Taslaklar',
  saved: 'Taslaklara kaydedildi.',
  saveFailed: 'Taslak telefonuna kaydedilemedi. Biraz yer açmayı dene.',
  openHint: 'Yazmaya devam etmek için açar',
  delete: 'Taslağı sil',
  empty: {
    title: 'Taslağın yok',
    message: 'Yarım bıraktığın gönderiler kendiliğinden kaydedilir ve bu telefonda seni bekler.',
    action: 'Gönderi yaz',
  },
};
