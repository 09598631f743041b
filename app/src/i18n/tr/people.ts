export const people = {
  followers: {
    title: 'Takipçiler',
    emptyTitle: 'Henüz takipçi yok',
    emptyMessage: 'Takip eden okurlar burada görünecek.',
  },
  following: {
    title: 'Takip edilenler',
    emptyTitle: 'Henüz takip edilen yok',
    emptyMessage: 'Takip edilen okurlar burada görünecek.',
  },
  removeFollower: {
    label: 'Takipçilerimden çıkar',
    action: 'Çıkar',
    title: 'Takipçilerinden çıkarılsın mı?',
    message: '{{name}} artık seni takip etmeyecek. Ona haber verilmez.',
  },
  requests: {
    title: 'Takip istekleri',
    approve: 'Onayla',
    decline: 'Reddet',
    emptyTitle: 'Bekleyen istek yok',
    emptyMessage: 'Hesabın gizliyken seni takip etmek isteyenler burada onayını bekler.',
  },
  search: {
    label: 'Okur ara',
    placeholder: 'Ad ya da kullanıcı adı',
    suggestions: 'Takip edebileceğin okurlar',
    promptTitle: 'Kimi arıyorsun?',
    promptMessage: 'Tanıdığın okurları adıyla ya da kullanıcı adıyla bulabilirsin.',
    emptyTitle: 'Okur bulunamadı',
    emptyMessage: 'Yazımı kontrol et ya da kullanıcı adıyla aramayı dene.',
  },
  privacy: {
    privateAccount: 'Gizli hesap',
    description:
      'Gönderilerini, incelemelerini ve raflarını yalnızca takipçilerin görür; yeni takipçileri sen onaylarsın.',
    footnote:
      'Adın, fotoğrafın, şehrin ve tanıtım yazın herkese açık kalır. Hesabını herkese açarsan bekleyen takip istekleri onaylanır.',
    confirmTitle: 'Hesabın herkese açılsın mı?',
    confirmMessage:
      'Gönderilerini, incelemelerini ve raflarını bütün okurlar görebilir. Bekleyen takip isteklerinin hepsi onaylanır.',
    confirmLabel: 'Herkese aç',
  },
  blocked: {
    description:
      'Engellediğin okurlarla birbirinizi göremezsiniz. Engeli kaldırmak takipleri geri getirmez.',
    action: 'Engeli kaldır',
    confirmTitle: 'Engel kaldırılsın mı?',
    confirmMessage: '{{name}} profilini yeniden bulabilecek.',
    emptyTitle: 'Kimseyi engellemedin',
    emptyMessage: 'Bir okuru profilindeki ya da gönderisindeki menüden engelleyebilirsin.',
  },
  muted: {
    title: 'Sessize alınanlar',
    description: 'Bu okurlar akışında ve bildirimlerinde görünmez. Bundan haberleri olmaz.',
    action: 'Sessizden çıkar',
    emptyTitle: 'Kimseyi sessize almadın',
    emptyMessage: 'Bir okuru profilindeki ya da gönderisindeki menüden sessize alabilirsin.',
  },
};
