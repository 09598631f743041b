export const clubs = {
  empty: {
    title: 'Henüz bir kulübün yok',
    message: 'Katıldığın okuma kulüpleri burada görünecek. O zamana kadar sıradaki kitabını seç.',
    action: 'Kitaplara göz at',
  },
};
