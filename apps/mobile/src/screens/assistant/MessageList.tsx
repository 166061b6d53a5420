import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';

import type { ChatMessage } from '../../api/types';
import { Text } from '../../components/controls/Text';
import { InlineLoadFailure } from '../../components/structure/InlineLoadFailure';
import { Skeleton } from '../../components/structure/Skeleton';
import { getPaging } from '../../state/paging';
import { colors } from '../../theme/tokens';
import { Reply, type ReplyActions } from './Reply';
import { useChatScroll } from './useChatScroll';

const DOT_STYLE = { width: 8, height: 8, backgroundColor: colors.secondary };
const INITIAL_MESSAGE_COUNT = 4;
/** In screen heights. A reply mounts up to six template previews. */
const RENDERED_WINDOW_SIZE = 5;

type UserMessageProps = { text: string };

function UserMessage({ text }: UserMessageProps) {
  return (
    <View className="mx-screenInset my-2 max-w-[78%] self-end rounded-container rounded-br-md bg-textPrimary px-4 py-2.5">
      <Text color="textInverse">{text}</Text>
    </View>
  );
}

function PendingExchange({ text }: UserMessageProps) {
  const { t } = useTranslation();
  return (
    <View>
      <UserMessage text={text} />
      <View
        accessible
        role="progressbar"
        aria-label={t('assistant.typing')}
        className="mx-screenInset my-2 flex-row gap-1.5 self-start rounded-container rounded-bl-md bg-secondarySubtle p-4"
      >
        <Skeleton style={DOT_STYLE} />
        <Skeleton style={DOT_STYLE} />
        <Skeleton style={DOT_STYLE} />
      </View>
    </View>
  );
}

type MessageListProps = ReplyActions & {
  messages: UseInfiniteQueryResult<ChatMessage[]>;
  /** The message that awaits its reply. */
  pendingText: string | null;
};

/** Inverted, so that the newest message stays in view when the keyboard opens or a page loads. */
export function MessageList({ messages, pendingText, ...replyActions }: MessageListProps) {
  const { t } = useTranslation();
  const { listRef, onListLayout, onNewestReplyLayout, onScrollBeginDrag } = useChatScroll(
    pendingText !== null,
  );
  const { hasPageFailed, loadNextPage } = getPaging(messages);

  return (
    <FlatList
      ref={listRef}
      inverted
      testID="chat-messages"
      data={messages.data}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) =>
        item.role === 'user' ? (
          <UserMessage text={item.text} />
        ) : (
          <View testID="chat-reply" onLayout={index === 0 ? onNewestReplyLayout : undefined}>
            <Reply reply={item} {...replyActions} />
          </View>
        )
      }
      ListHeaderComponent={pendingText === null ? null : <PendingExchange text={pendingText} />}
      ListFooterComponent={
        <View className="px-screenInset pt-2">
          {messages.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.secondary} />
          )}
          {hasPageFailed && (
            <InlineLoadFailure
              subject="chat"
              isOffline={messages.isPaused}
              onRetry={loadNextPage}
            />
          )}
        </View>
      }
      // A short chat starts at the top.
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end' }}
      initialNumToRender={INITIAL_MESSAGE_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={RENDERED_WINDOW_SIZE}
      onEndReached={hasPageFailed ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      onLayout={onListLayout}
      onScrollBeginDrag={onScrollBeginDrag}
    />
  );
}
