import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { Reply } from '@wayfinch/common';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { loadNextPage, NextPageStatus, type PagedQuery } from '../../../components/NextPageStatus';
import { spacing } from '../../../config/theme';
import type { ChatRow } from './buildChatRows';
import { ChatRowView } from './ChatRowView';

interface MessageListProps {
  rows: ChatRow[];
  /** The list opens at the start of this reply, and scrolls there when it or its status changes. */
  focusedReply: Reply | undefined;
  query: PagedQuery;
}

/** A longer user message would push the start of its reply off a small screen. */
const MAX_LEADING_MESSAGE_LENGTH = 120;

const renderRow: ListRenderItem<ChatRow> = ({ item }) => (
  <View style={styles.row}>
    <ChatRowView row={item} />
  </View>
);
const getRowKey = (row: ChatRow) => row.key;
const getRowType = (row: ChatRow) => row.type;

function findStartIndex(rows: ChatRow[], reply: Reply | undefined): number {
  const messageIndex = rows.findIndex((row) => row.userMessageId === reply?.userMessageId);
  const row = rows[messageIndex];
  if (row?.type !== 'userMessage') return 0;
  return row.message.text.length > MAX_LEADING_MESSAGE_LENGTH ? messageIndex + 1 : messageIndex;
}

export function MessageList({ rows, focusedReply, query }: MessageListProps) {
  const { t } = useTranslation('assistant');
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [initialIndex] = useState(() => findStartIndex(rows, focusedReply));
  const focusKey = `${focusedReply?.userMessageId}:${focusedReply?.status}`;
  const scrolledFocusKeyRef = useRef(focusKey);
  // FlashList also calls onStartReached on mount, before it applies initialScrollIndex.
  const [hasScrolled, setHasScrolled] = useState(false);

  const revealFocusedReply = useEffectEvent(() => {
    const index = findStartIndex(rows, focusedReply);
    void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  });

  useEffect(() => {
    if (focusKey === scrolledFocusKeyRef.current) return;
    scrolledFocusKeyRef.current = focusKey;
    // The scroll view has the height of the new rows in the next frame.
    const frame = requestAnimationFrame(revealFocusedReply);
    return () => cancelAnimationFrame(frame);
  }, [focusKey]);

  return (
    <FlashList
      ref={listRef}
      testID="message-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      initialScrollIndex={initialIndex}
      onScroll={() => setHasScrolled(true)}
      onStartReached={() => hasScrolled && loadNextPage(query)}
      ListHeaderComponent={
        <View style={styles.row}>
          <NextPageStatus query={query} errorMessage={t('reply.olderFailed')} />
        </View>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  row: { paddingHorizontal: spacing.gutter },
});
