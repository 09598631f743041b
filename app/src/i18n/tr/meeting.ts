export const meeting = {
  title: 'Toplantı',
  openSettings: 'Ayarları aç',
  devices: { microphone: 'Mikrofon', camera: 'Kamera' },
  denied: {
    microphone: 'Mikrofon izni verilmedi.',
    camera: 'Kamera izni verilmedi.',
    both: 'Kamera ve mikrofon izni verilmedi.',
  },
  unavailable: {
    microphone: 'Mikrofon şu an kullanılamıyor.',
    camera: 'Kamera şu an kullanılamıyor.',
    both: 'Kamera ve mikrofon şu an kullanılamıyor.',
  },
  entry: {
    question: 'Nasıl katılmak istersin?',
    microphone: { on: 'Sesin herkese gidecek', off: 'Sesin kapalı katılacaksın' },
    camera: { on: 'Herkes seni görecek', off: 'Görüntün kapalı katılacaksın' },
    needsPermission: 'İzin gerekiyor',
    footnote: 'İkisini de toplantı sırasında açıp kapatabilirsin.',
    join: 'Şimdi katıl',
    joinListenOnly: 'Dinleyici olarak katıl',
  },
  status: { connecting: 'Bağlanıyor', connected: 'Canlı', reconnecting: 'Bağlantı koptu' },
  notices: {
    listenOnly: 'Yalnızca dinliyorsun',
    reconnecting: {
      title: 'Yeniden bağlanılıyor…',
      message: 'Bağlantı gelince kaldığın yerden sürecek.',
    },
    mutedByAdmin: {
      title: 'Bir yönetici sesini kapattı',
      message: 'Konuşmak için söz isteyebilirsin.',
    },
  },
  controls: {
    flipCamera: 'Kamerayı çevir',
    hand: 'Söz iste',
    chat: 'Sohbet',
    leave: 'Ayrıl',
  },
  leaveQuestion: 'Toplantıdan ayrılmak istiyor musun?',
  overrun: 'Toplantı hâlâ sürüyor.',
  end: {
    label: 'Toplantıyı bitir',
    title: 'Toplantı herkes için bitirilsin mi?',
    message: 'Herkesin bağlantısı kesilir ve etkinlik sona erer. Bu toplantı yeniden açılamaz.',
    confirm: 'Bitir',
  },
  participants: {
    title: 'Katılımcılar',
    self: 'Sen',
    admin: 'Yönetici',
    listener: 'Dinleyici',
    hasRaisedHand: 'Söz isteyen var',
    handRaised: 'Söz istiyor',
    mutedByAdmin: 'Sesini yönetici kapattı',
    microphoneOn: 'Mikrofonu açık',
    microphoneOff: 'Mikrofonu kapalı',
    mute: 'Sesini kapat',
    allowMicrophone: 'Söz ver',
    remove: 'Çıkar',
    removeTitle: '{{name}} toplantıdan çıkarılsın mı?',
    removeMessage: 'Bir yönetici yeniden kabul edene kadar bu toplantıya dönemez.',
    removedTitle: 'Çıkarılanlar',
    readmit: 'Yeniden kabul et',
  },
  chat: {
    title: 'Kulüp sohbeti',
    empty: {
      title: 'Açık kanal yok',
      message: 'Yöneticiler bir kanal açınca burada yazışabilirsin.',
    },
  },
  rejoin: 'Yeniden katıl',
  refusedTitle: 'Toplantıya katılamadın',
  endings: {
    full: {
      title: 'Toplantı dolu',
      message: 'En fazla {{limit}} kişi katılabilir. Biri ayrılınca yeniden dene.',
    },
    removed: {
      title: 'Toplantıdan çıkarıldın',
      message: 'Bir yönetici seni çıkardı. Yeniden kabul edilirsen dönebilirsin.',
    },
    cancelled: {
      title: 'Etkinlik iptal edildi',
      message: 'Bir yönetici etkinliği iptal ettiği için toplantı kapandı.',
    },
    closed: {
      title: 'Toplantı sona erdi',
      message: 'Katıldığın için teşekkürler. Güncel bilgileri etkinlik sayfasında bulabilirsin.',
    },
    access_lost: {
      title: 'Artık erişimin yok',
      message: 'Kulüp üyeliğin ya da oturumun sona erdi.',
    },
    suspended: {
      title: 'Hesabın askıya alındı',
      message: 'Hesabın askıdayken toplantılara katılamazsın.',
    },
    joined_elsewhere: {
      title: 'Başka bir cihazdan katıldın',
      message: 'Toplantıya aynı anda tek cihazdan katılabilirsin.',
    },
    invalid_token: {
      title: 'Toplantıya bağlanamadın',
      message: 'Bağlantı zaman aşımına uğradı. Yeniden katılmayı dene.',
    },
    unsupported: {
      title: 'Toplantı bu cihazda açılamıyor',
      message: 'Telefonunun yazılımını güncelle ya da başka bir cihazdan katıl.',
    },
    page_failed: { title: 'Toplantı açılamadı', message: 'Bağlantını kontrol edip yeniden dene.' },
  },
};
