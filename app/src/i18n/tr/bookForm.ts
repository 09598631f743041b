export const bookForm = {
  missing: {
    title: 'Kitap öner',
    action: 'Eksik kitap öner',
    prompt: 'Aradığını bulamadın mı?',
    intro: 'Kitabı hemen rafına koyabilirsin. Bir moderatör onaylayınca aramada da çıkar.',
    sent: 'Önerin alındı. Kitabı şimdiden rafına koyabilirsin.',
    found: 'Bu kitap kütüphanede zaten varmış.',
  },
  edit: {
    title: 'Düzeltme öner',
    blurb: 'Arka kapak yazısı öner',
    intro: 'Yanlış ya da eksik olanı değiştir. Bir moderatör inceleyince sana haber vereceğiz.',
    sent: 'Teşekkürler, önerin moderatörlere iletildi.',
  },
  submit: 'Öneriyi gönder',
  fields: {
    title: 'Kitap adı',
    subtitle: 'Alt başlık',
    authors: 'Yazar',
    translators: 'Çevirmen',
    publisher: 'Yayınevi',
    year: 'Basım yılı',
    pageCount: 'Sayfa sayısı',
    isbn13: 'ISBN',
    blurb: 'Arka kapak yazısı',
  },
  namesHint: 'Birden fazlaysa virgülle ayır.',
  cover: {
    label: 'Kapak fotoğrafı',
    hint: 'Ön kapağı karşıdan, iyi ışıkta çek.',
    add: 'Kapak ekle',
    change: 'Kapağı değiştir',
  },
  similar: {
    title: 'Bu kitap kütüphanede olabilir',
    message: 'Aradığın buysa dokunup seç. Başka bir baskıysa devam et.',
  },
};
