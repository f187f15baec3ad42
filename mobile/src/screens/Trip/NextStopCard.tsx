import { MAX_PLAN_DAY_COUNT, type Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { travelModeIcons } from '../../components/LegRow';
import { useOpenStatusLabel } from '../../components/places/useOpenStatusLabel';
import { PlaceTile } from '../../components/PlaceTile';
import { ScalePressable } from '../../components/ScalePressable';
import { Tag } from '../../components/Tag';
import { colors, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { usePlaceDetail } from '../../hooks/usePlaceDetail';
import type { TripDay } from '../../services/activeTrip';
import { toAudioGuide } from '../../utils/toAudioGuide';
import { CardButtons } from './CardButtons';
import { CARD_PICTURE_SIZE, FloatingCard } from './FloatingCard';
import { useStopActions } from './useStopActions';
import { useStopLeg } from './useStopLeg';

const openStatusTones = {
  open: 'cardSuccess',
  opensLater: 'cardWarning',
  closed: 'cardError',
  unknown: 'cardNeutral',
} as const;

interface NextStopCardProps {
  tripDay: TripDay;
  stop: Stop;
}

export function NextStopCard({ tripDay, stop }: NextStopCardProps) {
  const { t } = useTranslation('trip');
  const { formatDistance, formatSeconds } = useFormatters();
  const openPlace = useOpenPlace();
  const { place } = stop;
  const { data: detail } = usePlaceDetail(place.id, place.origin);
  const { travelMode, leg, openDirections } = useStopLeg(tripDay.plan, stop);
  const openStatus = useOpenStatusLabel(place);
  const note = stop.note ?? stop.localTip ?? detail?.localTip;

  return (
    <FloatingCard
      label={t('stop.next')}
      overline={leg ? `${t('stop.next')} · ${formatDistance(leg.distanceM)}` : t('stop.next')}
      title={place.name}
      picture={
        <ScalePressable aria-label={t('guide.details')} onPress={() => openPlace(place)}>
          <PlaceTile place={place} size={CARD_PICTURE_SIZE} />
        </ScalePressable>
      }
      footer={<StopActions tripDay={tripDay} stop={stop} />}
    >
      <View style={styles.tags}>
        {leg && (
          <Tag
            size="large"
            tone="cardPrimary"
            icon={travelModeIcons[travelMode]}
            label={t('stop.duration', { duration: formatSeconds(leg.durationS) })}
          />
        )}
        <Tag size="large" tone={openStatusTones[openStatus.tone]} label={openStatus.text} />
      </View>
      {note ? (
        <AppText variant="caption" color={colors.cardTextMuted} numberOfLines={3}>
          {note}
        </AppText>
      ) : null}
      <CardButtons
        audioGuide={detail ? toAudioGuide(detail) : null}
        listenVariant="cardSecondary"
        action={{ label: t('stop.directions'), icon: 'navigate', onPress: openDirections }}
      />
    </FloatingCard>
  );
}

function StopActions({ tripDay, stop }: NextStopCardProps) {
  const { t } = useTranslation(['trip', 'common']);
  const { markDone, skipStop, moveToTomorrow } = useStopActions(tripDay, stop);
  const appearance = { variant: 'cardGhost', size: 'small' } as const;

  return (
    <View style={styles.actions}>
      <Button
        {...appearance}
        label={t('common:done')}
        icon="checkmark-circle"
        iconColor={colors.cardSuccess}
        hasHaptics
        onPress={markDone}
      />
      <Button {...appearance} label={t('stop.skip')} icon="play-skip-forward" onPress={skipStop} />
      {tripDay.dayNumber < MAX_PLAN_DAY_COUNT && (
        <Button
          {...appearance}
          label={t('stop.tomorrow')}
          aria-label={t('stop.moveToTomorrow')}
          icon="calendar"
          onPress={moveToTomorrow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginHorizontal: -spacing.lg,
  },
});
