import { normalizePlaceName } from '@wayleaf/domain';
import { stem } from 'porter2';

const UNSPACED_RUN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}ー]+/gu;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

export function createWordSet(spaceSeparatedWords: string): Set<string> {
  return new Set(spaceSeparatedWords.trim().split(/\s+/));
}

/** Function words, and the words with which people ask for anything at all. */
const STOP_WORDS = createWordSet(`
  a about above after again all also am an and another any anybody anyone anything anywhere are area
  arent around as at available away be because been before being best better bit both but by can
  cannot cant city come cool could couldnt day decent did didnt do does doesnt doing dont down during
  each else enjoy even ever every favorite favourite feel feeling few find for friendly from fun get
  getting give go going good got grab great had has have having he hello help her here hey hi him his
  how i id idea ideas if ill im in interesting into is isnt it its ive just kind know let lets like
  list little local look looking lot love lovely make many may maybe me might mood more most much
  must my name near nearby nearest need needs never new nice no not now of off ok okay on one only
  option options or other our ours out over people perfect place places please popular proper really
  recommend recommendation recommendations right see she should show so some somebody someone
  something somewhere sort spot spots still such suggest suggestion suggestions take tell than thank
  thanks that thats the their them then there theres these they thing things think this those through
  time to today tomorrow too top town try type under until up us use very visit visiting want wanna
  wants was way we well were weve what whats when where wheres which while who why will with without
  wont worth would you your youre
`);

function splitIntoBigrams(run: string): string {
  const characters = [...run];
  const bigrams = characters.slice(1).map((character, index) => characters[index] + character);
  return ` ${bigrams.length > 0 ? bigrams.join(' ') : run} `;
}

/** Lower-case words without diacritics or apostrophes. Scripts without spaces become bigrams. */
export function splitWords(text: string): string[] {
  return normalizePlaceName(text).replace(UNSPACED_RUN, splitIntoBigrams).match(WORD) ?? [];
}

export function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !/^(\d+|[a-z])$/.test(word);
}

export function stemWord(word: string): string {
  return stem(word);
}
