import { MAX_PLAN_DAY_COUNT, type CalendarDate } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { FieldError } from '../FieldError';
import { TextLink } from '../TextLink';
import { countRangeDays, createDateRange, findDateRangeIssue, type DateRange } from './dateRange';
import { PickerField } from './PickerField';

interface DateRangeFieldProps {
  value: DateRange | null;
  /** The length of the range that choosing the first start date creates. */
  defaultDayCount?: number;
  /** Also receives an invalid range, which the field explains. Check `findDateRangeIssue`. */
  onChange: (value: DateRange | null) => void;
}

export function DateRangeField({ value, defaultDayCount = 1, onChange }: DateRangeFieldProps) {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const today = useToday();
  const issue = findDateRangeIssue(value);

  function formatFieldDate(date: CalendarDate): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear');
  }

  /** A valid range moves as a whole. An invalid one keeps `endDate`, so either date can fix it. */
  function changeStartDate(startDate: CalendarDate) {
    if (value && issue) onChange({ ...value, startDate });
    else onChange(createDateRange(startDate, value ? countRangeDays(value) : defaultDayCount));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PickerField
          mode="date"
          label={t('fields.startDate')}
          text={value && formatFieldDate(value.startDate)}
          placeholder={t('fields.addDate')}
          initialValue={value?.startDate ?? today}
          onChange={changeStartDate}
          style={styles.field}
        />
        {value && (
          <PickerField
            mode="date"
            label={t('fields.endDate')}
            text={formatFieldDate(value.endDate)}
            placeholder={t('fields.addDate')}
            initialValue={value.endDate}
            isInvalid={issue !== null}
            onChange={(endDate) => onChange({ ...value, endDate })}
            style={styles.field}
          />
        )}
      </View>
      {issue && <FieldError message={t(`fields.${issue}`, { maxDayCount: MAX_PLAN_DAY_COUNT })} />}
      {value && (
        <TextLink
          label={t('fields.clearDates')}
          onPress={() => onChange(null)}
          style={styles.clearLink}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  clearLink: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
