import type { ChatMessage } from '@wayleaf/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, Skeleton } from '@/components/ui';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { QuestionRequest } from '@/services/assistant/chatMessages';

import { PendingReplyBubble, QuestionBubble } from './ChatBubbles';
import { Reply } from './Reply';

interface MessageListProps {
  history: PagedQuery<ChatMessage>;
  pendingRequest: QuestionRequest | null;
  onAsk: (text: string) => void;
}

export function MessageListSkeleton(): ReactElement {
  return (
    <View className="gap-3 p-4">
      <Skeleton shape="card" className="h-11 w-3/5 self-end" />
      <Skeleton shape="card" className="h-28 w-4/5" />
      <Skeleton shape="card" className="h-11 w-2/5 self-end" />
      <Skeleton shape="card" className="h-20 w-4/5" />
    </View>
  );
}

/** Announces the reply to a question that was asked while mounted, and never the history. */
function useReplyAnnouncement(messages: ChatMessage[], pendingMessageId: string | undefined): void {
  const [askedMessageId, setAskedMessageId] = useState(pendingMessageId);
  if (pendingMessageId && pendingMessageId !== askedMessageId) setAskedMessageId(pendingMessageId);
  const reply = messages.find(
    ({ role, messageId }) => role === 'assistant' && messageId === askedMessageId,
  );
  useAnnouncement(reply?.text);
}

export function MessageList({ history, pendingRequest, onAsk }: MessageListProps): ReactElement {
  const messages = [...(history.data ?? [])].reverse();
  const isAwaitingReply =
    pendingRequest && !messages.some(({ messageId }) => messageId === pendingRequest.messageId);
  const latestMessageId = pendingRequest?.messageId ?? messages.at(-1)?.messageId;
  useReplyAnnouncement(messages, pendingRequest?.messageId);
  const scrollViewRef = useRef<ScrollView>(null);
  // Tiles load late and the keyboard resizes the list, so it follows its end until the user scrolls.
  const isFollowingEnd = useRef(true);
  const followEnd = (): void => {
    if (isFollowingEnd.current) scrollViewRef.current?.scrollToEnd({ animated: false });
  };
  const stopFollowingEnd = (): void => void (isFollowingEnd.current = false);

  useEffect(() => {
    isFollowingEnd.current = true;
    followEnd();
  }, [latestMessageId]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      onLayout={followEnd}
      onContentSizeChange={followEnd}
      onScrollBeginDrag={stopFollowingEnd}
    >
      <View aria-live="polite" className="gap-3 py-4">
        {history.hasNextPage && (
          <Button
            label={
              history.isFetchNextPageError ? "Couldn't load. Try again" : 'Show earlier messages'
            }
            variant="text"
            size="medium"
            isLoading={history.isFetchingNextPage}
            className="self-center"
            onPress={() => {
              stopFollowingEnd();
              history.loadNextPage();
            }}
          />
        )}
        {messages.map((message) =>
          message.role === 'user' ? (
            <QuestionBubble key={message.id} text={message.text} />
          ) : (
            <Reply key={message.id} reply={message} onAsk={onAsk} />
          ),
        )}
        {isAwaitingReply && (
          <>
            <QuestionBubble text={pendingRequest.text} />
            <PendingReplyBubble />
          </>
        )}
      </View>
    </ScrollView>
  );
}
