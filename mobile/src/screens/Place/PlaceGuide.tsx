import { useQuery } from '@tanstack/react-query';
import type { PlaceDetail } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { AiConsentSheet } from '../../components/AiConsentSheet';
import { AppText } from '../../components/AppText';
import { NoticeBanner } from '../../components/NoticeBanner';
import { GuideSkeleton } from '../../components/places/CoverScreenPlaceholder';
import { GuideText } from '../../components/places/GuideText';
import { ListenControl } from '../../components/places/ListenControl';
import { RetryBanner } from '../../components/RetryBanner';
import { SkeletonGroup } from '../../components/Skeleton';
import { colors } from '../../config/theme';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../runtime/RuntimeContext';
import { generatePlaceDescription } from '../../services/place.api';

/** Listen and the description. One that is missing in the app's language is generated, with consent. */
export function PlaceGuide({ detail }: { detail: PlaceDetail }) {
  const { t, i18n } = useTranslation('place', { keyPrefix: 'description' });
  const { apiClient } = useRuntime();
  const { hasAiConsent } = useCurrentUser();
  const { runWithConsent, consentSheetProps } = useAiConsent();
  const canGenerate = useIsOnline() && detail.descriptionLang !== i18n.language;
  const generation = useQuery({
    queryKey: ['placeDescription', detail.id, i18n.language],
    queryFn: () => generatePlaceDescription(apiClient, detail.id),
    enabled: canGenerate && hasAiConsent,
    staleTime: 'static',
    retry: false,
  });
  const { description, descriptionLang, reason } = generation.data ?? detail;
  const task = description === null ? 'write' : 'translate';
  const startGeneration = () => runWithConsent(() => void generation.refetch());

  function renderGenerationStatus() {
    if (!canGenerate || generation.data) return null;
    if (generation.isFetching)
      return <NoticeBanner icon="sparkles" message={t(`${task}.pending`)} />;
    if (generation.error) return <RetryBanner error={generation.error} onRetry={startGeneration} />;

    const action = { label: t(`${task}.action`), onPress: startGeneration };
    return <NoticeBanner icon="sparkles" message={t(`${task}.offer`)} action={action} />;
  }

  return (
    <>
      {description === null && reason !== null && (
        <AppText color={colors.textSecondary}>{reason}</AppText>
      )}
      {renderGenerationStatus()}
      {description === null && generation.isFetching && (
        <SkeletonGroup>
          <GuideSkeleton />
        </SkeletonGroup>
      )}
      {description !== null && descriptionLang !== null && (
        <>
          <ListenControl text={description} language={descriptionLang} />
          <GuideText text={description} />
        </>
      )}
      <AiConsentSheet {...consentSheetProps} />
    </>
  );
}
