import {
  MAX_IMPORT_CANDIDATE_COUNT,
  MIN_PRESELECTED_CONFIDENCE,
  type ImportCandidate,
  type ImportJob,
  type Place,
} from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { PlacesMap } from '../../../components/map/PlacesMap';
import { StaggeredFadeIn } from '../../../components/StaggeredFadeIn';
import { spacing } from '../../../config/theme';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { ImportLayout } from '../ImportLayout';
import { SourceCard } from '../SourceCard';
import { AddPlaceButton } from './AddPlaceButton';
import { CandidateRow } from './CandidateRow';
import { ImportSaveBar } from './ImportSaveBar';
import { UnreadPostNotice } from './UnreadPostNotice';

function listPlaces(candidates: ImportCandidate[]): Place[] {
  return candidates.flatMap(({ place }) => place ?? []);
}

export function ImportResults({ job }: { job: ImportJob }) {
  const { t } = useTranslation('import');
  const openPlace = useOpenPlace();
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});
  const [highlightedPlaceId, setHighlightedPlaceId] = useState<string | null>(null);
  const { results } = job;
  const places = listPlaces(results);

  function isSelected({ id, confidence }: ImportCandidate): boolean {
    return selectionOverrides[id] ?? confidence >= MIN_PRESELECTED_CONFIDENCE;
  }

  function handlePinPress(place: Place) {
    if (place.id === highlightedPlaceId) openPlace(place);
    else setHighlightedPlaceId(place.id);
  }

  return (
    <ImportLayout
      footer={
        <BottomActionBar direction="column">
          <ImportSaveBar
            selectedPlaces={listPlaces(results.filter(isSelected))}
            cityName={job.area?.name}
          />
        </BottomActionBar>
      }
    >
      <SourceCard job={job} />
      {job.error && <UnreadPostNotice errorCode={job.error} />}
      {places.length > 0 && (
        <PlacesMap
          label={t('results.mapLabel')}
          places={places}
          highlightedPlaceId={highlightedPlaceId}
          onPressPin={handlePinPress}
        />
      )}
      <AppText role="heading" variant="subheading" style={styles.heading}>
        {t('results.found', { count: results.length })}
      </AppText>
      <View style={styles.list}>
        {results.map((candidate, index) => (
          <StaggeredFadeIn key={candidate.id} index={index}>
            <CandidateRow
              job={job}
              candidate={candidate}
              isSelected={isSelected(candidate)}
              isHighlighted={candidate.placeId === highlightedPlaceId}
              onSelectedChange={(isChecked) =>
                setSelectionOverrides((overrides) => ({ ...overrides, [candidate.id]: isChecked }))
              }
            />
          </StaggeredFadeIn>
        ))}
      </View>
      {results.length < MAX_IMPORT_CANDIDATE_COUNT && (
        <AddPlaceButton job={job} label={t('results.addMissing')} icon="add" variant="ghost" />
      )}
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 2, marginHorizontal: 2 },
  list: { gap: spacing.sm },
});
