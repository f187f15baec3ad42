import type { NewComment } from '@wayfinch/common';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { isDraftEmpty, postDraftSchema, type PostDraft } from '../services/postDraft';
import { createUserStorage, type ScopedStorage } from '../services/scopedStorage';
import { subscribeToSession } from './session.store';

const DRAFT_STORAGE_KEY = 'community:draft';

interface PostDraftState {
  draft: PostDraft;
  /** Kept in memory only. As with `draft`, an id changes with every edit. */
  commentDraftsByPostId: Record<string, NewComment | undefined>;
  updateDraft: (changes: Partial<PostDraft>) => void;
  /** Makes the draft a route, with the title and the city of `planId`. */
  selectPlan: (planId: string | null) => void;
  clearDraft: () => void;
  setCommentText: (postId: string, text: string) => void;
  /** Keeps the text that was typed while the request for `sentText` was running. */
  removeSentComment: (postId: string, sentText: string) => void;
}

function createEmptyDraft(): PostDraft {
  return {
    id: createUuid(),
    type: 'recommendation',
    text: '',
    city: null,
    place: null,
    photos: [],
    planId: null,
    title: null,
  };
}

export function createPostDraftStore({
  adapters,
  sessionStore,
}: CoreRuntime): StoreApi<PostDraftState> {
  let userStorage: ScopedStorage | null = null;

  const store = createStore<PostDraftState>((set, get) => ({
    draft: createEmptyDraft(),
    commentDraftsByPostId: {},
    updateDraft: (changes) => {
      const draft = { ...get().draft, id: createUuid(), ...changes };
      set({ draft });
      userStorage?.write(DRAFT_STORAGE_KEY, draft).catch(adapters.logError);
    },
    selectPlan: (planId) => get().updateDraft({ type: 'route', planId, title: null, city: null }),
    clearDraft: () => get().updateDraft(createEmptyDraft()),
    setCommentText: (postId, text) => {
      const comment = { id: createUuid(), text };
      set({ commentDraftsByPostId: { ...get().commentDraftsByPostId, [postId]: comment } });
    },
    removeSentComment: (postId, sentText) => {
      const text = get().commentDraftsByPostId[postId]?.text ?? '';
      if (text.startsWith(sentText))
        get().setCommentText(postId, text.slice(sentText.length).trimStart());
    },
  }));

  async function restoreDraft(storage: ScopedStorage): Promise<void> {
    const draft = await storage.read(DRAFT_STORAGE_KEY, postDraftSchema);
    const isSameSession = storage === userStorage;
    if (draft && isSameSession && isDraftEmpty(store.getState().draft)) store.setState({ draft });
  }

  subscribeToSession(sessionStore, (session) => {
    store.setState({ draft: createEmptyDraft(), commentDraftsByPostId: {} });
    userStorage = session && createUserStorage(adapters.storage, session.user.id);
    if (userStorage) restoreDraft(userStorage).catch(adapters.logError);
  });

  return store;
}
