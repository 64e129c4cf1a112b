import { languages } from 'countries-list';

import { listPhrasebooks } from '../../guides/languages';
import { createWordSet, isContentWord, splitWords } from '../../search/words';
import { containsPhrase, removePhrase } from './patterns';

export interface PhraseRequest {
  /** The phrasebook's English wording; null when no phrase in it was asked for. */
  english: string | null;
  /** True when the text asks for wording that no phrasebook has. */
  isUnknownPhrase: boolean;
  /** In lower case; null when the text names no language. */
  languageName: string | null;
}

const ALIASES_BY_PHRASE: Record<string, string[]> = {
  Hello: ['hi', 'hey', 'greet', 'greeting'],
  Goodbye: ['bye', 'good bye', 'farewell'],
  'Thank you': ['thanks', 'thank', 'thankyou'],
  Sorry: ['apologize', 'apologise'],
  'Excuse me': ['pardon'],
  'Do you speak English?': ['speak english', 'speaks english'],
  "I don't understand": ['do not understand'],
  'How much is it?': ['how much', 'how much does it cost', 'the price'],
  'Where is the toilet?': ['toilet', 'toilets', 'bathroom', 'restroom', 'loo'],
  'Where is the station?': ['station', 'train station'],
  'Water, please': ['water'],
  'The bill, please': ['bill', 'the check', 'check please', 'cheque'],
  "I don't eat meat": ['vegetarian', 'do not eat meat', 'no meat'],
  'I need a doctor': ['doctor'],
  'Call the police': ['police'],
};
const LANGUAGE_BY_ALIAS = new Map(
  Object.entries({
    chinese: 'mandarin',
    mexican: 'spanish',
    brazilian: 'pt-BR',
    tagalog: 'filipino',
    farsi: 'persian',
    hawaiian: 'hawaiian',
    latin: 'latin',
    taiwanese: 'zh-Hant',
  }),
);
const REQUEST_WORDS = createWordSet(`
  say says said saying translate translation translated word words phrase phrases expression term
  mean means meaning ask asking call pronounce write spell speak spoken language languages learn teach
  equivalent normally usually properly politely correctly correct person locals useful basic basics
  common handy essential key
`);
const MEANING_CHANGING_WORDS = createWordSet('not no dont never love like good nice cant without');

/** A language comes before its regional variants, which share many phrases with it. */
const phrasebooks = listPhrasebooks().sort((a, b) => a.languageCode.length - b.languageCode.length);
const normalizePhrase = (text: string): string => splitWords(text).join(' ');

export const LANGUAGE_NAMES = [
  ...Object.values(languages).map(({ name }) => name.toLowerCase()),
  ...phrasebooks.map(({ languageName }) => languageName.toLowerCase()),
  ...LANGUAGE_BY_ALIAS.keys(),
].filter((name) => /^[a-z]{4,}$/.test(name));

/** Longest first, with "please" last because it is usually only the asker's politeness. */
const wordings = phrasebooks[0].phrases
  .flatMap(({ english }) =>
    [english, ...(ALIASES_BY_PHRASE[english] ?? [])].map((text) => ({
      english,
      text: normalizePhrase(text),
    })),
  )
  .sort(
    (a, b) =>
      Number(a.text === 'please') - Number(b.text === 'please') || b.text.length - a.text.length,
  );

/** Reads "what does obrigado mean". `text` is normalized. */
export function parseMeaningRequest(text: string): PhraseRequest | null {
  const [, localText] = /^what (?:does|do|is) (.+?) (?:mean|in english)/.exec(text) ?? [];
  for (const { languageCode, phrases } of localText ? phrasebooks : []) {
    const phrase = phrases.find(({ local, pronunciation }) =>
      [...local.split('/'), pronunciation.replaceAll('-', '')]
        .map(normalizePhrase)
        .includes(localText),
    );
    if (phrase)
      return { english: phrase.english, isUnknownPhrase: false, languageName: languageCode };
  }
  return null;
}

/** `text` is normalized. A phrase counts only if nothing else is left to translate. */
export function parsePhraseRequest(text: string): PhraseRequest {
  const wording = wordings.find((candidate) => containsPhrase(text, candidate.text));
  const otherWords = (wording ? removePhrase(text, wording.text) : text).split(' ');
  const toLanguageName = (word: string): string | undefined =>
    [word, word.replace(/s$/, '')].find((form) => LANGUAGE_NAMES.includes(form));
  const names = otherWords.flatMap((word) => toLanguageName(word) ?? []);
  const name = names.find((candidate) => candidate !== 'english') ?? names.at(0);
  const isUnknownPhrase = otherWords.some(
    (word) =>
      MEANING_CHANGING_WORDS.has(word) ||
      (word !== '' && isContentWord(word) && !REQUEST_WORDS.has(word) && !toLanguageName(word)),
  );
  return {
    english: wording && !isUnknownPhrase ? wording.english : null,
    isUnknownPhrase,
    languageName: name ? (LANGUAGE_BY_ALIAS.get(name) ?? name) : null,
  };
}
