import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Spinner, Text } from '@/components/ui';

import { splitHighlights } from './highlights';

const REPLY_CLASSES =
  'mx-4 self-start rounded-2xl rounded-bl-sm border border-border bg-surface px-3.5 py-3';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <View className="mx-4 max-w-[80%] self-end rounded-2xl rounded-br-sm bg-primary px-3.5 py-2.5">
      <Text tone="onPrimary" selectable>
        {text}
      </Text>
    </View>
  );
}

export function ReplyBubble({
  text,
  highlights,
}: {
  text: string;
  highlights: string[];
}): ReactElement {
  return (
    <View className={`${REPLY_CLASSES} max-w-[85%] gap-2`}>
      {text.split('\n\n').map((paragraph, paragraphIndex) => (
        <Text key={paragraphIndex} tone="body" selectable>
          {splitHighlights(paragraph, highlights).map((segment, index) =>
            segment.isHighlighted ? (
              <Text key={index} weight="bold">
                {segment.text}
              </Text>
            ) : (
              segment.text
            ),
          )}
        </Text>
      ))}
    </View>
  );
}

export function PendingReplyBubble(): ReactElement {
  return (
    <View className={`${REPLY_CLASSES} flex-row items-center gap-2.5`}>
      <Spinner size="small" label="Answering" />
      <Text tone="muted">Looking it up…</Text>
    </View>
  );
}
