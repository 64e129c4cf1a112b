// `firestore.rules` repeats both patterns, so they use only syntax that RE2 supports.

const WORD_START = '(^|[^a-zà-ɏ])';
const WORD_END = '($|[^a-zà-ɏ])';

/** Refused inside other words too, because a username has no spaces. */
const SLUR_STEMS = [
  '(^|[^s])n+[i1!]+gg+[e3]+r',
  'f+[a4@]+gg+[o0]+t',
  'w[e3]tb[a4@]ck',
  't[o0]w[e3]lh[e3][a4@]d',
  'z[i1]pp[e3]rh[e3][a4@]d',
  'j[i1]gg?[a4@]b[o0][o0]',
  'p[o0]rch ?m[o0]nk[e3]y',
];

/** Refused only as whole words, because place names and ordinary words contain them. */
const SLUR_WORDS = [
  'n+[i1!]+gg+([a4@]+h?|uh)',
  'k[i1!]k[e3]',
  'ch[i1!]nk',
  'g[o0][o0]k',
  'sp[i1!]cs',
  'p[a4@]k[i1!]',
  'f[a4@]g',
  'r[a4@]gh[e3][a4@]d',
  'b[e3][a4@]n[e3]r',
  'tr[a4@]nn(y|ie)',
  'sh[e3]m[a4@]l[e3]',
  'r[e3]t[a4@]rd[e3]d',
];

export const SLUR_PATTERN = [
  ...SLUR_STEMS,
  `${WORD_START}(${SLUR_WORDS.join('|')})[sz]?${WORD_END}`,
].join('|');

/** Place names and idioms that contain a listed word. They are removed before matching. */
export const ALLOWED_PHRASE_PATTERN = [
  'chinks? (of light|in the)',
  'faggots (and|with|&) (mushy )?(peas|gravy|mash)',
  'ob paki',
  'pakis',
].join('|');

export const SLUR_MESSAGE = "This contains a word that isn't allowed on Wayleaf. Please reword it.";

const slurExpression = new RegExp(SLUR_PATTERN);
const allowedPhraseExpression = new RegExp(ALLOWED_PHRASE_PATTERN, 'g');

export function isAllowedText(text: string): boolean {
  return !slurExpression.test(text.toLowerCase().replace(allowedPhraseExpression, ' '));
}
