import { compareWatchReasons, type PlaceDetail } from '@wayfinch/common';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { generatePlaceDescription } from '../place.api';
import { createCardText, guideCardSchema, type GuideCard } from './guideCard';
import type { ProximityContext } from './proximityContext';
import { createStoredValue } from './storedValue';

const CARD_TTL_MS = 2 * millisecondsInHour;

/** The guide cards that have not been closed. Only the first is shown. */
export function createCardQueue(context: ProximityContext, onChange: (cards: GuideCard[]) => void) {
  const cards = createStoredValue(context, 'guideCards', z.array(guideCardSchema), [], onChange);
  const setCards = (nextCards: GuideCard[]) => void cards.set(nextCards);

  function removeCards(shouldRemove: (card: GuideCard) => boolean): void {
    setCards(cards.get().filter((card) => !shouldRemove(card)));
  }

  function updateCard(cardId: string, changes: Partial<GuideCard>): void {
    setCards(cards.get().map((card) => (card.id === cardId ? { ...card, ...changes } : card)));
  }

  /** Orders by reason, then newest first. Only a stop of today displaces the visible card. */
  function insertCards(newCards: GuideCard[]): void {
    const hasTodayStop = newCards.some(({ reason }) => reason === 'today');
    const fixedCount = context.isAppOpen() && !hasTodayStop ? 1 : 0;
    const waitingCards = [...newCards, ...cards.get().slice(fixedCount)];
    setCards([...cards.get().slice(0, fixedCount), ...waitingCards.sort(compareWatchReasons)]);
  }

  async function generateText(cardId: string, storedDetail: PlaceDetail): Promise<void> {
    if (!context.isOnline() || !context.canGenerateDescription(storedDetail)) return;
    const detail = await generatePlaceDescription(context.apiClient, storedDetail.id);
    // A new text would detach the card's controls from the running playback.
    const isPlaying = context.isSpeaking(storedDetail.description ?? undefined);
    if (!isPlaying) updateCard(cardId, createCardText(detail));
  }

  async function loadText({ id, place }: GuideCard): Promise<void> {
    try {
      const detail = await context.loadPlaceDetail(place.id);
      updateCard(id, createCardText(detail));
      // Not awaited: the model can take longer than a background task may run.
      generateText(id, detail).catch(context.logError);
    } catch (error) {
      context.logError(error);
      updateCard(id, { textStatus: 'failed' });
    }
  }

  return {
    restoreState: cards.restoreState,
    listCards: cards.get,
    insertCards,
    updateCard,
    removeCards,

    removeObsoleteCards: () => {
      const minArrivalTimeMs = context.clock.now().getTime() - CARD_TTL_MS;
      const areGuidesOn = context.areAlertsOn() && context.canDetectVisits();
      removeCards((card) => !areGuidesOn || card.arrivalTimeMs < minArrivalTimeMs);
    },

    loadMissingTexts: coalesceCalls(async () => {
      const isTextMissing = ({ textStatus }: GuideCard) =>
        textStatus === 'loading' || (textStatus === 'failed' && context.isOnline());
      await Promise.all(cards.get().filter(isTextMissing).map(loadText));
    }),
  };
}
