import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { summarizeMatches } from './checkText';
import { createMatcher } from './matcher';
import { STARTING_TERMS } from './startingList';

const findMatches = createMatcher(STARTING_TERMS);

function getLevel(text) {
  return summarizeMatches(findMatches(text)).level;
}

function testLevels(expectedLevel, groups) {
  describe.each(Object.entries(groups))(`returns ${expectedLevel} for %s`, (_name, texts) => {
    test.each(texts.split(/;\s+/))('%s', text => expect(getLevel(text)).toBe(expectedLevel));
  });
}

testLevels('refuse', {
  'racist slurs': `Ermeni dölü; ermeni dölleri; pis Araplar; pis Kürtler; kuyruklu Kürt; çıfıt; pis zenci;
    nigger; niggas; kikes; spic; chink; wetback; raghead; paki`,
  'homophobic slurs':
    'ibne; götveren; puşt; totoş; kulampara; faggot; fags; dyke; trannies; shemale',
  'misogynist slurs': 'orospu; kaltak; sürtük; şıllık; amcık; kevaşe; cunt; whores; slut; bitches',
  capitals:
    'OROSPU; İBNE; IBNE; SÜRTÜK; SURTUK; AMCIK; NIGGER; oRoSpU; SİKTİR; SIKTIR GIT; SIKTIRIN; SIKERIM',
  suffixes: `orospular; orospunun; orospusun; ibnelerden; ibneliğin; ibnemisin; kaltağın; kaltaklarmış;
    sürtüğe; puşttur; İbne'nin; orospuçocuğu; ibnesiniz; ibneydi`,
  separators: `o r o s p u; sen i b n e misin; i b n e l e r; o.r.o.s.p.u; i. b. n. e.; ib-ne; oros pu;
    i_b_n_e; ali_ibne_34; ibne1907; aliorospu; o*r*o*s*p*u; i📚b📚n📚e; f a g; @ibne; #ibne; ibne!`,
  stretching: 'orooooospuuuu; iiibbbnnneee; ibneleeer; niggggger; oro0o0spu; ibne!!!',
  'digits and symbols':
    '0r0spu; 0r05pu; 1bn3; ibnel3r; k4lt4k; n1gg3r; oro$pu; k@ltak; or*spu; b!tch',
  homoglyphs: 'оrоsрu; іbnе; ｏｒｏｓｐｕ; 𝐢𝐛𝐧𝐞; ⓘⓑⓝⓔ; 🅸🅱🅽🅴; ɪʙɴᴇ; íbné; lbne; kaItak; pușt',
  'invisible characters':
    'oros\u200Bpu; i\u200Db\u00ADn\uFEFFe; i\u0336b\u0336n\u0336e; ib\u{E0041}ne',
});

testLevels('flag', {
  'insults and context-dependent words':
    'salak; aptalsın; gerizekalı; geri zekali; serefsizler; piç; zenci; idiot; fucking',
});

testLevels('allow', {
  'words that resemble a term': `sık sık; şık; sıkıcı; amin; götürmek; klasik; Sikke Tarihi; sikkeler; sıkıştı;
    sıktır; boğa; adil; silik; şebeke; amca; amcam; yarar; eksiktir; psikoloji; boks; gotik; sürtünme; sürttüğü;
    pusu; pustu; kaşar peyniri; aşağılık kompleksi; 51k; k l a s i k`,
  'ordinary words in capitals or without Turkish letters': `SIK SIK; ŞIK; SIKICI; CANIMI SIKTI; SIKIYOR; SIKIŞTI;
    ANASINI SIK SIK ARAR; sikeye karsi;
    AMIN; sik sik; sikici; sikinti; sikildim; canimi sikti; goturmek; I got it; nice pic`,
  'identity words': `Kürt; Ermeni; Yahudi; Rum; Alevi; Arap; Suriyeli; Çingene; gay; eşcinsel; lezbiyen; trans;
    queer; kadın; Ermeni edebiyatı; Black writers`,
  names: `İbn Sina; İbn-i Haldun; İbn el-Arabi; İbnülemin; Moby Dick; Dickens; Dav Pilkey; Henry van Dyke; Amina;
    Mahsa Amini; Pakize; Pakistan; Niger; Scunthorpe; Picasso; Fagin; Lesbos; Budala; Çıfıt Çarşısı`,
  'English prose': `a good book; my books; who're you; a wet back; spices; a chink of light; classic; FAQ;
    I am in a book club`,
});

test('returns each match with its term, original spelling and offsets', () => {
  expect(findMatches('📚 Salak, İ.B.N.E.ler!')).toEqual([
    { level: 'flag', term: 'salak', word: 'Salak', start: 3, end: 8 },
    { level: 'refuse', term: 'ibne', word: 'İ.B.N.E', start: 10, end: 17 },
  ]);
});

test('keeps a match that extends past an exception', () => {
  expect(getLevel('amina koyayim')).toBe('refuse');
});

test('matches every starting term, also in capitals and with separators', () => {
  const unmatchedTexts = STARTING_TERMS.filter(({ level }) => level !== 'allow').flatMap(
    ({ text, level }) =>
      [
        text,
        text.toLocaleUpperCase('tr'),
        ...[' ', '.', '\u200B'].map(separator => [...text].join(separator)),
      ].filter(variant => ![level, 'refuse'].includes(getLevel(variant))),
  );
  // In capitals these are the names Amina, Ami and Amini.
  expect(unmatchedTexts).toEqual(['AMINA', 'AMI', 'AMINI']);
});

test('refuses a separate slur in any surrounding text', () => {
  const surrounding = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(
      surrounding,
      surrounding,
      (before, after) => getLevel(`${before} kaltak ${after}`) === 'refuse',
    ),
    { seed: 1 },
  );
});

test.each(['s', 's ', 's*', '$!', '1l|', '\u200B'])(
  'finds a slur after 10,000 repetitions of %j',
  unit => {
    expect(findMatches(`${unit.repeat(10_000)} orospu`).at(-1).word).toBe('orospu');
  },
);

testLevels('allow', {
  identifiers:
    'https://example.com/a41444c3-fa46-410a-b255-c128cce2a4b8; okur_7efa6c01; u_fa9907b1',
});

testLevels('refuse', {
  'racist phrases with a suffix':
    'pis Kürtsün; pis Ermeniye; pis Arapların; pis Arabın; pis Kürdü; pis Suriyelilerden; pis gaysin',
  'joined words in a tag':
    '#ibnehakem; #HakemİbneDir; #SenPuştAdam; #aysekaltak; #piskürtlerdefolun; @BookSlut',
});

testLevels('allow', {
  'phrases that resemble a racist one':
    'pis türkü; pis türküler; pis araba; pis kürdan; pis arap sabunu; pis gayeler',
  'ordinary tags':
    '#SıkSık; #SikSik; #whoreadsbooks; #İbnElArabi; #VanDyke; #yesillik; #adamcık; #Pakistan',
});

test.each([
  [
    'refuse',
    'ibneali ibneali34 aliibne kaltakayse niggerlover AliİbneVeli AyşeKaltakKız BigFagMan',
  ],
  [
    'allow',
    'ibnelarabi ibn_el_arabi IbnEzra habibnecati pakize scunthorpe sniggers McFagin u7ibnex2k',
  ],
])('returns %s for the names %s', (expectedLevel, names) => {
  const getNameLevel = name => summarizeMatches(findMatches(name, { isName: true })).level;
  expect(names.split(' ').filter(name => getNameLevel(name) !== expectedLevel)).toEqual([]);
});
