export const profile = {
  title: 'Profil',
  share: 'Profili paylaş',
  options: 'Profil seçenekleri',
  followsYou: 'Seni takip ediyor',
  muted: 'Sessize alındı',
  request: 'Seni takip etmek istiyor',
  blocked: '{{name}} engellendi.',
  tabs: { review: 'İncelemeler', text: 'Gönderiler', quotation: 'Alıntılar' },
  empty: {
    review: {
      title: 'Henüz inceleme yok',
      own: 'Okuduğun bir kitaba puan verip düşündüklerini yaz.',
      other: 'Bu okur bir kitabı incelediğinde burada görünecek.',
      action: 'İnceleme yaz',
    },
    text: {
      title: 'Henüz gönderi yok',
      own: 'Aklında kalan bir cümleyi ya da bir fotoğrafı paylaş.',
      other: 'Bu okur bir şey paylaştığında burada görünecek.',
      action: 'Gönderi yaz',
    },
    quotation: {
      title: 'Henüz alıntı yok',
      own: 'Altını çizdiğin satırları burada biriktir.',
      other: 'Bu okur bir alıntı paylaştığında burada görünecek.',
      action: 'Alıntı ekle',
    },
  },
  locked: {
    title: 'Bu hesap gizli',
    message: 'Raflarını, incelemelerini ve gönderilerini görmek için takip isteği gönder.',
    requested: 'İsteğini onayladığında raflarını, incelemelerini ve gönderilerini göreceksin.',
  },
  notFound: {
    title: 'Bu profil görüntülenemiyor',
    message: 'Kullanıcı adı değişmiş ya da hesap kapanmış olabilir.',
  },
};
