import {
  MIN_PRESELECTED_CONFIDENCE,
  type ImportCandidate,
  type ImportJob,
  type Place,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { PlaceRow } from '../../../components/PlaceRow';
import { UnresolvedPlaceRow } from '../../../components/places/UnresolvedPlaceRow';
import { Tag } from '../../../components/Tag';
import { spacing } from '../../../config/theme';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { CandidateMenu } from './CandidateMenu';
import { useCandidateEdits } from './useCandidateEdits';

interface CandidateRowProps {
  job: ImportJob;
  candidate: ImportCandidate;
  isSelected: boolean;
  isHighlighted: boolean;
  onSelectedChange: (isSelected: boolean) => void;
}

export function CandidateRow({
  job,
  candidate,
  isSelected,
  isHighlighted,
  onSelectedChange,
}: CandidateRowProps) {
  const { t } = useTranslation('import');
  const openPlace = useOpenPlace();
  const { setCandidatePlace } = useCandidateEdits(job.id);
  const { id, name, confidence, place } = candidate;
  const menu = <CandidateMenu jobId={job.id} candidate={candidate} />;

  if (!place) {
    return (
      <UnresolvedPlaceRow
        name={name}
        searchCenter={job.area}
        trailing={menu}
        onResolve={(pickedPlace) => setCandidatePlace(id, pickedPlace)}
      />
    );
  }

  return (
    <PlaceRow
      place={place}
      title={name}
      isHighlighted={isHighlighted}
      onPress={() => openPlace(place)}
      trailing={
        <>
          {menu}
          <Checkbox
            label={t('results.select', { name })}
            isChecked={isSelected}
            onChange={onSelectedChange}
          />
        </>
      }
    >
      <View style={styles.tags}>
        <MatchTag place={place} confidence={confidence} />
        {place.origin === 'approximate' && (
          <Tag tone="cardNeutral" label={t('results.approximate')} />
        )}
        {place.city !== null && !job.area && <Tag tone="cardNeutral" label={place.city} />}
      </View>
    </PlaceRow>
  );
}

function MatchTag({ place, confidence }: { place: Place; confidence: number }) {
  const { t } = useTranslation('import');
  if (place.origin === 'custom') return <Tag tone="cardPrimary" label={t('results.ownPin')} />;

  return (
    <Tag
      tone={confidence >= MIN_PRESELECTED_CONFIDENCE ? 'cardSuccess' : 'cardWarning'}
      label={t('results.match', { percent: Math.round(confidence * 100) })}
    />
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
