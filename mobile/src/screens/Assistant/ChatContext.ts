import { createContext, use } from 'react';

/** What the rows of a chat need from their screen. */
export interface ChatContextValue {
  threadId: string;
  /** The plan that the save bar targets. Its places are marked as saved. */
  targetPlanId: string | null;
  /** False while offline and while a reply is pending. */
  canSend: boolean;
  sendText: (text: string) => void;
  openInterestsForm: () => void;
  expandItinerary: (replyId: string) => void;
  expandDay: (dayNumber: number) => void;
}

export const ChatContext = createContext<ChatContextValue | null>(null);

export function useChatContext(): ChatContextValue {
  const context = use(ChatContext);
  if (!context) throw new Error('useChatContext must be called inside ChatContext');
  return context;
}
