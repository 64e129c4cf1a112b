/**
 * Compiles comma-separated regular expressions into one that matches any of them as whole words.
 * It is meant for normalized text: lower-case words with single spaces and no punctuation.
 */
export function compilePatterns(patternList: string): RegExp {
  const patterns = patternList.split(/,\s/).map((pattern) => pattern.trim());
  return new RegExp(`\\b(?:${patterns.filter(Boolean).join('|')})\\b`);
}

/** Removes the first occurrence of `phrase` from normalized `text`. */
export function removePhrase(text: string, phrase: string): string {
  return ` ${text} `.replace(` ${phrase} `, ' ').trim();
}

export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${text} `.includes(` ${phrase} `);
}
