const SENTENCE_BOUNDARY = /(?<=\.) (?=[A-Z])/;

interface EntryTopic {
  title: string;
  text: string;
}

const isPassportRule = (sentence: string): boolean =>
  /passport/i.test(sentence) && /valid|carry/i.test(sentence);

/**
 * Splits a guide's `sections.entry`, which opens with the visa rules, around its passport rule, or
 * before its last sentence if it has none. The order stays, since sentences refer to earlier ones.
 */
export function splitEntryTopics(entryText: string): EntryTopic[] {
  const [firstSentence, ...sentences] = entryText.split(SENTENCE_BOUNDARY);
  const passportIndex = sentences.findIndex(isPassportRule);
  const visaEnd = passportIndex >= 0 ? passportIndex : sentences.length - 1;
  const otherStart = passportIndex >= 0 ? passportIndex + 1 : visaEnd;
  return [
    { title: 'Visa and arrival', text: [firstSentence, ...sentences.slice(0, visaEnd)].join(' ') },
    { title: 'Passport', text: sentences.slice(visaEnd, otherStart).join(' ') },
    { title: 'Also check', text: sentences.slice(otherStart).join(' ') },
  ].filter(({ text }) => text !== '');
}
