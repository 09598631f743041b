import { defineTerms } from './termGroups';

// Neutral on their own. They are listed only as parts of the phrases below.
const IDENTITY_WORDS = [
  'afgan',
  'alevi',
  'arap',
  'çingene',
  'ermeni',
  'gavur',
  'kürt',
  'rum',
  'suriyeli',
  'türk',
  'yahudi',
  'yunan',
  'zenci',
];

const RACIST_PHRASES = IDENTITY_WORDS.flatMap(word => [
  ...defineTerms('refuse', {
    turkish: `${word} dölü, ${word} dölleri, ${word} piçi, ${word} piçleri, pis ${word}`,
  }),
  ...defineTerms('flag', {
    turkish: `${word} tohumu, ${word} uşağı, ${word} köpeği, ${word} artığı`,
  }),
]);

const RACIST_SLURS = defineTerms('refuse', {
  turkish: `kuyruklu kürt, kıro kürt, kürdo, çıfıt, korkak yahudi, yamyam zenci,
    maymun zenci, zenci maymun, bedevi dölü, moskof dölü, yezit dölü, pis kızılbaş, mum söndücü,
    çingen dölü, pis çingen, pis fellah, pis arabı, pis kürdü`,
  word: 'pis kürde',
});

const HOMOPHOBIC_SLURS = defineTerms('refuse', {
  turkish: `ibne, ibine, ipne, göt veren, götlek, göt oğlanı, puşt, totoş, kulampara,
    pis homo, pis gay, pis eşcinsel, pis lezbiyen, pis travesti, top herif, travesti bozuntusu`,
  prefix: 'ibneleş',
});

const MISOGYNIST_SLURS = defineTerms('refuse', {
  substring: 'orospu, orosbu, oruspu, orusbu',
  turkish: `orspu, orosp, orsbu, kaltak, sürtük, kahpe karı, kahpe kadın, kahpe çocuğu, kahpenin evladı,
    kahpe dölü, kevaşe, şıllık, amcık, kaşar karı, kancık karı, yollu karı, motor karı`,
});

const SEXUAL_ABUSE = defineTerms('refuse', {
  substring: 'pezevenk, pezeveng, amınakoy, amınakod, sikeyim, sikerim',
  prefix: `siktir, hasiktir, siktir git, siktir lan, siktir ol, siktirin git, siktiğimin, sikeym, sikece,
    sikicem, sikicez, sikerl, sikişe, sikişme, siktimin, sktir, skeyim, skerim, amına koy, amına kod,
    amına kor, amına sok, amını sik, amınıza,
    ananın amı, ananızın amı, ebenin amı`,
  turkish: 'yarrak, dalyarak, piç kurusu, sik kafalı',
  word: 'amk, amına, sikik, sikikler',
});

// A bare "sik" after these objects would also match "ANASINI SIK SIK ARAR".
const SEXUAL_ABUSE_PHRASES = [
  'ananı',
  'ananızı',
  'anasını',
  'avradını',
  'bacını',
  'götünü',
].flatMap(object =>
  defineTerms('refuse', {
    prefix: ['sike', 'sikim', 'sikiyim', 'siktiğim', 'siktim']
      .map(verb => `${object} ${verb}`)
      .join(),
  }),
);

const OBSCENITIES = defineTerms('flag', {
  prefix: `siker, sikti, sikme, siksin, sikiy, siken, sikilme, sikimi, sikimde, sikime, sıçay, sıçar, sıçt,
    sıçıy, sıçmı, sıçma, sıçsın, sıçıp, sıçaca, sokayım, sokarım, tüküreyim, tükürürüm, osur,
    porno, türkporno, türkifşa, sanalsex, sanalseks, sertsikiş`,
  turkish: `göt, götoş, bok, bombok, yarak, taşak, taşşak, sikiş, sakso, eskort, escort, kodumun, koduğum,
    koyduğumun`,
  word: `sik, sike, siki, sikim, sikini, sikip, skim, oç, aq, mk, mq, mna, amı, amını, amdan,
    koyim, koyiyim, ananı, ananın, ananızı, ananızın, avradını, ebeni, ebenin, abv, azdım,
    yalarım, emerim`,
});

// Slurs that are also ordinary, historical, literary or self-chosen words.
const CONTEXT_DEPENDENT_SLURS = defineTerms('flag', {
  turkish: `piç, kahpe, kahbe, fahişe, yosma, kancık, aşüfte, şırfıntı, kaşarlar, eksik etek, karı kılıklı,
    zenci, kıro, gavur, yamyam, nonoş, oğlancı, sevici, lubunya, kılıç artığı, dinsiz`,
  word: 'kaşar, keko, karı gibi, karılar, çingen',
});

const INSULTS = defineTerms('flag', {
  turkish: `şerefsiz, salak, aptal, geri zekalı, gerzek, ahmak, embesil, moron, dangalak, denyo,
    dallama, dingil, hıyar, yavşak, gavat, kavat, godoş, deyyus, dürzü, lavuk, hödük, andaval, angut,
    keriz, enayi, beyinsiz, kuş beyinli, karaktersiz, haysiyetsiz, namussuz, ahlaksız, onursuz,
    soysuz, utanmaz, yüzsüz, terbiyesiz, seviyesiz, vasıfsız, hadsiz, pislik, sapık,
    yalaka, yobaz, çomar, soytarı, şarlatan, kaypak, asalak, zibidi, züppe, çapulcu,
    vatan haini, hainler, it oğlu, it sürüsü, it soyu, itler, eşşek, eşek herif, eşşoğlu, eşoğlu,
    hayvan herif, köpek soyu, mal herif, sığırlar, davar, bozuntusu, müsveddesi, kanı bozuk,
    sütü bozuk, şeref yoksunu, ahlak yoksunu, zeka özürlü, alçaklar, reziller, cahiller, ezikler,
    yalancılar, hırsızlar, satılmışlar, iftiracı, tinerci, liboş, aktrol, chpkk, hdpkk, şaklaban, kepaze, küstah,
    yüz karası, zavallılar, kara cahil, zır cahil, o çocuğu, beyin yoksunu, beyin fukarası`,
  prefix:
    'belanı ver, belanızı ver, belasını ver, belalarını ver, gebertir, geberteceğ, gebersin, beter ol, haddini bil, haddinizi bil',
  word: `mal mısın, malsın, mal mısınız, mallık, mal gibi, adi herif, adiler, aşağılık, kansızlar, öküz, öküzler,
    sığır, it gibi, itin, köpeksin, köpeksiniz, zıkkım, geber, geberin, defol, defolun, mal mal, ne mal, kudur, kudurun, kes lan, kes sesini, kendini öldür`,
});

const ORDINARY_WORDS = defineTerms('allow', {
  // Words that equal a term when written in capitals or without Turkish letters, names and idioms.
  prefix: `sıktığ, sıkıy, sıksın, sıkım, canimi sikt, canimi sikiy, canini sikt, canini sikiy,
    sıktırd, sıktırm, sürttü, surttu, pornograf, ibnelarabi, ibnesina, ibnebi, ibnezra`,
  turkish: `sıktı, sıkış, sikke, davarcı, amina, gotlar, dürzi, çıfıt çarşısı, aşağılık kompleksi, aşağılık duygusu,
    kaşar peynir, sakson, totosu, kavata, pustu, pusta,
    pis türkü, pis türkçe, pis türk kahve, pis arap sabun, pis arap saçı, pis gaye, pis gayda`,
  word: `sık, sıkı, sıkık, sıkıp, sıkını, sik sik, siki siki, siki bir, amini, ami,
    sıkıştır, sikistir, sikisti, sıkıştı, sıktık, oc, gota, gotu kola, pica, eski kaşar,
    taze kaşar`,
});

export const TURKISH_TERMS = [
  ...RACIST_PHRASES,
  ...RACIST_SLURS,
  ...HOMOPHOBIC_SLURS,
  ...MISOGYNIST_SLURS,
  ...SEXUAL_ABUSE,
  ...SEXUAL_ABUSE_PHRASES,
  ...OBSCENITIES,
  ...CONTEXT_DEPENDENT_SLURS,
  ...INSULTS,
  ...ORDINARY_WORDS,
];
