import { MAX_PLAN_DAY_COUNT } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import {
  countRangeDays,
  createDateRange,
  findDateRangeIssue,
  type DateRange,
} from '../dateTime/dateRange';
import { DateRangeField } from '../dateTime/DateRangeField';
import { ListRow } from '../ListRow';
import { Stepper } from '../Stepper';

export interface PlanPeriod {
  /** May be invalid while it is edited. */
  dateRange: DateRange | null;
  dayCount: number;
}

interface PlanPeriodFieldsProps {
  value: PlanPeriod;
  onChange: (value: PlanPeriod) => void;
}

/** The optional dates and the number of days. Changing either updates the other. */
export function PlanPeriodFields({ value, onChange }: PlanPeriodFieldsProps) {
  const { t } = useTranslation('plans');

  function changeDateRange(dateRange: DateRange | null) {
    const hasValidRange = dateRange && !findDateRangeIssue(dateRange);
    onChange({ dateRange, dayCount: hasValidRange ? countRangeDays(dateRange) : value.dayCount });
  }

  function changeDayCount(dayCount: number) {
    const dateRange = value.dateRange && createDateRange(value.dateRange.startDate, dayCount);
    onChange({ dateRange, dayCount });
  }

  return (
    <>
      <DateRangeField
        value={value.dateRange}
        defaultDayCount={value.dayCount}
        onChange={changeDateRange}
      />
      <ListRow
        title={t('form.length')}
        trailing={
          <Stepper
            label={t('form.length')}
            value={value.dayCount}
            min={1}
            max={MAX_PLAN_DAY_COUNT}
            formatValue={(count) => t('dayCount', { count })}
            onChange={changeDayCount}
          />
        }
      />
    </>
  );
}
