import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AudioGuide } from '../../stores/speech.store';
import { AiConsentSheet } from '../AiConsentSheet';
import { NoticeBanner } from '../NoticeBanner';
import { RetryBanner } from '../RetryBanner';
import { SkeletonGroup } from '../Skeleton';
import { GuideSkeleton } from './GuideSkeleton';
import { GuideText } from './GuideText';
import { ListenControl } from './ListenControl';

interface GuideProps {
  /** The id of the place or destination. */
  subjectId: string;
  storedGuide: AudioGuide | null;
  /** Resolves to `storedGuide` when the model cannot write or translate the text. */
  generateGuide: () => Promise<AudioGuide | null>;
}

/** Listen and its text. A text that is missing in the app's language is generated, with consent. */
export function Guide({ subjectId, storedGuide, generateGuide }: GuideProps) {
  const { t, i18n } = useTranslation('place', { keyPrefix: 'description' });
  const { hasAiConsent } = useCurrentUser();
  const { runWithConsent, consentSheetProps } = useAiConsent();
  const isOnline = useIsOnline();
  const generation = useQuery({
    queryKey: ['generatedGuide', subjectId, i18n.language],
    queryFn: generateGuide,
    enabled: isOnline && hasAiConsent && storedGuide?.language !== i18n.language,
    staleTime: 'static',
    retry: false,
  });
  const guide = generation.data ?? storedGuide;
  const task = guide ? 'translate' : 'write';

  function startGeneration() {
    runWithConsent(() => void generation.refetch({ cancelRefetch: false }));
  }

  function renderGenerationStatus() {
    if (generation.isFetching)
      return <NoticeBanner icon="sparkles" message={t(`${task}.pending`)} />;
    if (generation.isError)
      return <RetryBanner error={generation.error} onRetry={startGeneration} />;
    if (generation.isSuccess) return <NoticeBanner message={t(`${task}.unavailable`)} />;

    const action = { label: t(`${task}.action`), onPress: startGeneration };
    return <NoticeBanner icon="sparkles" message={t(`${task}.offer`)} action={action} />;
  }

  return (
    <>
      {isOnline && guide?.language !== i18n.language && renderGenerationStatus()}
      {!guide && generation.isFetching && (
        <SkeletonGroup>
          <GuideSkeleton />
        </SkeletonGroup>
      )}
      {guide && <ListenControl {...guide} />}
      {guide && <GuideText text={guide.text} />}
      <AiConsentSheet {...consentSheetProps} />
    </>
  );
}
