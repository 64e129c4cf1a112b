import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';

import { LEGAL_DOCUMENTS } from './legalDocuments';

const DOCUMENT_IDS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {DOCUMENT_IDS.map((documentId) => (
        <Button
          key={documentId}
          label={LEGAL_DOCUMENTS[documentId].title}
          variant="text"
          size="medium"
          onPress={() => navigation.navigate('Legal', { documentId })}
        />
      ))}
    </View>
  );
}
