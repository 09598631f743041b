export const network = {
  unreachable: {
    title: 'Derkenar’a ulaşılamıyor',
    message: 'Sunucu şu an yanıt vermiyor. Birazdan yeniden dene.',
  },
};
