import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';
import { colors } from '../../config/theme';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { refetchCommunity } from '../../services/communityQueries';

/** Returns the pull-to-refresh control of a community screen. A failure shows a toast. */
export function useRefreshControl() {
  const { queryClient } = useRuntime();
  const refresh = useMutation({
    mutationFn: () => refetchCommunity(queryClient),
    onError: useShowErrorToast(),
  });

  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      tintColor={colors.textMuted}
    />
  );
}
