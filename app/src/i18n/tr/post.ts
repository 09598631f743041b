export const post = {
  outbox: {
    networkError: 'Derkenar’a ulaşılamıyor. Bağlantını kontrol edip tekrar dene.',
    timeout: 'Yanıt çok gecikti. Bağlantını kontrol edip tekrar dene.',
    unexpectedError: 'Bir şeyler ters gitti. Tekrar dene.',
    storageError: 'Telefonuna kaydedilemedi. Biraz yer açıp tekrar dene.',
    alreadyPublished: 'Bu az önce paylaşıldı. Paylaşılan hâlini düzenleyebilir ya da silebilirsin.',
    changeUndone: 'Değişiklik geri alındı. {{reason}}',
    keptAsDraft: 'Paylaşılamadı, yazdıkların taslak olarak duruyor. {{reason}}',
  },
};
