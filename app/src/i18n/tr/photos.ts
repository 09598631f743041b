export const photos = {
  add: 'Fotoğraf ekle',
  remove: 'Fotoğrafı kaldır',
  source: { camera: 'Fotoğraf çek', gallery: 'Galeriden seç' },
  permissionDenied: { camera: 'Kamera izni kapalı', gallery: 'Fotoğraf izni kapalı' },
  openSettings: 'Ayarları aç',
  openSettingsDescription: 'İzni telefonunun ayarlarından verebilirsin.',
  cameraUnavailable: 'Kamera açılamadı. Galeriden seçmeyi dene.',
  unreadable: 'Bu dosya fotoğraf olarak açılamadı. Başka bir tane seç.',
  selectionLimited_one: 'Yalnızca ilk fotoğraf eklendi.',
  selectionLimited_other: 'Yalnızca ilk {{count}} fotoğraf eklendi.',
};
