import { useQuery } from '@tanstack/react-query';
import type { PlanLink } from '@wayfinch/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AiConsentSheet } from '../../components/AiConsentSheet';
import { BottomActionBar } from '../../components/BottomActionBar';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getThreadQuery } from '../../services/assistantQueries';
import { ChatContext, type ChatContextValue } from './ChatContext';
import { ChatHeader } from './ChatHeader';
import { ChatSkeleton } from './ChatSkeleton';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './Composer';
import { buildChatRows } from './messages/buildChatRows';
import { MessageList } from './messages/MessageList';
import { ItinerarySaveBar } from './saving/ItinerarySaveBar';
import { useSaveTarget } from './saving/useSaveTarget';
import { useAssistantQuota } from './useAssistantQuota';
import { useExpandedDays } from './useExpandedDays';
import { useExpandedItinerary } from './useExpandedItinerary';
import { useMessageSending } from './useMessageSending';
import { useReplyAnnouncement } from './useReplyAnnouncement';
import { useThreadMessages } from './useThreadMessages';

interface ChatProps {
  threadId: string;
  /** True for an id that the API does not know yet, so that nothing is fetched. */
  isNewThread: boolean;
  /** The plan that a new thread starts from. */
  sourcePlanId: string | null;
}

export function Chat({ threadId, isNewThread, sourcePlanId }: ChatProps) {
  const { t } = useTranslation('assistant');
  const { apiClient, planLinkStore } = useRuntime();
  const navigation = useRootNavigation();
  const threadQuery = useQuery({
    ...getThreadQuery(apiClient, threadId),
    initialData: isNewThread ? null : undefined,
  });
  const thread = threadQuery.data;
  const unsyncedLink = useStore(planLinkStore, (state) => state.unsyncedLinksByThreadId[threadId]);
  const link: PlanLink = unsyncedLink ?? {
    planId: thread ? thread.planId : sourcePlanId,
    savedMessageId: thread?.savedMessageId ?? null,
  };
  const newThread = { id: threadId, planId: sourcePlanId };

  const { messages, messagesQuery } = useThreadMessages(threadId, isNewThread);
  const { sendText, canSend, consentSheetProps } = useMessageSending(newThread, messages);
  const { itineraryReplies, expandedReply, focusedReply, expandItinerary } = useExpandedItinerary(
    threadId,
    messages,
  );
  const { expandedDayNumbers, expandDay } = useExpandedDays(expandedReply?.id);
  useReplyAnnouncement(focusedReply);
  const target = useSaveTarget(link, expandedReply);
  const isQuotaExhausted = useAssistantQuota()?.remaining === 0;
  const isLoaded = thread !== undefined && messagesQuery.data !== undefined;
  const rows = useMemo(
    () => buildChatRows({ messages, expandedReply, expandedDayNumbers, isQuotaExhausted }),
    [expandedDayNumbers, expandedReply, isQuotaExhausted, messages],
  );

  const context: ChatContextValue = {
    threadId,
    targetPlanId: target.planId,
    canSend: canSend && isLoaded,
    sendText,
    expandItinerary,
    expandDay,
    openInterestsForm: () => navigation.navigate('TripInterests', { thread: newThread }),
  };

  function renderContent() {
    const error = messagesQuery.error ?? threadQuery.error;
    if (!isLoaded && error) {
      const refetchChat = () => Promise.all([threadQuery.refetch(), messagesQuery.refetch()]);
      return <ErrorState error={error} onRetry={refetchChat} />;
    }
    if (!isLoaded) return <ChatSkeleton />;
    if (messages.length === 0) return <ChatWelcome plan={target.plan} />;
    // Another itinerary can have fewer rows, and FlashList throws on a late layout event of a removed
    // row. The key gives each itinerary its own list.
    return (
      <MessageList
        key={expandedReply?.id}
        rows={rows}
        focusedReply={focusedReply}
        query={messagesQuery}
      />
    );
  }

  return (
    <ChatContext value={context}>
      <Screen
        header={<ChatHeader threadId={threadId} title={thread?.title} />}
        footer={
          <BottomActionBar direction="column" style={styles.footer}>
            <OfflineBanner message={t('offline')} style={null} />
            {isLoaded && expandedReply && (
              <ItinerarySaveBar
                key={expandedReply.id}
                reply={expandedReply}
                loadedReplies={itineraryReplies}
                link={link}
                target={target}
              />
            )}
            <Composer isNewTrip={!expandedReply && !target.plan?.stops.length} />
          </BottomActionBar>
        }
      >
        {renderContent()}
        <AiConsentSheet {...consentSheetProps} />
      </Screen>
    </ChatContext>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10 },
});
