import { skipToken, useQuery } from '@tanstack/react-query';
import type { PlacePhoto } from '@wayfinch/common';
import { useOfflineStore } from '../../hooks/useOfflineStore';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Prefers the downloaded copy of `photo`. Returns undefined while that copy is being located. */
export function usePhotoUri(photo: PlacePhoto): string | undefined {
  const { apiUrl, fileStorage } = useRuntime().adapters;
  const filePath = useOfflineStore((state) => state.downloadManager?.findPhotoPath(photo));
  const { data: fileUri } = useQuery({
    queryKey: ['fileUri', filePath],
    queryFn: filePath ? () => fileStorage.getFileUri(filePath) : skipToken,
    staleTime: 'static',
  });
  return filePath ? fileUri : apiUrl + photo.url;
}
