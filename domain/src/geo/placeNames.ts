import { normalizeText } from '../common';

/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
};

/** Reduces a place name to the form in which it is compared: "St. John’s" becomes "st johns". */
export function normalizePlaceName(name: string): string {
  return normalizeText(name.replace(/['’‘ʻʼ`´]/g, ''))
    .replace(/[ßæœøłđðþħı]/g, (letter) => ASCII_BY_LETTER[letter])
    .replace(/[\s.,;:!?/()"“”、–—-]+/g, ' ')
    .trim();
}
