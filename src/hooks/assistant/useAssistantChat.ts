import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { sendQuestion, type QuestionRequest } from '@/services/assistant/chatMessages';
import { createDocumentId } from '@/services/common/documents';

import { prependToHistory } from './useChatHistory';

export interface AssistantChat {
  draft: string;
  setDraft: (draft: string) => void;
  /** The question that awaits its reply. */
  pendingRequest: QuestionRequest | null;
  /** Why the last question failed. */
  error: Error | null;
  askQuestion: (text: string) => void;
  retryQuestion: () => void;
}

export function useAssistantChat(cityId: string, onAsk: () => void): AssistantChat {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState('');
  const { mutate, variables, error, isPending } = useMutation({
    mutationFn: (request: QuestionRequest) => sendQuestion(backend, uid, request),
    onSuccess: (messages) => prependToHistory(queryClient, messages),
    onError: (_, { text }) => setDraft((currentDraft) => currentDraft || text),
  });

  function askQuestion(text: string): void {
    if (isPending) return;
    onAsk();
    // A question that timed out may have been answered, so its id is reused and it counts once.
    const isRetry = error && variables?.text === text && variables.cityId === cityId;
    if (text === draft) setDraft('');
    mutate(isRetry ? variables : { messageId: createDocumentId(backend), cityId, text });
  }

  return {
    draft,
    setDraft,
    pendingRequest: isPending ? variables : null,
    error,
    askQuestion,
    retryQuestion: () => variables && askQuestion(variables.text),
  };
}
