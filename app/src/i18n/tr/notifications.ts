export const notifications = {
  unread: 'Yeni',
  channelName: 'Beğeniler, yorumlar ve takipler',
  actors: {
    conjunction: 've',
    others_one: 've {{count, number}} kişi daha',
    others_other: 've {{count, number}} kişi daha',
  },
  actions: {
    like: 'gönderini beğendi',
    comment: 'gönderine yorum yaptı',
    reply: 'yorumunu yanıtladı',
    mention: 'senden bahsetti',
    follow: 'seni takip etmeye başladı',
    follow_request: 'seni takip etmek istiyor',
    follow_approved: 'takip isteğini onayladı',
  },
  waitingRequests_one: '{{count, number}} okur onayını bekliyor',
  waitingRequests_other: '{{count, number}} okur onayını bekliyor',
  empty: {
    title: 'Şimdilik ses yok',
    message: 'Beğeniler, yorumlar ve yeni takipçilerin burada görünecek.',
  },
  offer: {
    title: 'Yanıtları kaçırma',
    message: 'Yeni bir şey olunca telefonun haber versin.',
    action: 'İzin ver',
  },
  permission: {
    label: 'Telefon bildirimleri',
    granted: 'Açık',
    requestable: 'Kapalı. İzin vermek için dokun.',
    denied: 'Kapalı. Telefonunun ayarlarından açabilirsin.',
    footnote: 'Uygulama kapalıyken bildirimler gecikebilir ya da sen açana kadar gelmeyebilir.',
  },
  sections: { posts: 'Gönderiler', follows: 'Takip', email: 'E-posta' },
  types: {
    like: 'Beğeniler',
    comment: 'Yorumlar',
    reply: 'Yanıtlar',
    mention: 'Bahsetmeler',
    follow: 'Yeni takipçiler',
    follow_request: 'Takip istekleri',
    follow_approved: 'Onaylanan isteklerin',
  },
  emailSummary: {
    label: 'E-posta özeti',
    footnote:
      'Senden bahsedildiğini 30 dakika içinde görmezsen e-postayla haber veririz. Günde en fazla iki kez gelir ve yazılanları içermez.',
  },
};
