import { z } from 'zod';

/** Counts UTF-16 code units, the unit of `string.size()` in Firestore rules. */
export function countCharacters(text: string): number {
  return text.length;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** `formatQuantity(2, 'city', 'cities')` returns "2 cities". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Lower-cases `text`, strips diacritics and collapses whitespace, for comparison and search. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

interface TextLimits {
  min?: number;
  max: number;
  /** Replaces the default message for text shorter than `min`. */
  minMessage?: string;
}

/** Schema for typed text. Surrounding whitespace is removed before the length is checked. */
export function createTextSchema({ min = 0, max, minMessage }: TextLimits): z.ZodString {
  return z
    .string()
    .trim()
    .min(min, minMessage ?? `Write at least ${formatQuantity(min, 'character')}.`)
    .max(max, `Use at most ${formatQuantity(max, 'character')}.`);
}
