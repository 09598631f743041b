export const comments = {
  title: 'Yorumlar',
  commentLabel: 'Yorum',
  replyLabel: 'Yanıt',
  inputLabel: 'Yorumun',
  placeholder: 'Yorum yaz…',
  send: 'Yorumu gönder',
  reply: 'Yanıtla',
  replyingTo: '{{name}} adlı okura yanıt',
  cancelReply: 'Yanıtlamaktan vazgeç',
  editing: 'Yorumunu düzenliyorsun',
  cancelEdit: 'Düzenlemekten vazgeç',
  missingParent: 'Bu yorum artık görünmüyor.',
  delete: {
    title: 'Yorum silinsin mi?',
    message: 'Bunu geri alamazsın. Yoruma verilen yanıtlar silinmez.',
  },
  empty: { title: 'Henüz yorum yok', message: 'Sohbeti sen başlat.' },
};
