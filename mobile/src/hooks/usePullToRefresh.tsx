import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';
import { colors } from '../config/theme';
import { useShowErrorToast } from './useShowErrorToast';

/** Returns the `refreshControl` of a list. A rejection of `refetch` shows a toast. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const refresh = useMutation({ mutationFn: () => refetch(), onError: useShowErrorToast() });

  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      tintColor={colors.textMuted}
    />
  );
}
