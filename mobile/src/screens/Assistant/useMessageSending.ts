import type { ChatMessage, NewThread } from '@wayfinch/common';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useMessageSending(thread: NewThread, messages: ChatMessage[]) {
  const { chatStore, locationStore } = useRuntime();
  const { runWithConsent, consentSheetProps } = useAiConsent();
  const isOnline = useIsOnline();
  const today = useToday();
  const lastMessage = messages.findLast((message) => message.role === 'user');
  const lastReply = messages.findLast((message) => message.role === 'assistant');

  function sendText(text: string): void {
    // A retry reuses the id, so a message that did reach the API is not answered twice.
    const isRetry = lastReply?.status === 'failed' && lastMessage?.text === text;
    const id = isRetry ? lastMessage.id : createUuid();
    Keyboard.dismiss();
    runWithConsent(() => {
      const { lastReading } = locationStore.getState();
      const location = lastReading && { lat: lastReading.lat, lng: lastReading.lng };
      void chatStore.getState().sendMessage(thread, { id, text, location, today });
    });
  }

  return { sendText, canSend: isOnline && lastReply?.status !== 'pending', consentSheetProps };
}
