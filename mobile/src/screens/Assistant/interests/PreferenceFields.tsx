import {
  interestSchema,
  MAX_ITINERARY_DAY_COUNT,
  paceSchema,
  type Destination,
  type Interest,
  type TripPreferences,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { PickerField } from '../../../components/dateTime/PickerField';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import type { IllustrationName } from '../../../config/illustrations';
import { colors, radii, spacing } from '../../../config/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { DestinationField } from './DestinationField';

interface PreferenceFieldsProps {
  destinations: Destination[];
  values: TripPreferences;
  onChange: (changes: Partial<TripPreferences>) => void;
}

const ILLUSTRATION_BY_INTEREST: Record<Interest, IllustrationName> = {
  museums: 'museum',
  art: 'artMuseum',
  history: 'castle',
  architecture: 'skyscraper',
  religion: 'shrine',
  nature: 'park',
  views: 'viewpoint',
  food: 'pizza',
  shopping: 'shoppingStreet',
  nightlife: 'wineBar',
  science: 'scienceMuseum',
  music: 'musicMuseum',
  beaches: 'beach',
  hiking: 'trail',
};

export function PreferenceFields({ destinations, values, onChange }: PreferenceFieldsProps) {
  const { t } = useTranslation('assistant');
  const { destinationId, interests, pace } = values;

  function toggleInterest(interest: Interest) {
    const otherInterests = interests.filter((other) => other !== interest);
    onChange({
      interests: interests.includes(interest) ? otherInterests : [...interests, interest],
    });
  }

  return (
    <>
      <SectionHeader title={t('interestsForm.destination')} />
      <DestinationField
        destinations={destinations}
        selectedId={destinationId}
        onChange={(id) => onChange({ destinationId: id })}
      />

      <SectionHeader title={t('interestsForm.dates')} style={styles.section} />
      <DateFields values={values} onChange={onChange} />

      <SectionHeader title={t('interestsForm.interests')} style={styles.section} />
      <ChipRow isWrapping>
        {interestSchema.options.map((interest) => (
          <Chip
            key={interest}
            role="checkbox"
            label={t(`interestsForm.interestNames.${interest}`)}
            illustration={ILLUSTRATION_BY_INTEREST[interest]}
            isSelected={interests.includes(interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
      </ChipRow>

      <SectionHeader title={t('interestsForm.pace')} style={styles.section} />
      <SegmentedControl
        label={t('interestsForm.pace')}
        options={paceSchema.options.map((value) => ({
          value,
          label: t(`interestsForm.paces.${value}`),
        }))}
        value={pace}
        onChange={(value) => onChange({ pace: value })}
      />
      <AppText variant="caption" color={colors.textMuted} align="center" style={styles.section}>
        {t(`interestsForm.paceHints.${pace}`)}
      </AppText>
    </>
  );
}

function DateFields({ values, onChange }: Omit<PreferenceFieldsProps, 'destinations'>) {
  const { t } = useTranslation('assistant');
  const { formatDate } = useFormatters();
  const today = useToday();
  const { startDate, dayCount } = values;
  const clearAction = {
    label: t('interestsForm.clearStartDate'),
    onPress: () => onChange({ startDate: null }),
  };

  return (
    <>
      <PickerField
        mode="date"
        label={t('interestsForm.startDate')}
        text={startDate ? formatDate(startDate, 'dayMonthYear') : null}
        placeholder={t('interestsForm.noStartDate')}
        initialValue={startDate ?? today}
        clearAction={startDate ? clearAction : undefined}
        onChange={(date) => onChange({ startDate: date })}
        style={styles.dateField}
      />
      <ListGroup>
        <ListRow
          title={t('interestsForm.length')}
          trailing={
            <Stepper
              label={t('interestsForm.length')}
              value={dayCount}
              min={1}
              max={MAX_ITINERARY_DAY_COUNT}
              formatValue={(count) => t('dayCount', { count })}
              onChange={(count) => onChange({ dayCount: count })}
            />
          }
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  dateField: {
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
