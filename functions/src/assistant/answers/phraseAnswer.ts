import type { Phrase } from '@wayleaf/domain';

import { describeLanguages } from '../../guides/factSentences';
import { findPhrasebook } from '../../guides/languages';
import { joinSentences, type Answer, type AnswerSources } from './answer';

const BASIC_PHRASES = ['Hello', 'Please', 'Thank you'];

const describePhrase = ({ english, local, pronunciation }: Phrase): string =>
  `“${english}” is ${local}, pronounced ${pronunciation}`;

export function answerPhrase({ question, guide }: AnswerSources): Answer {
  const { english, isUnknownPhrase, languageName } = question.phrase;
  const isAboutLanguages = /\b(languages?|speak|spoken)\b/.test(question.correctedText) && !english;
  const requestedLanguage = isAboutLanguages ? null : languageName;
  const phrasebook = requestedLanguage
    ? findPhrasebook(requestedLanguage)
    : guide.phraseLanguage && { languageName: guide.phraseLanguage, phrases: guide.phrases };
  const languageFacts = `${guide.city.name}: ${describeLanguages(guide.languages)}`;
  if (!phrasebook) {
    const text = requestedLanguage
      ? "I don't have a phrasebook for that language."
      : `${languageFacts} I don't have a phrasebook to add to that.`;
    return { text, citesGuide: !requestedLanguage };
  }

  const phrase = phrasebook.phrases.find((candidate) => candidate.english === english);
  if (phrase) {
    return {
      text: `In ${phrasebook.languageName}, ${describePhrase(phrase)}.`,
      highlights: [phrase.local],
    };
  }
  const basics = phrasebook.phrases.filter((candidate) =>
    BASIC_PHRASES.includes(candidate.english),
  );
  if (isUnknownPhrase && !isAboutLanguages) {
    return {
      text: `That isn't in my ${phrasebook.languageName} phrasebook, and I won't guess a translation. I have ${phrasebook.phrases.length} everyday phrases, such as greetings, asking for the bill and calling for help.`,
      suggestions: ['thank you', 'the bill, please'].map(
        (text) => `How do I say “${text}” in ${phrasebook.languageName}?`,
      ),
    };
  }
  return {
    text: joinSentences([
      isAboutLanguages && languageFacts,
      `In ${phrasebook.languageName}, ${basics.map(describePhrase).join('; ')}.`,
    ]),
    highlights: basics.map(({ local }) => local),
  };
}
