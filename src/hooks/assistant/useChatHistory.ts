import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ChatMessage } from '@wayleaf/domain';

import { showErrorToast, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import { deleteChatHistory, fetchChatPage } from '@/services/assistant/chatMessages';
import type { Page, PageCursor } from '@/services/common/documents';
import { toPagedData } from '@/services/common/pagedData';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';

type History = InfiniteData<Page<ChatMessage>>;

const queryKey = createQueryKey('chatMessages');

/** Newest first. Mirrored. */
export function useChatHistory(): PagedQuery<ChatMessage> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor: PageCursor | null) => fetchChatPage(backend, uid, cursor),
    meta: MIRRORED,
  });
}

export async function prependToHistory(
  queryClient: QueryClient,
  messages: ChatMessage[],
): Promise<void> {
  // A fetch that began before the reply was written would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  const history = queryClient.getQueryData<History>(queryKey);
  if (!history) return queryClient.invalidateQueries({ queryKey });
  const [firstPage, ...otherPages] = history.pages;
  queryClient.setQueryData<History>(queryKey, {
    ...history,
    pages: [{ ...firstPage, items: [...messages, ...firstPage.items] }, ...otherPages],
  });
}

export function useClearChatHistory(): UseMutationResult<void, Error, void> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteChatHistory(backend, uid),
    onSuccess: async () => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, toPagedData({ items: [], nextCursor: null }));
      showToast('History cleared');
    },
    onError: (error) => showErrorToast(error),
  });
}
