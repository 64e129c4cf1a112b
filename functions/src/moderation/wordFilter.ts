// SCAFFOLD (social)
/** Throws `invalid-argument`, with a message for the user, when a text contains a slur. */
export function assertAllowedText(..._texts: string[]): void {}
