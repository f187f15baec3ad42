import type { Place } from '@wayfinch/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PlaceTile } from '../../components/PlaceTile';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { applyOpacity, colors, spacing } from '../../config/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { GuideCard } from '../../services/proximity/guideCard';
import { playLightHaptic } from '../../utils/haptics';
import { CardButtons } from './CardButtons';
import { CARD_PICTURE_SIZE, FloatingCard } from './FloatingCard';
import { NextStopLink } from './NextStopLink';
import { useTripDay } from './useTripDay';
import { VisitTags } from './VisitTags';

interface GuideCardViewProps {
  card: GuideCard;
  onOpenPlace: (place: Place) => void;
}

export function GuideCardView({ card, onOpenPlace }: GuideCardViewProps) {
  const { t } = useTranslation('trip', { keyPrefix: 'guide' });
  const { proximityStore, speechStore } = useRuntime();
  const { dismissCard } = proximityStore.getState();
  const waitingCount = useStore(proximityStore, (state) => state.cards.length - 1);
  const tripDay = useTripDay();
  const nextStop = tripDay?.remainingStops[0];
  const { place, audioGuide } = card;
  const title = t('title', { name: place.name });

  function closeCard() {
    const { playback, stopPlayback } = speechStore.getState();
    if (playback?.text === audioGuide?.text) stopPlayback();
    dismissCard(card.id);
  }

  // Playback continues, because Place detail has a control for the same guide.
  function openDetails() {
    onOpenPlace(place);
    dismissCard(card.id);
  }

  useHardwareBack(closeCard);
  useEffect(() => {
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      {waitingCount > 0 && (
        <Tag
          size="large"
          tone="cardPrimary"
          icon="albums"
          label={t('waiting', { count: waitingCount })}
          style={styles.waitingTag}
        />
      )}
      <FloatingCard
        label={title}
        picture={<PlaceTile place={place} size={CARD_PICTURE_SIZE} />}
        overline={t('overline')}
        title={place.name}
        closeButton={
          <IconButton icon="close" label={t('close')} variant="cardGhost" onPress={closeCard} />
        }
        footer={nextStop && <NextStopLink plan={tripDay.plan} stop={nextStop} />}
      >
        <VisitTags card={card} />
        <GuideSummary card={card} />
        <CardButtons
          audioGuide={audioGuide}
          listenVariant="cardPrimary"
          action={{ label: t('details'), variant: 'cardSecondary', onPress: openDetails }}
        />
      </FloatingCard>
    </>
  );
}

function GuideSummary({ card: { textStatus, summary } }: { card: GuideCard }) {
  const { t } = useTranslation('trip');
  if (textStatus === 'loading') {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton height={14} style={styles.skeletonLine} />
        <Skeleton width="70%" height={14} style={styles.skeletonLine} />
      </SkeletonGroup>
    );
  }

  const text = textStatus === 'failed' ? t('guide.textFailed') : summary;
  if (!text) return null;
  return (
    <AppText color={applyOpacity(colors.cardText, 0.85)} numberOfLines={3}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps the tag above the shadow of the card.
  waitingTag: { zIndex: 1, alignSelf: 'center', marginBottom: spacing.sm },
  skeleton: { gap: spacing.sm, paddingVertical: spacing.xs },
  skeletonLine: { backgroundColor: colors.cardBorder },
});
