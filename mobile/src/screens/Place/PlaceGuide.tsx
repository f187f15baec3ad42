import type { Place, PlaceDetail } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { NoticeBanner } from '../../components/NoticeBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Guide } from '../../components/places/Guide';
import { GuideSkeleton } from '../../components/places/GuideSkeleton';
import { RetryBanner } from '../../components/RetryBanner';
import { SkeletonGroup } from '../../components/Skeleton';
import { colors } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDownloadManager } from '../../hooks/useOfflineStore';
import { useRuntime } from '../../runtime/RuntimeContext';
import { generatePlaceDescription } from '../../services/place.api';
import type { AudioGuide } from '../../stores/speech.store';
import { toAudioGuide } from '../../utils/toAudioGuide';

interface PlaceGuideProps {
  place: Place;
  detail: PlaceDetail | undefined;
  /** Why `detail` failed to load. */
  error: Error | null;
  onRetry: () => unknown;
}

/** The guide to a place, or the reason why there is none. */
export function PlaceGuide({ place: { id, origin }, detail, error, onRetry }: PlaceGuideProps) {
  const { t } = useTranslation('place');
  const { apiClient } = useRuntime();
  const { findPlaceDetail, refreshDownloads } = useDownloadManager();
  const isOnline = useIsOnline();

  async function generateGuide(): Promise<AudioGuide | null> {
    const generatedDetail = await generatePlaceDescription(apiClient, id);
    if (findPlaceDetail(id)) refreshDownloads();
    return toAudioGuide(generatedDetail);
  }

  if (origin !== 'catalog') {
    return (
      <NoticeBanner
        icon="location"
        title={t(`origin.${origin}.title`)}
        message={t(`origin.${origin}.message`)}
      />
    );
  }
  if (!detail && !isOnline) return <OfflineBanner message={t('offline')} style={null} />;
  if (!detail && error) return <RetryBanner error={error} onRetry={onRetry} />;
  if (!detail) {
    return (
      <SkeletonGroup>
        <GuideSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <>
      {detail.description === null && detail.reason !== null && (
        <AppText color={colors.textSecondary}>{detail.reason}</AppText>
      )}
      <Guide subjectId={id} storedGuide={toAudioGuide(detail)} generateGuide={generateGuide} />
    </>
  );
}
