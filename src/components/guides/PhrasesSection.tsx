import { useNavigation } from '@react-navigation/native';
import type { CityGuide, Phrase } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Accordion, Icon, Text, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import { GuideParagraph } from './GuideParagraph';

const PREVIEW_PHRASE = 'Thank you';

function PhraseRow({ phrase, onPress }: { phrase: Phrase; onPress: () => void }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${phrase.english}: ${phrase.local}`}
      className="flex-row flex-wrap items-center gap-x-3 border-t border-border py-2.5"
      onPress={onPress}
    >
      <Text variant="secondary" tone="body" className={isLargeText ? 'w-full' : 'w-[36%]'}>
        {phrase.english}
      </Text>
      <View className="flex-1 items-start">
        <Text variant="headline">{phrase.local}</Text>
        <Text variant="caption" tone="muted">
          {phrase.pronunciation}
        </Text>
      </View>
      <Icon name="expand-outline" size={16} tone="muted" />
    </Touchable>
  );
}

function describeMissingPhrases([mainLanguage]: string[]): string {
  return mainLanguage === 'English'
    ? "English is spoken here, so you won't need a phrasebook."
    : `We haven't written ${mainLanguage ?? 'local'} phrases yet.`;
}

export function PhrasesSection({ guide }: { guide: CityGuide }): ReactElement {
  const navigation = useNavigation();
  const { phrases, phraseLanguage, languages } = guide;
  const sample = phrases.find(({ english }) => english === PREVIEW_PHRASE);
  const preview = sample
    ? `${sample.local} · ${sample.pronunciation} · ${sample.english}`
    : describeMissingPhrases(languages);
  return (
    <Accordion title="Phrases" icon="chatbubbles" accent="art" preview={preview}>
      {phraseLanguage ? (
        <View>
          <Text variant="caption" tone="muted" className="pb-2.5">
            {`In ${phraseLanguage}. Tap a phrase to show it full screen.`}
          </Text>
          {phrases.map((phrase) => (
            <PhraseRow
              key={phrase.english}
              phrase={phrase}
              onPress={() => navigation.navigate('Phrase', { phrase, language: phraseLanguage })}
            />
          ))}
        </View>
      ) : (
        <GuideParagraph text={preview} />
      )}
    </Accordion>
  );
}
