import type { Stop } from '@wayfinch/common';
import { useCallback } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFolder } from '../../hooks/useFolders';

/** Returns a function that names who added a stop, or returns null unless another member did. */
export function useStopAuthorName(folderId: string | null): (stop: Stop) => string | null {
  const userId = useCurrentUser().id;
  const members = useFolder(folderId)?.members;

  return useCallback(
    ({ addedBy }) =>
      members?.find(({ id }) => id === addedBy && id !== userId)?.displayName ?? null,
    [members, userId],
  );
}
