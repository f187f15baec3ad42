import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Icon } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchReportedImage } from '../../services/moderation.api';

interface ReportedPhotoProps {
  caseId: string;
  imageId: string;
  label: string;
}

/** Loads through the moderator's session, because the public URL of a hidden image answers 404. */
export function ReportedPhoto({ caseId, imageId, label }: ReportedPhotoProps) {
  const { apiClient } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: ['reportedImage', caseId, imageId],
    queryFn: () => fetchReportedImage(apiClient, caseId, imageId),
    staleTime: 'static',
  });
  const imageProps = { source: data?.dataUrl, cachePolicy: 'none' } as const;

  return (
    <>
      <ScalePressable aria-label={label} onPress={() => setIsOpen(true)} style={styles.thumbnail}>
        <Icon name={error ? 'alert-circle' : 'image'} size={24} color={colors.cardTextMuted} />
        <Image aria-hidden {...imageProps} style={StyleSheet.absoluteFill} />
      </ScalePressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        {error ? (
          <ErrorState error={error} isCompact onRetry={refetch} />
        ) : (
          <Image
            {...imageProps}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            style={styles.fullImage}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '31%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.md,
    backgroundColor: colors.cardRaised,
  },
  fullImage: { width: '100%', aspectRatio: 1 },
});
