import { normalizeText } from '../common';

/** Converts typed text to the form of a username: ` @Maya Roams` becomes `maya_roams`. */
export function toUsernamePrefix(text: string): string {
  return normalizeText(text).replace(/^@\s?/, '').replace(/ /g, '_');
}
