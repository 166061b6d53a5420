import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useStore } from 'zustand';

import { hasErrorCode } from '../api/apiError';
import type { ChatMessage, ChatMessagePage } from '../api/types';
import type { Account } from '../state/account';
import { updateDeviceState } from '../state/deviceStateStore';
import { listPageItems } from '../state/paging';
import { queryKeys } from '../state/queryKeys';
import { announceMessage } from './useAnnouncement';
import { useAccount } from './useAppContext';
import { useNewDesignBrandKitId } from './useBrandKits';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

type ChatPages = InfiniteData<ChatMessagePage, string | null>;

const EMPTY_CHAT: ChatPages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Skips those of `messages` that `chat` has, because a refetch may have brought them already. */
function prependMessages(chat: ChatPages, messages: ChatMessage[]): ChatPages {
  const knownIds = listPageItems(chat).map(({ id }) => id);
  const newMessages = messages.filter(({ id }) => !knownIds.includes(id));
  const pages = chat.pages.map((page, index) =>
    index === 0 ? { ...page, items: [...newMessages, ...page.items] } : page,
  );
  return { ...chat, pages };
}

async function storeMessages({ queryClient }: Account, messages: ChatMessage[]): Promise<void> {
  const queryKey = queryKeys.chat;
  // A response that left the server before `messages` existed would remove them.
  await queryClient.cancelQueries({ queryKey });
  const chat = queryClient.getQueryData<ChatPages>(queryKey);
  queryClient.setQueryData(queryKey, prependMessages(chat ?? EMPTY_CHAT, messages));
  if (!chat) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Returns the messages loaded so far, newest first. */
export function useChatMessages(): UseInfiniteQueryResult<ChatMessage[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.chat,
    queryFn: ({ pageParam }) => api.listChatMessages(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listPageItems,
  });
}

/** Returns the unsent text, which is stored on the phone, and its setter. */
export function useChatDraft(): [string, (text: string) => void] {
  const { deviceState } = useAccount();
  return [
    useStore(deviceState, (state) => state.chatDraft),
    (chatDraft) => void updateDeviceState(deviceState, { chatDraft }),
  ];
}

/** A failed message returns to the draft. Sent again unchanged, it is stored once. */
export function useSendChatMessage(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  const { api, deviceState, queryClient } = account;
  const { categoryId, language } = useProfile();
  const brandKitId = useNewDesignBrandKitId();
  const date = useToday();
  const idempotencyKeysByText = useRef(new Map<string, string>());

  async function sendMessage(text: string): Promise<void> {
    const idempotencyKey = idempotencyKeysByText.current.get(text) ?? randomUUID();
    idempotencyKeysByText.current.set(text, idempotencyKey);
    const input = { text, brandKitId, categoryId: categoryId ?? undefined, language, date };
    const { message, reply } = await api.sendChatMessage(input, idempotencyKey);
    idempotencyKeysByText.current.delete(text);
    await storeMessages(account, [reply, message]);
    announceMessage(reply.text);
  }

  function restoreDraft(text: string): void {
    const chatDraft = `${text} ${deviceState.getState().chatDraft}`.trim();
    void updateDeviceState(deviceState, { chatDraft });
  }

  function handleError(error: Error, text: string): void {
    restoreDraft(text);
    if (hasErrorCode(error, 'assistant_locked')) {
      // The last credits were spent on another phone. The current balance shows the lock.
      void queryClient.invalidateQueries({ queryKey: queryKeys.credits });
    }
  }

  return useMutation({ mutationFn: sendMessage, onError: handleError });
}

export function useClearChat(): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: api.clearChat,
    onSuccess: async () => {
      await queryClient.cancelQueries({ queryKey: queryKeys.chat });
      queryClient.setQueryData(queryKeys.chat, EMPTY_CHAT);
    },
  });
}
