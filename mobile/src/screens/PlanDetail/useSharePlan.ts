import {
  computePlanDay,
  computePlanDays,
  formatLocalTime,
  summarizePlan,
  type Plan,
  type PlanDay,
  type ScheduleStep,
  type Stop,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlanTexts } from '../../hooks/usePlanTexts';

function formatStepLine({ stop, startMinute }: ScheduleStep<Stop>): string {
  const prefix = stop.dayNumber === null ? '•' : formatLocalTime(startMinute);
  return `${prefix} ${stop.place.name}`;
}

/** The text omits the notes and the accommodation, which can hold booking codes and an address. */
export function useSharePlan(): (plan: Plan) => void {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const { formatDayName, formatPlanSummary } = usePlanTexts();
  const { shareText } = useExternalApps();

  function formatDayParagraph({ dayNumber, date, schedule }: PlanDay): string {
    const dayName = formatDayName(dayNumber);
    const heading = date ? `${dayName} · ${formatDate(date, 'weekdayDayMonth')}` : dayName;
    return [heading, ...schedule.steps.map(formatStepLine)].join('\n');
  }

  return (plan) => {
    const days = [...computePlanDays(plan), computePlanDay(plan, null)];
    const paragraphs = [
      `${plan.title}\n${formatPlanSummary(summarizePlan(plan))}`,
      ...days.filter((day) => day.stops.length > 0).map(formatDayParagraph),
      t('menu.shareSignature'),
    ];
    shareText({ title: plan.title, message: paragraphs.join('\n\n') });
  };
}
