import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LEGAL_DOCUMENTS, type LegalDocumentId } from '@/components/accounts/legalDocuments';
import { Card, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';

/** Declares only `route`, because several navigators contain this screen. */
interface LegalScreenProps {
  route: { params: { documentId: LegalDocumentId } };
}

export function LegalScreen({ route }: LegalScreenProps): ReactElement {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <Screen background="surface">
      <ScreenHeader title={title} />
      <ScreenScrollView tabIndex={0}>
        <Card variant="tinted">
          <Text variant="headline">{summary}</Text>
        </Card>
        {sections.map(({ heading, text }) => (
          <View key={heading} className="mt-2 gap-1">
            <Text role="heading" variant="headline">
              {heading}
            </Text>
            <Text tone="body">{text}</Text>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
