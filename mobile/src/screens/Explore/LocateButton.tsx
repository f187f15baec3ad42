import { useMutation } from '@tanstack/react-query';
import type { Coordinates } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../config/theme';
import { useLocationPermissions } from '../../hooks/useLocationPermissions';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { LocationStore } from '../../stores/location.store';

/** Asks for the permission if necessary. Resolves to null when it is not granted. */
async function locateUser({ getState }: LocationStore): Promise<Coordinates | null> {
  const isGranted = await getState().ensureForegroundPermission();
  if (!isGranted) return null;
  return getState().lastReading ?? getState().readCurrentLocation();
}

export function LocateButton({ onLocate }: { onLocate: (location: Coordinates) => void }) {
  const { t } = useTranslation('explore');
  const { locationStore } = useRuntime();
  const isGranted = useLocationPermissions()?.foreground === 'granted';
  const showToast = useShowToast();
  const locating = useMutation({
    mutationFn: () => locateUser(locationStore),
    onSuccess: (location) => location && onLocate(location),
    onError: () => showToast({ tone: 'error', message: t('locateFailed') }),
  });

  return (
    <IconButton
      icon={isGranted ? 'navigate' : 'navigate-outline'}
      iconColor={isGranted ? colors.accent : colors.textSecondary}
      label={t('locate')}
      variant="frosted"
      size={48}
      isLoading={locating.isPending}
      onPress={() => locating.mutate()}
    />
  );
}
