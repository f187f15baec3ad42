import { useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

/** Keeps toasts above a card that covers `bottomOffset` points. Null leaves them in place. */
export function useToastOffset(bottomOffset: number | null): void {
  const { toastStore } = useRuntime();

  useEffect(() => {
    if (bottomOffset === null) return;
    toastStore.setState({ bottomOffset });
    return () => toastStore.setState({ bottomOffset: null });
  }, [bottomOffset, toastStore]);
}
