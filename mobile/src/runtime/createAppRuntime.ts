import type { AppAdapters } from '../adapters/appAdapters';
import { createCoreRuntime } from './createCoreRuntime';

export function createAppRuntime(adapters: AppAdapters) {
  const core = createCoreRuntime(adapters);

  // Starts last, so that every store has subscribed before the session is restored.
  const sessionRestored = core.sessionStore.getState().restoreSession();
  return { ...core, sessionRestored };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
