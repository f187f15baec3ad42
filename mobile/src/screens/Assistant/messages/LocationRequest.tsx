import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { spacing } from '../../../config/theme';
import { useLocationPermissions } from '../../../hooks/useLocationPermissions';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useChatContext } from '../ChatContext';

/** Reads the location, then sends `text` again. */
export function LocationRequest({ text }: { text: string }) {
  const { t } = useTranslation(['assistant', 'common']);
  const { locationStore } = useRuntime();
  const { canSend, sendText } = useChatContext();
  const isBlocked = useLocationPermissions()?.foreground === 'blocked';

  const locationRead = useMutation({
    mutationFn: async () => {
      const { ensureForegroundPermission, readCurrentLocation } = locationStore.getState();
      const isGranted = await ensureForegroundPermission();
      return isGranted ? readCurrentLocation() : null;
    },
    onSuccess: (reading) => reading && sendText(text),
  });

  return (
    <View style={styles.container}>
      {isBlocked && (
        <NoticeBanner tone="warning" icon="location" message={t('reply.locationDenied')} />
      )}
      {locationRead.isError && <NoticeBanner tone="warning" message={t('reply.locationFailed')} />}
      <Button
        label={isBlocked ? t('common:openSettings') : t('reply.useLocation')}
        icon={isBlocked ? 'settings' : 'navigate'}
        variant="solid"
        size="medium"
        isDisabled={!canSend}
        isLoading={locationRead.isPending}
        onPress={() => locationRead.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: spacing.sm },
});
