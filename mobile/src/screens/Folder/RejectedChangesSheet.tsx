import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { TextLink } from '../../components/TextLink';
import { colors, spacing } from '../../config/theme';
import { usePlanStore, usePlanSync } from '../../hooks/usePlanStore';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import type { RejectedMutation } from '../../services/planSync/mutationQueue';
import { getRecoverableText } from './getRecoverableText';

export function RejectedChangesSheet() {
  const { t } = useTranslation('sync');
  const { dismissRejection } = usePlanSync();
  const rejections = usePlanStore((state) => state.rejections);
  const isOpen = usePlanStore((state) => state.isRejectionListOpen);
  const setIsOpen = usePlanStore((state) => state.setRejectionListOpen);

  function handleDismiss(dismissedRejections: RejectedMutation[]) {
    if (dismissedRejections.length === rejections.length) setIsOpen(false);
    dismissedRejections.forEach(dismissRejection);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={t('rejected.title')}
      subtitle={t('rejected.subtitle')}
    >
      {rejections.map((rejection) => (
        <RejectionCard
          key={rejection.id}
          rejection={rejection}
          onDismiss={() => handleDismiss([rejection])}
        />
      ))}
      {rejections.length > 1 && (
        <Button
          label={t('rejected.dismissAll')}
          variant="secondary"
          onPress={() => handleDismiss(rejections)}
        />
      )}
    </Sheet>
  );
}

interface RejectionCardProps {
  rejection: RejectedMutation;
  onDismiss: () => void;
}

function RejectionCard({ rejection, onDismiss }: RejectionCardProps) {
  const { t } = useTranslation(['sync', 'errors', 'common']);
  const showErrorToast = useShowErrorToast();
  const text = getRecoverableText(rejection);
  const copying = useMutation({ mutationFn: () => setStringAsync(text), onError: showErrorToast });
  const { planTitle, errorCode } = rejection;

  return (
    <Card style={styles.card}>
      <AppText variant="rowTitle">{planTitle}</AppText>
      <AppText variant="caption" color={colors.error}>
        {errorCode === 'NOT_FOUND' ? t('rejected.removed') : t(`errors:${errorCode}`)}
      </AppText>
      {text ? (
        <AppText selectable style={styles.text}>
          {text}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {text ? (
          <TextLink
            label={t(copying.isSuccess ? 'rejected.copied' : 'rejected.copy')}
            onPress={() => copying.mutate()}
          />
        ) : null}
        <TextLink label={t('common:dismiss')} color={colors.textSecondary} onPress={onDismiss} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, backgroundColor: colors.raised },
  text: { marginTop: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.xl },
});
