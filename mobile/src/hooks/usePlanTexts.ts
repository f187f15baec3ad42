import { MAX_PLAN_TITLE_LENGTH, planTitleSchema, type PlanSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

export function usePlanTexts() {
  const { t } = useTranslation('plans');
  const { formatDateRange } = useFormatters();

  /** "21–22 May · 11 stops", or "2 days · 11 stops" without dates. */
  function formatPlanSummary({ startDate, endDate, dayCount, stopCount }: PlanSummary): string {
    const period = startDate
      ? formatDateRange(startDate, endDate)
      : t('dayCount', { count: dayCount });
    return `${period} · ${t('stopCount', { count: stopCount })}`;
  }

  function formatDayName(dayNumber: number | null): string {
    return dayNumber === null ? t('ideas') : t('dayName', { dayNumber });
  }

  /** Returns the message for an invalid `title`, or null. */
  function validateTitle(title: string): string | null {
    const issue = planTitleSchema.safeParse(title).error?.issues[0];
    if (!issue) return null;
    if (issue.code === 'too_big')
      return t('form.titleTooLong', { maxLength: MAX_PLAN_TITLE_LENGTH });
    return t('form.titleRequired');
  }

  return { formatPlanSummary, formatDayName, validateTitle };
}
