export const messages = {
  empty: {
    title: 'Henüz mesajın yok',
    message: 'Sohbetlerin burada görünecek. Önce seninle aynı kitapları seven okurları bul.',
    action: 'Okurları keşfet',
  },
};
