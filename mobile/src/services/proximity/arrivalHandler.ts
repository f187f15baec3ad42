import { hasDeparted, type Arrival, type LocationSample, type VisitResult } from '@wayfinch/common';
import { v4 as createUuid } from 'uuid';
import { listTodayStops } from '../activeTrip';
import { createCardQueue } from './cardQueue';
import { createGuideCard, type GuideCard } from './guideCard';
import type { ProximityContext } from './proximityContext';
import { createVisitQueue, type QueuedVisit } from './visitQueue';

/** Android ends a background task after 15 s, so a slow API must not hold back the notification. */
const CARD_CONTENT_TIMEOUT_MS = 6000;

export interface ArrivalListener {
  onCardsChange: (cards: GuideCard[]) => void;
  /** A new card is first in the queue. Its text and XP have loaded, failed or timed out. */
  onCardReady: (card: GuideCard) => Promise<void>;
  onUnsentCountChange: (unsentVisitCount: number) => void;
  onVisitAccepted: (result: VisitResult) => void;
  /** The API answered a visit that has no card. `result` is null for a refusal. */
  onAnswerWithoutCard: (placeName: string, result: VisitResult | null) => void;
}

async function waitWithTimeout(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([promise, timeout]);
  clearTimeout(timer);
}

/** Turns each arrival into a guide card, a visit and a completed stop. */
export function createArrivalHandler(context: ProximityContext, listener: ArrivalListener) {
  const cardQueue = createCardQueue(context, listener.onCardsChange);
  const visitQueue = createVisitQueue(context, {
    onChange: (visits) => listener.onUnsentCountChange(visits.length),
    onAnswered: handleVisitAnswer,
    onDelayed: (visits) => {
      for (const { request } of visits)
        cardQueue.updateCard(request.id, { visitStatus: 'delayed' });
    },
  });

  function handleVisitAnswer({ request, placeName }: QueuedVisit, result: VisitResult | null) {
    cardQueue.updateCard(request.id, {
      visitStatus: result ? 'accepted' : 'refused',
      firstVisitXp: result?.firstVisitXp ?? 0,
      newCountryXp: result?.newCountryXp ?? 0,
    });
    if (result) listener.onVisitAccepted(result);
    const hasCard = cardQueue.listCards().some(({ id }) => id === request.id);
    const isReported = context.areAlertsOn() || (result !== null && result.xpAwarded > 0);
    if (!hasCard && isReported) listener.onAnswerWithoutCard(placeName, result);
  }

  function completeTodayStops(placeId: string): void {
    for (const plan of context.listLoadedPlans()) {
      const todayStops = listTodayStops(plan, context.getTripDay(), context.clock.now());
      const stopId = todayStops.find((stop) => stop.placeId === placeId && !stop.visited)?.id;
      if (!stopId) continue;
      context.planSync.enqueueEdit(plan.id, {
        edit: { type: 'updateStop', stopId, changes: { visited: true } },
        places: [],
        removedStops: [],
      });
    }
  }

  function recordArrival(arrival: Arrival): GuideCard {
    const { place, samples } = arrival;
    const id = createUuid();
    const request = { id, placeId: place.id, samples, alertRadiusM: context.getAlertRadiusM() };
    if (place.origin === 'catalog') visitQueue.enqueueVisit({ request, placeName: place.name });
    completeTodayStops(place.id);
    return createGuideCard(id, arrival);
  }

  const sendPendingRequests = () =>
    Promise.all([visitQueue.flushVisits(), cardQueue.loadMissingTexts()]);

  async function handleArrivals(arrivals: Arrival[], latestSample: LocationSample): Promise<void> {
    const hasLeft = ({ place }: GuideCard) =>
      hasDeparted(latestSample, place, context.getAlertRadiusM());
    cardQueue.removeCards((card) => hasLeft(card) && !context.isSpeaking(card.audioGuide?.text));
    if (arrivals.length === 0) return;

    // A batch of samples can hold a whole stay, which is a visit but needs no card.
    const newCards = arrivals
      .map(recordArrival)
      .filter((card) => context.areAlertsOn() && !hasLeft(card));
    cardQueue.insertCards(newCards);
    await waitWithTimeout(sendPendingRequests(), CARD_CONTENT_TIMEOUT_MS);

    const [firstCard] = cardQueue.listCards();
    if (!firstCard || !context.canDetectVisits()) return;
    if (newCards.some(({ id }) => id === firstCard.id)) await listener.onCardReady(firstCard);
  }

  return {
    restoreState: () => Promise.all([cardQueue.restoreState(), visitQueue.restoreState()]),
    handleArrivals,
    sendPendingRequests,
    removeCard: (cardId: string) => cardQueue.removeCards(({ id }) => id === cardId),
    removeObsoleteCards: cardQueue.removeObsoleteCards,
  };
}
