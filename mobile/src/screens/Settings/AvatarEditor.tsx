import { useMutation } from '@tanstack/react-query';
import { AVATAR_EDGE_PX } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { deleteAvatar, uploadAvatar } from '../../services/account.api';
import { useRefreshUser } from './useRefreshUser';

const PICKER_OPTIONS = { maxCount: 1, maxEdgePx: AVATAR_EDGE_PX, isSquare: true };

/** Saves each change at once, apart from the profile form. */
export function AvatarEditor() {
  const { t } = useTranslation('settings', { keyPrefix: 'avatar' });
  const runtime = useRuntime();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const refreshUser = useRefreshUser();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function pickAvatar(): Promise<void> {
    const [image] = await runtime.adapters.imagePicker.pickImages(PICKER_OPTIONS);
    if (!image) return;
    await uploadAvatar(runtime, image);
    await refreshUser();
    showToast({ message: t('saved'), tone: 'success' });
  }

  async function removeAvatar(): Promise<void> {
    await deleteAvatar(runtime.apiClient);
    await refreshUser();
    showToast({ message: t('removed'), tone: 'success' });
  }

  const upload = useMutation({ mutationFn: pickAvatar, onError: showErrorToast });
  const removal = useMutation({ mutationFn: removeAvatar, onError: showErrorToast });
  const isPending = upload.isPending || removal.isPending;
  const label = t(user.avatarUrl ? 'change' : 'add');

  return (
    <>
      <ScalePressable
        aria-label={label}
        aria-busy={isPending}
        isDisabled={!isOnline || isPending}
        onPress={() => (user.avatarUrl ? setIsMenuOpen(true) : upload.mutate())}
        style={styles.button}
      >
        <View style={styles.ring}>
          <Avatar user={user} size={104} />
          <View style={styles.badge}>
            {isPending ? (
              <ActivityIndicator aria-hidden color={colors.text} />
            ) : (
              <Icon name="camera" size={17} color={colors.text} />
            )}
          </View>
        </View>
        <AppText variant="label" color={colors.link}>
          {label}
        </AppText>
      </ScalePressable>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('title')}
        actions={[
          { label: t('choose'), icon: 'images', onPress: () => upload.mutate() },
          {
            label: t('remove'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => removal.mutate(),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.md },
  ring: { padding: 3, borderWidth: 2, borderRadius: radii.round, borderColor: colors.primary },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
});
