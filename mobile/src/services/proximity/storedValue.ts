import { replaceEqualDeep } from '@tanstack/react-query';
import type { z } from 'zod';
import type { SyncContext } from '../planSync/syncContext';

/** A value in memory with a copy in the user storage, so that it outlives a background task. */
export function createStoredValue<Value>(
  { userStorage, sessionSignal, logError }: SyncContext,
  key: string,
  schema: z.ZodType<Value>,
  initialValue: Value,
  onChange?: (value: Value) => void,
) {
  let value = initialValue;

  function reportChange(): void {
    if (!sessionSignal.aborted) onChange?.(value);
  }

  return {
    get: () => value,

    /** Takes effect at once, and resolves when stored. An equal value causes no write. */
    set: async (nextValue: Value): Promise<void> => {
      const previousValue = value;
      value = replaceEqualDeep(previousValue, nextValue);
      if (value === previousValue) return;
      reportChange();
      await userStorage.write(key, value).catch(logError);
    },

    restoreState: async (): Promise<void> => {
      value = (await userStorage.read(key, schema).catch(logError)) ?? initialValue;
      reportChange();
    },
  };
}
