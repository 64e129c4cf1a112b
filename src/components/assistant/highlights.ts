export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

const escapePattern = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Splits `text` around each occurrence of `highlights`. A longer highlight wins. */
export function splitHighlights(text: string, highlights: string[]): TextSegment[] {
  if (highlights.length === 0) return [{ text, isHighlighted: false }];
  const patterns = [...highlights].sort((a, b) => b.length - a.length).map(escapePattern);
  return text
    .split(new RegExp(`(${patterns.join('|')})`))
    .map((segment, index) => ({ text: segment, isHighlighted: index % 2 === 1 }));
}
