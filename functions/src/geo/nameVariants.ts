import { listUnique } from '@wayleaf/domain';

/** Each list holds the interchangeable spellings of one word. */
const WORD_SPELLINGS = [
  ['st', 'saint', 'sankt', 'sint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['ko', 'koh'],
];
const EDIT_CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz '];
/** A shorter name is one edit from too many others, and a longer one has too many edits. */
const EDITED_NAME_LENGTH = { min: 4, max: 25 };

/** The normalized `name`, and its forms with one word spelled another way, as "st" for "saint". */
export function listSpellings(name: string): string[] {
  const words = name.split(' ');
  // The last word may be incomplete, as "st" is in "stockholm".
  const spellings = words
    .slice(0, -1)
    .flatMap((word, index) =>
      (WORD_SPELLINGS.find((group) => group.includes(word)) ?? []).map((spelling) =>
        [...words.slice(0, index), spelling, ...words.slice(index + 1)].join(' '),
      ),
    );
  return listUnique([name, ...spellings]);
}

/** Every string that one deletion, transposition, substitution or insertion makes of `name`. */
export function listSingleEdits(name: string): string[] {
  if (name.length < EDITED_NAME_LENGTH.min || name.length > EDITED_NAME_LENGTH.max) return [];
  return Array.from({ length: name.length + 1 }, (_, index) => {
    const [head, tail] = [name.slice(0, index), name.slice(index)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...EDIT_CHARACTERS.map((character) => head + character + tail.slice(1)),
      ...EDIT_CHARACTERS.map((character) => head + character + tail),
    ];
  }).flat();
}
