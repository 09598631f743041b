export const spoiler = {
  name: 'Sürprizbozan',
  nameWithPage: 'Sürprizbozan · s. {{page}}',
  toggle: 'Sürprizbozan içeriyor',
  pageLabel: 'Sürprizbozanın sayfası',
  wholeBook: 'Tüm kitap',
  hint: {
    page: 'Sürprizbozan: bu sayfaya gelmeyenlere gizli kalır ({{title}}).',
    wholeBook: 'Sürprizbozan: kitabı bitirmeyenlere gizli kalır ({{title}}).',
    noBook: 'Sürprizbozan: dokunulana kadar gizli kalır.',
  },
  cover: {
    page: '{{page}}. sayfadan sonrası',
    ownPage: 'Sen {{page}}. sayfadasın',
    untilFinished: 'Kitabı bitirince açılır',
    untilTapped: 'Görmek için dokun',
    reveal: 'Göster',
  },
};
