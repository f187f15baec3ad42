import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { RootParamList, RootScreenProps } from '../../navigation/routes';
import type { AppRuntime } from '../../runtime/createAppRuntime';
import { useRuntime } from '../../runtime/RuntimeContext';
import { selectChat } from '../../stores/chat.store';
import { Chat } from './Chat';

type AssistantParams = NonNullable<RootParamList['Assistant']>;

const THREAD_RESUME_WINDOW_MS = 24 * 60 * 60 * 1000;

/** Resumes the last thread if it is recent or awaits a reply, unless `params` name a subject. */
function selectDefaultThread({ chatStore, adapters }: AppRuntime, params: AssistantParams) {
  const state = chatStore.getState();
  const { lastThread } = state;
  if (lastThread && !params.planId && !params.draftText) {
    const idleMs = adapters.clock.now().getTime() - Date.parse(lastThread.usedAt);
    const hasOutgoing = selectChat(state, lastThread.id).outgoing !== null;
    if (hasOutgoing || idleMs < THREAD_RESUME_WINDOW_MS) {
      return { threadId: lastThread.id, isNewThread: false };
    }
  }
  return { threadId: createUuid(), isNewThread: true };
}

export function AssistantScreen({ route }: RootScreenProps<'Assistant'>) {
  const runtime = useRuntime();
  const { markThreadUsed, updateChat } = runtime.chatStore.getState();
  const params = route.params ?? {};
  const [defaultThread] = useState(() => selectDefaultThread(runtime, params));
  const threadId = params.threadId ?? defaultThread.threadId;
  const isNewThread = params.threadId ? params.isNewThread === true : defaultThread.isNewThread;
  const { planId = null, draftText } = params;

  useFocusEffect(useCallback(() => markThreadUsed(threadId), [markThreadUsed, threadId]));

  useEffect(() => {
    if (draftText) updateChat(threadId, () => ({ draftText }));
  }, [draftText, threadId, updateChat]);

  return (
    <Chat key={threadId} threadId={threadId} isNewThread={isNewThread} sourcePlanId={planId} />
  );
}
