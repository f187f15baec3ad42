import { useMutation } from '@tanstack/react-query';
import { MAX_POST_PHOTO_COUNT, MAX_POST_PHOTO_EDGE_PX } from '@wayfinch/common';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { LocalImage } from '../../../adapters/imagePicker';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ScalePressable } from '../../../components/ScalePressable';
import { colors, radii, spacing } from '../../../config/theme';
import { useShowErrorToast } from '../../../hooks/useShowErrorToast';
import { useShowToast } from '../../../hooks/useShowToast';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SelectionField } from './SelectionField';
import { usePostDraft } from './usePostDraft';

export function PhotoField() {
  const { t } = useTranslation('community', { keyPrefix: 'photos' });
  const { imagePicker } = useRuntime().adapters;
  const showToast = useShowToast();
  const { draft, updateDraft } = usePostDraft();
  const { photos } = draft;
  const maxCount = MAX_POST_PHOTO_COUNT - photos.length;

  const pick = useMutation({
    mutationFn: () => imagePicker.pickImages({ maxCount, maxEdgePx: MAX_POST_PHOTO_EDGE_PX }),
    onSuccess: (images) => updateDraft({ photos: [...photos, ...images] }),
    onError: useShowErrorToast(),
  });

  function removePhoto(removedPhoto: LocalImage) {
    updateDraft({ photos: photos.filter((photo) => photo !== removedPhoto) });
  }

  /** The system can evict the file of a stored draft from the cache directory. */
  function removeMissingPhoto(photo: LocalImage) {
    removePhoto(photo);
    showToast({ tone: 'error', message: t('missing') });
  }

  return (
    <SelectionField label={t('field', { limit: MAX_POST_PHOTO_COUNT })}>
      <View style={styles.row}>
        {photos.map((photo, index) => (
          <View key={photo.uri} style={styles.tile}>
            <Image
              aria-hidden
              source={photo.uri}
              onError={() => removeMissingPhoto(photo)}
              style={StyleSheet.absoluteFill}
            />
            <IconButton
              icon="close"
              label={t('remove', { number: index + 1 })}
              variant="scrim"
              size={28}
              onPress={() => removePhoto(photo)}
              style={styles.removeButton}
            />
          </View>
        ))}
        {maxCount > 0 && (
          <ScalePressable
            aria-label={t('add')}
            isDisabled={pick.isPending}
            onPress={() => pick.mutate()}
            style={[styles.tile, styles.addTile]}
          >
            {pick.isPending ? (
              <ActivityIndicator color={colors.link} />
            ) : (
              <Icon name="images-outline" size={24} color={colors.link} />
            )}
            <AppText variant="captionStrong" color={colors.link} align="center">
              {t('add')}
            </AppText>
          </ScalePressable>
        )}
      </View>
      <AppText variant="caption" color={colors.textMuted}>
        {t('hint')}
      </AppText>
    </SelectionField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    width: '31.5%',
    aspectRatio: 1,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
  removeButton: { alignSelf: 'flex-end' },
});
