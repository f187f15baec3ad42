import type { PlanLink, Suggestion } from '@wayfinch/common';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditPlan } from '../../../hooks/useEditPlan';
import { useSaveToPlan, type SaveResult } from '../../../hooks/useSaveToPlan';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { playSuccessHaptic } from '../../../utils/haptics';
import type { ItineraryReply } from '../itinerary/scheduleItinerary';
import { useLocalChat, useUpdateLocalChat } from '../useLocalChat';
import type { PlanUpdate } from './createPlanUpdate';
import { getSuggestedStopId } from './getSuggestedStopId';
import type { SaveTarget } from './useSaveTarget';

export interface ItinerarySavingOptions {
  reply: ItineraryReply;
  link: PlanLink;
  target: SaveTarget;
}

export function useItinerarySaving({ reply, link, target }: ItinerarySavingOptions) {
  const { t } = useTranslation('assistant');
  const saveToPlan = useSaveToPlan();
  const editPlan = useEditPlan();
  const { setPlanLink } = useRuntime().planLinkStore.getState();
  const updateChat = useUpdateLocalChat(reply.threadId);
  const selection = useLocalChat(reply.threadId, (chat) => chat.selectedPlaceIds);
  const [lastResult, setLastResult] = useState<SaveResult | null>(null);
  // The confirmation lasts until the user selects another place.
  if (lastResult && selection.length > 0) setLastResult(null);

  // True from a save until the next render, which removes the button that a second tap would press.
  const hasJustSavedRef = useRef(false);
  useEffect(() => {
    hasJustSavedRef.current = false;
  });

  function finishSave(result: SaveResult, savedMessageId: string | null): void {
    hasJustSavedRef.current = true;
    updateChat(() => ({ selectedPlaceIds: [] }));
    setPlanLink(reply.threadId, { planId: result.planId, savedMessageId });
    target.clearSelection();

    function undoSave(): void {
      result.undo?.();
      setPlanLink(reply.threadId, link);
      updateChat(() => ({ selectedPlaceIds: selection }));
    }
    setLastResult({ ...result, undo: result.undo && undoSave });
  }

  async function saveSuggestions(
    stops: Suggestion[],
    savedMessageId: string | null,
  ): Promise<void> {
    if (hasJustSavedRef.current) return;
    const { title, startDate, travelMode, days } = reply.itinerary;
    const result = await saveToPlan({
      planId: target.planId,
      title,
      startDate,
      travelMode,
      dayCount: days.at(-1)?.dayNumber,
      dayStartTimes: Object.fromEntries(days.map((day) => [day.dayNumber, day.startTime])),
      stops,
      getStopId: (planId, placeId) => getSuggestedStopId(reply.threadId, planId, placeId),
    });
    if (result) finishSave(result, savedMessageId);
  }

  function applyUpdate({ edits, addedPlaces, movedToIdeasCount }: PlanUpdate): void {
    const { plan } = target;
    if (!plan || hasJustSavedRef.current) return;
    const appliedEdit = editPlan(plan.id, { type: 'batch', edits }, addedPlaces);
    if (!appliedEdit) return;

    playSuccessHaptic();
    const detail =
      movedToIdeasCount > 0 ? t('save.movedToIdeas', { count: movedToIdeasCount }) : plan.title;
    finishSave(
      { planId: plan.id, message: t('save.updated'), detail, undo: appliedEdit.undo },
      reply.id,
    );
  }

  return {
    selectedPlaceIds: selection,
    result: lastResult,
    dismissResult: () => setLastResult(null),
    saveSuggestions,
    applyUpdate,
  };
}
