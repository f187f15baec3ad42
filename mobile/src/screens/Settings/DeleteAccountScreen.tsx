import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Illustration } from '../../components/Illustration';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { deleteAccount } from '../../services/account.api';
import { ExportDataRow } from './ExportDataRow';

const DELETED_DATA_ROWS = [
  { key: 'plans', icon: 'map' },
  { key: 'passport', icon: 'ribbon' },
  { key: 'profile', icon: 'person' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { email } = useCurrentUser();

  const header = (
    <>
      <ScreenHeader title={t('action')} />
      <OfflineBanner message={t('offline')} />
    </>
  );

  return (
    <Screen isScrollable header={header} footer={<DeletionBar />} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <Illustration name="wavingHand" size={64} />
        <View style={styles.introductionTexts}>
          <AppText role="heading" variant="heading">
            {t('heading')}
          </AppText>
          <AppText color={colors.textSecondary}>{t('message', { email })}</AppText>
        </View>
      </View>
      <ListGroup title={t('deletedTitle')}>
        {DELETED_DATA_ROWS.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`${key}.title`)}
            subtitle={t(`${key}.detail`)}
            icon={icon}
            iconColor={colors.error}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('keptTitle')}>
        <ListRow title={t('folders.title')} subtitle={t('folders.detail')} icon="people" />
      </ListGroup>
      <ListGroup>
        <ExportDataRow />
      </ListGroup>
    </Screen>
  );
}

function DeletionBar() {
  const { t } = useTranslation(['settings', 'errors']);
  const { apiClient, sessionStore } = useRuntime();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount(apiClient);
      await sessionStore.getState().clearUserData();
      showToast({ message: t('errors:ACCOUNT_DELETED') });
    },
  });

  return (
    <BottomActionBar direction="column">
      <Button
        label={t('deletion.submit')}
        variant="destructive"
        isDisabled={!isOnline}
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('deletion.confirm.title')}
        message={t('deletion.confirm.message')}
        confirmLabel={t('deletion.confirm.action')}
        cancelLabel={t('deletion.confirm.cancel')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error) : null}
        onConfirm={() => deletion.mutate()}
      />
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  introductionTexts: { flex: 1, gap: 2 },
});
