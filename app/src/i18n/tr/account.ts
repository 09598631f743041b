export const account = {
  sections: { data: 'Verilerin', legal: 'Derkenar hakkında' },
  status: {
    title: 'Hesap durumu',
    emptyTitle: 'Her şey yolunda',
    emptyMessage: 'Gizlenen bir içeriğin ya da hesabında bir kısıtlama yok.',
    readRules: 'Kuralları oku',
    underReview: 'İnceleniyor',
    underReviewMessage:
      'Birkaç okur şikâyet ettiği için, bir moderatör karar verene kadar gizlendi.',
    reportedFor: 'Şikâyet konusu',
  },
  suspended: {
    title: 'Hesabın askıya alındı',
    message: 'Şu an paylaşım yapamaz, yorum ya da mesaj yazamaz, toplantılara katılamazsın.',
    allowed: 'Okumaya ve raflarını düzenlemeye devam edebilirsin.',
  },
  hidden: {
    post: 'Bu gönderi gizlendi',
    comment: 'Bu yorum gizlendi',

    club: 'Bu kulüp gizlendi',
    itemMessage: 'Diğer okurlar göremiyor.',
    clubMessage: 'Aramada çıkmıyor; adını ve tanıtımını yalnızca üyeleri görüyor.',
  },
  why: 'Neden?',
  appeal: {
    action: 'İtiraz et',
    label: 'İtirazın',
    placeholder: 'Bu karar sence neden yanlış?',
    hint: 'Her karara bir kez itiraz edebilirsin.',
    submit: 'İtirazı gönder',
    sent: 'İtirazını aldık.',
    statuses: {
      pending: 'İtiraz inceleniyor',
      accepted: 'İtiraz kabul edildi',
      rejected: 'İtiraz reddedildi',
    },
  },
  export: {
    label: 'Verilerimi indir',
    description: 'Yazdıkların ve fotoğrafların, tek arşivde',
    pending: 'Arşivin hazırlanıyor…',
  },
  downloadFailed: 'Dosya indirilemedi. Bağlantını ve boş alanını kontrol edip yeniden dene.',
  deletion: {
    title: 'Hesabı sil',
    submit: 'Hesabımı sil',
    confirmTitle: 'Hesabın silinsin mi?',
    confirm: 'Kalıcı olarak sil',
    device: 'Bu telefondaki taslakların ve gönderilmemiş değişikliklerin de silinir.',
    done: 'Hesabın silindi.',
  },
  commentPolicy: {
    title: 'Kimler yorum yapabilir?',
    options: { everyone: 'Herkes', followed: 'Takip ettiklerim', closed: 'Hiç kimse' },
    saved: 'Yorum ayarı kaydedildi.',
    limits: {
      followed: 'Yalnızca yazarın takip ettikleri yorum yapabilir',
      closed: 'Bu gönderi yorumlara kapalı',
    },
  },
};
