import { defineTerms } from './termGroups';

const RACIST_SLURS = defineTerms('refuse', {
  english: `nigger, nigga, niggah, sandnigger, kike, spic, wetback, beaner, gook, chink, chinky, paki, raghead,
    towelhead, camel jockey, porch monkey, jungle bunny, jigaboo, darkie, darky, zipperhead, wog, pikey,
    ching chong, dirty jew, turkroach`,
});

const HOMOPHOBIC_SLURS = defineTerms('refuse', {
  substring: 'faggot',
  english: 'fag, faggy, dyke, bulldyke, tranny, shemale, poofter, lesbo, batty boy, fudge packer',
});

const MISOGYNIST_SLURS = defineTerms('refuse', {
  substring: 'motherfuck, cocksuck',
  english: 'cunt, whore, slut, slutty, bitch, skank, feminazi, femoid',
});

const INSULTS_AND_OBSCENITIES = defineTerms('flag', {
  substring: 'fuck',
  english: `shit, shitty, shithead, bullshit, asshole, arsehole, dumbass, jackass, bastard, dickhead, douchebag,
    wanker, twat, pussy, retard, retarded, idiot, imbecile, scumbag, negro, coon, redskin, gypsy, jap,
    sissy, thot, bimbo, bitchy, bitching, blowjob, porn, cuckold, white trash, kill yourself`,
  word: 'kys, stfu, fck, fcking, negroes',
});

const ORDINARY_WORDS = defineTerms('allow', {
  prefix: 'book, snigger, niggard',
  english:
    'faq, pic, van dyke, maine coon, chink of light, chink in the, chink in his, chink in her',
  word: 'got, gotta, gotten, lesbos, pakiz, zat-ı pâki, ruh-i pâki, pussy riot',
});

export const ENGLISH_TERMS = [
  ...RACIST_SLURS,
  ...HOMOPHOBIC_SLURS,
  ...MISOGYNIST_SLURS,
  ...INSULTS_AND_OBSCENITIES,
  ...ORDINARY_WORDS,
];
