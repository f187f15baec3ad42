import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { TextLink } from '../../components/TextLink';
import { colors, radii, spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFolderActions } from './useFolderActions';
import { useInviteLink, type InviteTarget } from './useInviteLink';

export function InviteSheet({
  target,
  ...sheetProps
}: SheetControlProps & { target: InviteTarget }) {
  const { t } = useTranslation('sync');
  const { resetInviteCode } = useFolderActions();
  const [isResetting, setIsResetting] = useState(false);
  const { folder } = target;
  const isOwner = useCurrentUser().id === folder?.ownerId;

  if (isResetting && folder) {
    return (
      <ConfirmRequestSheet
        title={t('invite.resetTitle')}
        message={t('invite.resetMessage')}
        confirmLabel={t('invite.reset')}
        sendRequest={() => resetInviteCode(folder.id)}
        onClose={() => setIsResetting(false)}
      />
    );
  }

  return (
    <Sheet {...sheetProps} title={t('invite.title')}>
      <View style={styles.intro}>
        <Illustration name="handshake" size={64} />
        <AppText color={colors.textSecondary} style={styles.text}>
          {folder ? t('invite.folderMessage', { name: folder.name }) : t('invite.planMessage')}
        </AppText>
      </View>
      {folder ? (
        <View style={styles.link}>
          <Icon name="link" color={colors.link} />
          <AppText selectable variant="caption" numberOfLines={1} style={styles.text}>
            {folder.inviteUrl}
          </AppText>
        </View>
      ) : (
        <OfflineBanner message={t('invite.offline')} style={null} />
      )}
      <InviteButtons target={target} />
      {isOwner && (
        <TextLink
          label={t('invite.reset')}
          onPress={() => setIsResetting(true)}
          style={styles.reset}
        />
      )}
    </Sheet>
  );
}

function InviteButtons({ target }: { target: InviteTarget }) {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const { sharing, copying } = useInviteLink(target);
  const isDisabled = !useIsOnline() && !target.folder;
  const { error } = sharing.submittedAt > copying.submittedAt ? sharing : copying;

  return (
    <View style={styles.buttons}>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={t('invite.share')}
        icon="share-outline"
        isDisabled={isDisabled}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      <Button
        label={t(copying.isSuccess ? 'invite.copied' : 'invite.copy')}
        icon={copying.isSuccess ? 'checkmark' : 'copy-outline'}
        variant="secondary"
        isDisabled={isDisabled}
        isLoading={copying.isPending}
        onPress={() => copying.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  buttons: { gap: 10, marginTop: spacing.xs },
  reset: { alignSelf: 'center', marginVertical: -spacing.xs },
});
