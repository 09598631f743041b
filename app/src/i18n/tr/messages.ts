export const messages = {
  newMessage: 'Yeni mesaj',
  messageReader: 'Mesaj',
  inbox: { primary: 'Sohbetler', requests: 'İstekler' },
  requestsNotice:
    'Takip etmediğin okurların mesajları burada bekler. Sen kabul edene kadar okunduğunu görmezler.',
  search: 'Sohbetlerde ara',
  noResults: {
    title: 'Sohbet bulunamadı',
    message: 'Yazıştığın okurun adını ya da kullanıcı adını yaz.',
  },
  noRequests: {
    title: 'Mesaj isteğin yok',
    message: 'Takip etmediğin bir okur sana yazarsa mesajı burada bekler.',
  },
  readReceipts: {
    label: 'Okundu bilgisi',
    description: 'Bire bir sohbetlerde karşındaki okur, mesajını okuduğunu görür.',
  },
  alert: {
    channelName: 'Mesajlar',
    body_one: '{{count, number}} yeni mesaj',
    body_other: '{{count, number}} yeni mesaj',
  },
  empty: {
    title: 'Henüz mesajın yok',
    message: 'Sohbetlerin burada görünecek. Seninle aynı kitapları seven bir okura yaz.',
    action: 'Sohbet başlat',
  },
};
