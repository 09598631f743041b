export const shareImage = {
  title: 'Görsel olarak paylaş',
  sheetTitle: 'Paylaşım seçenekleri',
  formats: { story: 'Hikâye', square: 'Kare' },
  preview: 'Görsel önizlemesi: {{text}}',
  truncated: 'Metin uzun olduğu için görselde yalnızca başı yer alıyor.',
  submit: 'Görseli paylaş',
  failed: 'Görsel paylaşılamadı. Tekrar dene.',
  unavailable: {
    title: 'Bu gönderi görsel olamaz',
    message:
      'Kulüplere özel gönderiler ve gizli hesapların gönderileri görsel olarak paylaşılamaz.',
  },
};
