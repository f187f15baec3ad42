import { useStore } from 'zustand';
import { useRuntime } from '../../../runtime/RuntimeContext';

export function usePostDraft() {
  return useStore(useRuntime().postDraftStore);
}
