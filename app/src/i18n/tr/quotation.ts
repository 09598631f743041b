export const quotation = {
  name: 'Alıntı',
  listTitle: 'Alıntılar',
  composerTitle: 'Yeni alıntı',
  add: 'Alıntı ekle',
  remove: 'Düz gönderiye çevir',
  textLabel: 'Alıntı metni',
  placeholder: 'Altını çizdiğin satırlar…',
  notePlaceholder: 'İstersen kenarına bir not düş.',
  page: 's.\u00a0{{page}}',
  pageLabel: 'Sayfa',
  pageInputLabel: 'Alıntının sayfası',
  pageOutOfRange: 'Sayfa en çok {{lastPage, number}} olabilir.',
  empty: {
    title: 'Henüz alıntı yok',
    message: 'Bu kitapta altını çizdiğin satırları ilk sen paylaş.',
  },
};
