import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { LocalChat } from '../../services/localChat';
import { selectChat } from '../../stores/chat.store';

/** Re-renders only when the result of `selectValue` changes. */
export function useLocalChat<Value>(
  threadId: string,
  selectValue: (chat: LocalChat) => Value,
): Value {
  return useStore(useRuntime().chatStore, (state) => selectValue(selectChat(state, threadId)));
}

export function useUpdateLocalChat(threadId: string) {
  const { chatStore } = useRuntime();
  return (getChanges: (chat: LocalChat) => Partial<LocalChat>) =>
    chatStore.getState().updateChat(threadId, getChanges);
}
