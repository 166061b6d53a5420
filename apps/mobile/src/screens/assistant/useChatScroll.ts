import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ChatMessage } from '../../api/types';

type ChatScroll = {
  listRef: RefObject<FlatList<ChatMessage> | null>;
  onListLayout: (event: LayoutChangeEvent) => void;
  onNewestReplyLayout: (event: LayoutChangeEvent) => void;
  onScrollBeginDrag: () => void;
};

/**
 * Scrolls an inverted list to the message that is being sent, then keeps the first line of the
 * newest reply in view until the user drags the list.
 */
export function useChatScroll(isSending: boolean): ChatScroll {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const wasDragged = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [listHeight, setListHeight] = useState(Infinity);
  const [replyHeight, setReplyHeight] = useState(0);
  const replyStartOffset = Math.max(replyHeight - listHeight, 0);

  useEffect(() => {
    if (isSending) {
      wasDragged.current = false;
      listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    } else if (!wasDragged.current) {
      listRef.current?.scrollToOffset({ offset: replyStartOffset, animated: false });
    }
  }, [isSending, isMotionReduced, replyStartOffset]);

  return {
    listRef,
    onListLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    onNewestReplyLayout: ({ nativeEvent }) => setReplyHeight(nativeEvent.layout.height),
    onScrollBeginDrag: () => {
      wasDragged.current = true;
    },
  };
}
