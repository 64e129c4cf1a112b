import { isAllowedText, SLUR_MESSAGE } from '@wayleaf/domain';

import { createCallableError } from '../common/errors';

/** Folds full-width and styled letters to plain ones, and drops invisible format characters. */
function removeStyling(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

/** Throws `invalid-argument`, with a message for the user, when a text contains a slur. */
export function assertAllowedText(...texts: string[]): void {
  const index = texts.findIndex((text) => !isAllowedText(removeStyling(text)));
  if (index === -1) return;
  throw createCallableError('invalid-argument', `texts[${index}] matches SLUR_PATTERN.`, {
    userMessage: SLUR_MESSAGE,
  });
}
