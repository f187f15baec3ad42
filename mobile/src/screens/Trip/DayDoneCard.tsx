import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { colors } from '../../config/theme';
import type { TripDay } from '../../services/activeTrip';
import { CARD_PICTURE_SIZE, FloatingCard } from './FloatingCard';

interface DayDoneCardProps {
  tripDay: TripDay;
  onShowSummary: () => void;
}

export function DayDoneCard({ tripDay, onShowSummary }: DayDoneCardProps) {
  const { t } = useTranslation('trip', { keyPrefix: 'dayDone' });
  const { plan, dayNumber, stops } = tripDay;
  const laterStop = plan.stops.find((stop) => (stop.dayNumber ?? 0) > dayNumber);
  const title = t(stops.length > 0 ? 'title' : 'emptyTitle');

  return (
    <FloatingCard
      label={title}
      overline={plan.title}
      title={title}
      picture={
        <Illustration
          name={stops.length > 0 ? 'partyPopper' : 'compass'}
          size={CARD_PICTURE_SIZE}
        />
      }
    >
      <AppText color={colors.cardTextMuted}>
        {laterStop ? t('continues', { dayNumber: laterStop.dayNumber }) : t('lastDay')}
      </AppText>
      <Button label={t('summary')} onPress={onShowSummary} />
    </FloatingCard>
  );
}
