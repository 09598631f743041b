export const report = {
  action: 'Şikâyet et',
  questions: {
    post: 'Bu gönderide sorun ne?',
    comment: 'Bu yorumda sorun ne?',
    message: 'Bu mesajda sorun ne?',
    user: 'Bu okurla ilgili sorun ne?',
    club: 'Bu kulüpte sorun ne?',
  },
  reasons: { harassment: 'Taciz', hate: 'Nefret söylemi', spam: 'Spam', other: 'Diğer' },
  reasonHints: {
    harassment: 'Zorbalık, mobbing, hakaret ya da tehdit',
    hate: 'Irkçılık, homofobi, kadın düşmanlığı',
    spam: 'Reklam, dolandırıcılık, sahte hesap',
    other: 'Çocuk güvenliği, mahremiyet ya da başka bir sorun',
  },
  note: 'Not (isteğe bağlı)',
  notePlaceholder: 'Moderatörlerin bilmesi gereken bir şey var mı?',
  privacy: 'Şikâyetini yalnızca moderatörler görür. Biri tehlikedeyse hemen 112’yi ara.',
  messagePrivacy: 'Moderatörler bu mesajı ve öncesindeki birkaç mesajı görecek.',
  submit: 'Şikâyeti gönder',
  thanksTitle: 'Şikâyetini aldık',
  thanksMessage: 'Teşekkürler. Bir moderatör inceleyecek; sonucu bildirimlerinde göreceksin.',
};
