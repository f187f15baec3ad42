import { useQuery } from '@tanstack/react-query';
import type { DestinationDetail } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { Cover, getCoverGradient } from '../../components/Cover';
import { CoverScreen } from '../../components/places/CoverScreen';
import { CoverScreenPlaceholder } from '../../components/places/CoverScreenPlaceholder';
import { Guide } from '../../components/places/Guide';
import { PlaceSummaryList } from '../../components/places/PlaceSummaryList';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  fetchDestinationDetail,
  translateDestinationHistory,
} from '../../services/destination.api';
import type { AudioGuide } from '../../stores/speech.store';
import { PracticalFacts } from './PracticalFacts';
import { StayAreas } from './StayAreas';

function toAudioGuide({ history, historyLang }: DestinationDetail): AudioGuide {
  return { text: history, language: historyLang };
}

export function DestinationScreen({ navigation, route }: RootScreenProps<'Destination'>) {
  const { destinationId } = route.params;
  const { t } = useTranslation(['place', 'explore']);
  const { apiClient } = useRuntime();
  const { formatCityName, formatCountryName } = useFormatters();
  const openPlace = useOpenPlace();
  const {
    data: destination,
    error,
    refetch,
  } = useQuery({
    queryKey: ['destinationDetail', destinationId],
    queryFn: () => fetchDestinationDetail(apiClient, destinationId),
  });
  if (!destination) return <CoverScreenPlaceholder error={error} onRetry={refetch} />;

  const { name, coverTypes } = destination;
  const openMap = () => navigation.popTo('Tabs', { screen: 'Explore', params: { destinationId } });
  const planTrip = () =>
    navigation.push('Assistant', { draftText: t('explore:tripDraft', { name }) });

  const footer = (
    <BottomActionBar>
      <Button
        label={t('destination.explore')}
        icon="map-outline"
        variant="secondary"
        onPress={openMap}
      />
      <Button label={t('destination.planTrip')} icon="sparkles" onPress={planTrip} />
    </BottomActionBar>
  );

  return (
    <CoverScreen
      overline={formatCountryName(destination.countryCode)}
      title={formatCityName(name)}
      subtitle={destination.tagline}
      renderCover={(height) => (
        <Cover
          gradient={getCoverGradient(destinationId)}
          illustrations={coverTypes}
          height={height}
        />
      )}
      footer={footer}
    >
      <Guide
        subjectId={destinationId}
        storedGuide={toAudioGuide(destination)}
        generateGuide={async () =>
          toAudioGuide(await translateDestinationHistory(apiClient, destinationId))
        }
      />
      <View>
        <SectionHeader
          title={t('destination.topPlaces')}
          trailing={<TextLink label={t('destination.seeAll')} onPress={openMap} />}
        />
        <PlaceSummaryList
          places={destination.topPlaces}
          origin={null}
          showsDistrict
          onSelect={openPlace}
        />
      </View>
      <PracticalFacts facts={destination.facts} />
      <StayAreas stayAreas={destination.stayAreas} />
    </CoverScreen>
  );
}
